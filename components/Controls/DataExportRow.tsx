import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {
  formatExportProgress,
  getExportErrorMessage,
} from '../../lib/Helpers/dataExportHelper';
import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {useDataExport} from '../../lib/Hooks/useDataExport';
import {spacing} from '../../styles/layout';
import IconButton from './IconButton';
import InlineError from './InlineError';
import ListRow from './ListRow';
import ProgressBar from './ProgressBar';

export default function DataExportRow() {
  const {state, startExport, cancelExport} = useDataExport();
  useAnnouncement(
    state.status === 'downloading' ? 'Downloading your data' : null,
  );

  if (state.status === 'downloading') {
    const {receivedByteCount, totalByteCount} = state;
    return (
      <View style={styles.expanded}>
        <ListRow
          icon={faDownload}
          label="Downloading"
          description={formatExportProgress(receivedByteCount, totalByteCount)}
          trailing={
            <IconButton
              icon={faXmark}
              label="Cancel download"
              onPress={cancelExport}
            />
          }
        />
        <ProgressBar
          label="Download progress"
          value={receivedByteCount}
          total={totalByteCount ?? 0}
        />
      </View>
    );
  }

  const hasFailed = state.status === 'failed';
  return (
    <View style={hasFailed && styles.expanded}>
      <ListRow
        icon={faDownload}
        label="Download my data"
        value={hasFailed ? 'Try again' : undefined}
        onPress={startExport}
      />
      {hasFailed && (
        <InlineError message={getExportErrorMessage(state.error)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: {paddingBottom: spacing.gap},
});
