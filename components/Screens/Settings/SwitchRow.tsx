import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radius} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import ListRow from '../../Controls/ListRow';
import Touchable from '../../Controls/Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface Props {
  icon: IconDefinition;
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onToggle(): void;
}

/** A list row that is one switch, so the whole row is its touch target. */
export default function SwitchRow({
  icon,
  label,
  isOn,
  isDisabled,
  onToggle,
}: Props) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onToggle()}>
      <ListRow icon={icon} label={label} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
