import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import type {StyleProp, ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, radius} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: IconDefinition;
  label: string;
  onPress(): void;
  /** `floating` sits on top of an image. */
  variant?: 'muted' | 'floating' | 'selected' | 'plain';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      <Icon
        icon={icon}
        color={variant === 'selected' ? 'selectedText' : 'text'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  muted: {backgroundColor: colors.surfaceMuted},
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {backgroundColor: colors.selectedFill},
  plain: {},
}));
