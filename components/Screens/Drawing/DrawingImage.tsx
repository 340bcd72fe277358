import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {type Size, SnapbackZoom} from 'react-native-zoom-toolkit';
import {spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import type {DrawingResponse} from '../../../types/ApiSchema';
import FullArtwork from '../../Controls/FullArtwork';
import IconButton from '../../Controls/IconButton';

// A taller or wider image is letterboxed.
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

interface Props {
  drawing: DrawingResponse;
}

/** The whole image. A pinch zooms it in place, and a tap opens the viewer. */
export default function DrawingImage({drawing}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [frameSize, setFrameSize] = useState<Size<number>>();
  const aspectRatio = Math.min(
    Math.max(drawing.width / drawing.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  function openViewer(): void {
    navigation.navigate('ImageViewer', {drawingId: drawing.id});
  }

  return (
    <View
      onLayout={event => setFrameSize(event.nativeEvent.layout)}
      style={[styles.frame, {aspectRatio}]}>
      {frameSize && (
        <SnapbackZoom minScale={1} onTap={openViewer} onDoubleTap={openViewer}>
          <FullArtwork drawing={drawing} frameSize={frameSize} />
        </SnapbackZoom>
      )}
      <IconButton
        icon={faExpand}
        label="View full screen"
        variant="floating"
        onPress={openViewer}
        style={styles.expandButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  expandButton: {position: 'absolute', right: spacing.gap, bottom: spacing.gap},
}));
