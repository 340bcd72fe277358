import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {StyleSheet, View} from 'react-native';
import {describeUpload} from '../../../lib/Helpers/uploadTextHelper';
import {useIsLargeText} from '../../../lib/Hooks/useIsLargeText';
import {useIsOffline} from '../../../lib/Hooks/useIsOffline';
import {useQueuedUploadActions} from '../../../lib/Hooks/useQueuedUploadActions';
import {useQueuedImage} from '../../../lib/Hooks/useQueuedUploads';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {QueuedUpload} from '../../../types/Uploads';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import ButtonRow from '../../Controls/ButtonRow';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';
import IconButton from '../../Controls/IconButton';
import UploadImagePreview from '../../Controls/UploadImagePreview';
import UploadProgressBar from '../../Controls/UploadProgressBar';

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
  const isLargeText = useIsLargeText();
  const statusText = (
    <View accessible aria-live="polite" style={styles.text}>
      <AppText variant="bodyStrong" color={needsAction ? 'dangerText' : 'text'}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {message}
      </AppText>
    </View>
  );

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
        {!isLargeText && statusText}
        <IconButton
          icon={faEllipsis}
          label="Options for this upload"
          onPress={actions.showMenu}
        />
      </View>
      {isLargeText && statusText}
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
        <ButtonRow>
          <Button
            label="Discard"
            variant="secondary"
            isCompact
            onPress={actions.confirmDiscard}
          />
          <Button label="Edit" isCompact onPress={actions.editUpload} />
        </ButtonRow>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {padding: spacing.gap, gap: spacing.gap},
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: {flexGrow: 1, flexShrink: 1},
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
