import {faMagnifyingGlassPlus} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {scheduleOnRN} from 'react-native-worklets';
import {
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import type {DrawingResponse} from '../../../types/ApiSchema';
import FullArtwork from '../../Controls/FullArtwork';
import IconButton from '../../Controls/IconButton';
import Screen from '../../Controls/Screen';
import ScreenHeader from '../../Controls/ScreenHeader';

const MAX_SCALE = 4;

interface Props {
  drawing: DrawingResponse;
}

/** The image alone, with pinch, double-tap and pan gestures. */
export default function ImageViewer({drawing}: Props) {
  const navigation = useNavigation();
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

  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={drawing.title}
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
            <FullArtwork drawing={drawing} frameSize={frameSize} />
          </ResumableZoom>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});
