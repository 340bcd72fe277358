import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../lib/Hooks/useAnnouncement';
import {spacing} from '../../../styles/layout';
import type {UploadImage} from '../../../types/Uploads';
import AppText from '../../Controls/AppText';
import ScreenScrollView from '../../Controls/ScreenScrollView';
import UploadImagePreview from '../../Controls/UploadImagePreview';
import UploadProgressBar from '../../Controls/UploadProgressBar';

const HEADING = 'Uploading your drawing';

interface Props {
  clientUploadId: string;
  image: UploadImage;
}

export default function UploadingStep({clientUploadId, image}: Props) {
  useAnnouncement(HEADING);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <UploadImagePreview
        image={image}
        resizeMode="contain"
        style={styles.preview}
      />
      <View style={styles.status}>
        <AppText role="heading" variant="heading" align="center">
          {HEADING}
        </AppText>
        <UploadProgressBar clientUploadId={clientUploadId} />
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
