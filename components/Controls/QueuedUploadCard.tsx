import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {StyleSheet, View} from 'react-native';
import {describeUpload} from '../../lib/Helpers/uploadTextHelper';
import {useIsOffline} from '../../lib/Hooks/useIsOffline';
import {useQueuedUploadActions} from '../../lib/Hooks/useQueuedUploadActions';
import {useQueuedImage} from '../../lib/Hooks/useQueuedUploads';
import {radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import type {QueuedUpload} from '../../types/Uploads';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import IconButton from './IconButton';
import UploadImagePreview from './UploadImagePreview';
import UploadProgressBar from './UploadProgressBar';

interface Props {
  upload: QueuedUpload;
}

export default function QueuedUploadCard({upload}: Props) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const image = useQueuedImage(upload);
  const actions = useQueuedUploadActions(upload, image);
  const {title, message} = describeUpload(upload, isOffline);
  const {status} = upload;
  const needsAction = status === 'failed' || status === 'refused';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.thumbnail}>
          {image ? (
            <UploadImagePreview image={image} style={StyleSheet.absoluteFill} />
          ) : (
            <Icon icon={faImage} color="controlBorder" />
          )}
        </View>
        <View accessible aria-live="polite" style={styles.flexible}>
          <AppText
            variant="bodyStrong"
            color={needsAction ? 'dangerText' : 'text'}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
        <IconButton
          icon={faEllipsis}
          label="Options for this upload"
          onPress={actions.showMenu}
        />
      </View>
      {status === 'uploading' && !isOffline && (
        <UploadProgressBar clientUploadId={upload.clientUploadId} />
      )}
      {status === 'failed' && (
        <Button
          label="Retry"
          icon={faRotateRight}
          isCompact
          onPress={actions.retryUpload}
        />
      )}
      {status === 'refused' && (
        <View style={styles.row}>
          <Button
            label="Discard"
            variant="secondary"
            isCompact
            onPress={actions.confirmDiscard}
            style={styles.flexible}
          />
          <Button
            label="Edit"
            isCompact
            onPress={actions.editUpload}
            style={styles.flexible}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: spacing.gap, gap: spacing.gap},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  flexible: {flex: 1},
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.toggle,
    backgroundColor: colors.surfaceMuted,
  },
}));
