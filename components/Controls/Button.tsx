import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../styles/layout';
import {createThemedStyles, useColors} from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  streak: 'onStreak',
  danger: 'onPrimary',
  link: 'accent',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconDefinition;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && (
          <Icon icon={icon} size={isCompact ? 14 : 16} color={labelColor} />
        )
      )}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: 50,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, minWidth: 64, paddingHorizontal: 14},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  streak: {backgroundColor: colors.streak},
  danger: {backgroundColor: colors.dangerText},
  link: {minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0},
}));
