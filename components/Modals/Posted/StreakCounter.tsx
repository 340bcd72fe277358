import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import Icon from '../../Controls/Icon';

const START_DELAY_MS = 350;
const COUNT_DURATION_MS = 750;
const PULSE_SCALE = 1.18;

interface Props {
  streak: number;
}

/** Counts up from 0 to `streak`, then pulses. */
export default function StreakCounter({streak}: Props) {
  const initialCount = useReducedMotion() ? streak : 0;
  const [displayedCount, setDisplayedCount] = useState(initialCount);
  const count = useSharedValue(initialCount);
  const scale = useSharedValue(1);

  useAnimatedReaction(
    () => Math.floor(count.get()),
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setDisplayedCount, current);
      }
    },
  );

  useEffect(() => {
    const timing = {
      duration: COUNT_DURATION_MS,
      easing: Easing.out(Easing.quad),
    };
    count.set(withDelay(START_DELAY_MS, withTiming(streak, timing)));
    scale.set(
      withDelay(
        START_DELAY_MS + COUNT_DURATION_MS,
        withSequence(withTiming(PULSE_SCALE, {duration: 120}), withSpring(1)),
      ),
    );
  }, [count, scale, streak]);

  return (
    <View accessible role="heading" aria-label={`${streak} day streak`}>
      <Animated.View style={[styles.row, {transform: [{scale}]}]}>
        <Icon icon={faFire} size={60} color="streak" />
        <AppText
          variant="streakNumber"
          color="onBanner"
          maxFontSizeMultiplier={1}
          style={styles.number}>
          {displayedCount}
        </AppText>
      </Animated.View>
      <AppText variant="title" color="onBanner" align="center">
        day streak
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
  },
  number: {fontSize: 80, lineHeight: 88, fontVariant: ['tabular-nums']},
});
