import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {ColorName} from '../../styles/colors';
import {radius} from '../../styles/layout';
import {createThemedStyles, useColors} from '../../styles/theme';

const FILL_DURATION_MS = 500;

interface Props {
  label: string;
  value: number;
  total: number;
  color?: ColorName;
}

export default function ProgressBar({
  label,
  value,
  total,
  color = 'accent',
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const percentage = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  const animatedPercentage = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedPercentage.get()}%`,
  }));

  useEffect(() => {
    animatedPercentage.set(
      withTiming(percentage, {duration: FILL_DURATION_MS}),
    );
  }, [animatedPercentage, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: {height: '100%', borderRadius: radius.pill},
}));
