import {StyleSheet, View} from 'react-native';
import {fitContainer, type Size} from 'react-native-zoom-toolkit';
import {describeDrawing} from '../../lib/Helpers/drawingDetailHelper';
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
  return (
    <View accessible role="img" aria-label={describeDrawing(drawing)}>
      <Thumbnail
        drawing={drawing}
        style={fitContainer(drawing.width / drawing.height, frameSize)}>
        <Artwork
          uri={getMediaUrl(drawing.imageKey)}
          style={StyleSheet.absoluteFill}
        />
      </Thumbnail>
    </View>
  );
}
