import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {
  formatExportProgress,
  getExportErrorMessage,
} from '../../../lib/Helpers/dataExportHelper';
import {useAnnouncement} from '../../../lib/Hooks/useAnnouncement';
import {useServices} from '../../../lib/Hooks/useServices';
import {useMember} from '../../../lib/Hooks/useViewer';
import {spacing} from '../../../styles/layout';
import IconButton from '../../Controls/IconButton';
import InlineError from '../../Controls/InlineError';
import ListRow from '../../Controls/ListRow';
import ProgressBar from '../../Controls/ProgressBar';

export default function DataExportRow() {
  const {dataExport} = useServices();
  const member = useMember();
  const state = useStore(dataExport.store);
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
              onPress={dataExport.cancelExport}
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
        onPress={() => dataExport.startExport(member)}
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
