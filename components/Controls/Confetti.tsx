import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {darkColors} from '../../styles/colors';
import {radius} from '../../styles/layout';

const PIECE_COUNT = 40;
const START_DELAY_MS = 350;
const BURST_DURATION_MS = 1400;
// Pieces may overshoot the parent's sides and top, but not the text below it.
const MAX_OFFSET_RATIO = {horizontal: 0.58, up: 0.75, down: 0.48};
// Successive multiples of the golden angle look random and never cluster.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
// The background is `banner`, which is dark in both color schemes.
const PIECE_COLORS = [
  darkColors.streak,
  darkColors.like,
  darkColors.accent,
  darkColors.onBanner,
];

interface PieceProps {
  index: number;
  area: {width: number; height: number};
  progress: SharedValue<number>;
}

function ConfettiPiece({index, area, progress}: PieceProps) {
  const distance = 0.6 + 0.4 * (index / PIECE_COUNT);
  const unitX = Math.cos(index * GOLDEN_ANGLE) * distance;
  const unitY = Math.sin(index * GOLDEN_ANGLE) * distance;
  const {horizontal, up, down} = MAX_OFFSET_RATIO;
  const offsetX = unitX * area.width * horizontal;
  const offsetY = unitY * area.height * (unitY < 0 ? up : down);
  const rotationDegrees = 200 + ((index * 67) % 360);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 4),
    transform: [
      {translateX: offsetX * progress.get()},
      {translateY: offsetY * progress.get()},
      {rotate: `${rotationDegrees * progress.get()}deg`},
    ],
  }));
  const shapeStyle = {
    height: 9 + (index % 3) * 5,
    backgroundColor: PIECE_COLORS[Math.floor(index / 3) % PIECE_COLORS.length],
  };
  return <Animated.View style={[styles.piece, shapeStyle, motionStyle]} />;
}

/** Bursts from the center of its parent and stays. With Reduce Motion it is still. */
export default function Confetti() {
  const [area, setArea] = useState({width: 0, height: 0});
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.exp);
    progress.set(
      withDelay(
        START_DELAY_MS,
        withTiming(1, {duration: BURST_DURATION_MS, easing}),
      ),
    );
  }, [progress]);

  return (
    <View
      aria-hidden
      onLayout={event => setArea(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({length: PIECE_COUNT}, (_, index) => (
        <ConfettiPiece
          key={index}
          index={index}
          area={area}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: {position: 'absolute', width: 5, borderRadius: radius.pill},
});
