import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useDrawing} from '../../../lib/Hooks/useDrawing';
import {DarkModeContext} from '../../../styles/theme';
import type {RootScreenProps} from '../../../types/Navigation';
import DrawingFallback from '../../Controls/DrawingFallback';
import ImageViewer from './ImageViewer';

/** It is dark in both color schemes, so that the image is the brightest element. */
export default function ImageViewerModal({
  route,
}: RootScreenProps<'ImageViewer'>) {
  const query = useDrawing(route.params.drawingId);
  const isFocused = useIsFocused();
  return (
    <DarkModeContext value>
      {isFocused && <StatusBar barStyle="light-content" />}
      {query.drawing ? (
        <ImageViewer drawing={query.drawing} />
      ) : (
        <DrawingFallback query={query} />
      )}
    </DarkModeContext>
  );
}
