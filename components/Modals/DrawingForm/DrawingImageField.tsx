import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCropSimple} from '@fortawesome/free-solid-svg-icons/faCropSimple';
import {StyleSheet, View} from 'react-native';
import {
  IMAGE_SOURCE_BUTTONS,
  type ImageSelection,
} from '../../../lib/Hooks/useImageSelection';
import {useServices} from '../../../lib/Hooks/useServices';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import IconButton from '../../Controls/IconButton';
import InlineError from '../../Controls/InlineError';
import UploadImagePreview from '../../Controls/UploadImagePreview';

interface Props {
  selection: ImageSelection;
}

export default function DrawingImageField({selection}: Props) {
  const styles = useStyles();
  const {dialogs} = useServices();
  const {image, isSelecting, recropImage, selectImage} = selection;
  return (
    <>
      {image ? (
        <View style={[styles.frame, styles.filledFrame]}>
          <View
            accessible
            role="img"
            aria-label="Your drawing"
            style={StyleSheet.absoluteFill}>
            <UploadImagePreview
              image={image}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          </View>
          {recropImage && (
            <IconButton
              icon={faCropSimple}
              label="Crop again"
              variant="floating"
              isDisabled={isSelecting}
              onPress={recropImage}
            />
          )}
          <IconButton
            icon={faArrowsRotate}
            label="Replace picture"
            variant="floating"
            isDisabled={isSelecting}
            onPress={() =>
              dialogs.showMenu('Replace picture', selection.sourceActions)
            }
          />
        </View>
      ) : (
        <View style={[styles.frame, styles.emptyFrame]}>
          <View style={styles.prompt}>
            <AppText variant="heading" align="center">
              Add your drawing
            </AppText>
            <AppText variant="secondary" color="textSecondary" align="center">
              A flat page in daylight looks best.
            </AppText>
          </View>
          <Button
            {...IMAGE_SOURCE_BUTTONS.camera}
            isDisabled={isSelecting}
            onPress={() => selectImage('camera')}
          />
          <Button
            {...IMAGE_SOURCE_BUTTONS.library}
            variant="secondary"
            isDisabled={isSelecting}
            onPress={() => selectImage('library')}
          />
        </View>
      )}
      <InlineError message={selection.errorMessage} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 212,
    gap: spacing.small,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  filledFrame: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.small,
  },
  emptyFrame: {
    justifyContent: 'center',
    padding: spacing.gutter,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  prompt: {gap: 2, marginBottom: spacing.tight},
}));
