import {type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';

export const OUTCOME_ICON_SIZE = 44;

const START_DELAY_MS = 900;
const RISE_DISTANCE = 16;

interface Props {
  icon: ReactNode;
  label: string;
  title: string;
  detail?: string;
}

export default function OutcomeRow({icon, label, title, detail}: Props) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: RISE_DISTANCE * (1 - progress.get())}],
  }));

  useEffect(() => {
    progress.set(withDelay(START_DELAY_MS, withTiming(1)));
  }, [progress]);

  return (
    <Animated.View accessible style={[styles.row, entranceStyle]}>
      {icon}
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  text: {flex: 1},
}));
