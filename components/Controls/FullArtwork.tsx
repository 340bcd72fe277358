import {PixelRatio, StyleSheet, View} from 'react-native';
import {fitContainer, type Size} from 'react-native-zoom-toolkit';
import {describeDrawing} from '../../lib/Helpers/drawingTextHelper';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import type {DrawingResponse} from '../../types/ApiSchema';
import Artwork from './Artwork';
import Thumbnail from './Thumbnail';

interface Props {
  drawing: DrawingResponse;
  frameSize: Size<number>;
}

/** The uncropped image, fitted to `frameSize`. The cached thumbnail shows until it has loaded. */
export default function FullArtwork({drawing, frameSize}: Props) {
  const getMediaUrl = useMediaUrl();
  const size = fitContainer(drawing.width / drawing.height, frameSize);
  // iOS decodes an image at its layout size. Laid out at its pixel size and
  // scaled to fit, it keeps its detail when zoomed.
  const fullWidth = drawing.width / PixelRatio.get();
  const fullImageStyle = {
    width: fullWidth,
    height: drawing.height / PixelRatio.get(),
    transform: [{scale: size.width / fullWidth}],
  };
  return (
    <View accessible role="img" aria-label={describeDrawing(drawing)}>
      <Thumbnail drawing={drawing} style={size}>
        <Artwork
          uri={getMediaUrl(drawing.imageKey)}
          style={[styles.fullImage, fullImageStyle]}
        />
      </Thumbnail>
    </View>
  );
}

const styles = StyleSheet.create({
  fullImage: {position: 'absolute', transformOrigin: 'left top'},
});
