import {StyleSheet, View} from 'react-native';
import {useUploadPercentage} from '../../lib/Hooks/useQueuedUploads';
import {spacing} from '../../styles/layout';
import AppText from './AppText';
import ProgressBar from './ProgressBar';

interface Props {
  clientUploadId: string;
}

export default function UploadProgressBar({clientUploadId}: Props) {
  const percentage = useUploadPercentage(clientUploadId);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label="Upload progress" value={percentage} total={100} />
      </View>
      <AppText
        aria-hidden
        variant="secondaryStrong"
        color="textSecondary"
        align="right"
        style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  bar: {flex: 1},
  percentage: {minWidth: 38, fontVariant: ['tabular-nums']},
});
