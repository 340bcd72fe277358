import {faMagnifyingGlassPlus} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {scheduleOnRN} from 'react-native-worklets';
import {
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import {useDrawing} from '../../lib/Hooks/useDrawing';
import type {RootScreenProps} from '../../types/Navigation';
import DrawingFallback from '../Controls/DrawingFallback';
import FullArtwork from '../Controls/FullArtwork';
import IconButton from '../Controls/IconButton';
import Screen from '../Controls/Screen';
import ScreenHeader from '../Controls/ScreenHeader';

const MAX_SCALE = 4;

/** The image alone, with pinch, double-tap and pan gestures. */
export default function ImageViewerModal({
  navigation,
  route,
}: RootScreenProps<'ImageViewer'>) {
  const query = useDrawing(route.params.drawingId);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [frameSize, setFrameSize] = useState<Size<number>>();

  function getScale(): number {
    return zoomRef.current?.getState().scale ?? 1;
  }

  /** The alternative to gestures: doubles the scale, and starts again after the maximum. */
  function advanceZoom(): void {
    zoomRef.current?.zoom(getScale() < MAX_SCALE ? getScale() * 2 : 1);
  }

  function closeUnlessZoomed(): void {
    if (getScale() === 1) {
      navigation.goBack();
    }
  }

  /** `ResumableZoom` calls this on the UI thread. */
  function handleSwipe(direction: SwipeDirection): void {
    'worklet';
    if (direction === 'down') {
      scheduleOnRN(closeUnlessZoomed);
    }
  }

  if (!query.drawing) {
    return <DrawingFallback query={query} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={query.drawing.title}
          trailing={
            <IconButton
              icon={faMagnifyingGlassPlus}
              label="Zoom"
              onPress={advanceZoom}
            />
          }
        />
      }>
      <View
        onLayout={event => setFrameSize(event.nativeEvent.layout)}
        style={styles.frame}>
        {frameSize && (
          <ResumableZoom
            ref={zoomRef}
            maxScale={MAX_SCALE}
            extendGestures
            onSwipe={handleSwipe}>
            <FullArtwork drawing={query.drawing} frameSize={frameSize} />
          </ResumableZoom>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});
