import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../lib/Hooks/useAnnouncement';
import {useQueuedImage} from '../../../lib/Hooks/useQueuedUploads';
import {spacing} from '../../../styles/layout';
import type {UploadRecord} from '../../../types/Uploads';
import AppText from '../../Controls/AppText';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import UploadImagePreview from '../../Controls/UploadImagePreview';
import UploadProgressBar from '../../Controls/UploadProgressBar';

const HEADING = 'Uploading your drawing';

interface Props {
  record: UploadRecord;
}

export default function UploadingStep({record}: Props) {
  const image = useQueuedImage(record);
  useAnnouncement(HEADING);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.preview}>
        {image && (
          <UploadImagePreview
            image={image}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.status}>
        <AppText role="heading" variant="heading" align="center">
          {HEADING}
        </AppText>
        <UploadProgressBar clientUploadId={record.clientUploadId} />
        <AppText variant="secondary" color="textSecondary" align="center">
          It's saved on your phone, so you can close this and carry on.
        </AppText>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: spacing.section},
  preview: {aspectRatio: 1},
  status: {gap: spacing.gap, paddingHorizontal: spacing.section},
});
