import {useEffect} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {WEEKDAY_COUNT, type TallyMark} from '../../lib/Helpers/tallyHelper';
import {useColors} from '../../styles/theme';

// Monday to Thursday stand upright, Friday crosses them, and a weekend day is a plus sign.
const DAY_PATHS = [
  'M43 9q2 30-1 59',
  'M61 6q1.5 32-.5 64',
  'M79 7q.7 31 0 61',
  'M97 6q1.5 32 1.5 61',
  'M28 56q41-22 85-34',
  'M121 38h12M127 32v12',
  'M121 62h12M127 56v12',
];
// At least the length of the longest path, so that one dash covers any of them.
const DASH_LENGTH = 100;
const START_DELAY_MS = 1100;
const DRAW_DURATION_MS = 650;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  /** Monday to Sunday. */
  marks: TallyMark[];
  /** Gives the frame its size. The strokes scale to fit. */
  style: StyleProp<ViewStyle>;
}

/** The week as tally strokes. The new one draws itself. */
export default function WeekTally({marks, style}: Props) {
  const colors = useColors();
  const progress = useSharedValue(0);
  const newStrokeProps = useAnimatedProps(() => ({
    strokeDashoffset: DASH_LENGTH * (1 - progress.get()),
    // A round cap would show as a dot before the stroke starts.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  useEffect(() => {
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, {duration: DRAW_DURATION_MS})),
    );
  }, [progress]);

  const joinPaths = (mark: TallyMark) =>
    DAY_PATHS.filter((_, index) => marks[index] === mark).join('');

  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 140 76">
        <G fill="none" strokeLinecap="round" strokeWidth={6.5}>
          <Path
            d={DAY_PATHS.slice(0, WEEKDAY_COUNT).join('')}
            stroke={colors.onBannerMuted}
          />
          {marks.includes('posted') && (
            <Path d={joinPaths('posted')} stroke={colors.onBanner} />
          )}
          {marks.includes('new') && (
            <AnimatedPath
              d={joinPaths('new')}
              stroke={colors.streak}
              strokeDasharray={DASH_LENGTH}
              animatedProps={newStrokeProps}
            />
          )}
        </G>
      </Svg>
    </View>
  );
}
