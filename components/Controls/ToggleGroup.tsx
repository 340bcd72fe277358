import {View} from 'react-native';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** `stretched` fills the row. `underlined` is for a group below another group. */
  variant?: 'outlined' | 'stretched' | 'underlined';
}

export default function ToggleGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'outlined',
}: Props<Value>) {
  const styles = useStyles();
  const isUnderlined = variant === 'underlined';
  const unselectedColor = isUnderlined ? 'textSecondary' : 'text';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isUnderlined && styles.underlinedGroup]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.toggle,
              styles[variant],
              isSelected &&
                (isUnderlined ? styles.selectedUnderline : styles.selected),
            ]}>
            <AppText
              variant="label"
              color={isSelected ? 'selectedText' : unselectedColor}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => {
  const outline = {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.toggle,
    backgroundColor: colors.surface,
  };
  return {
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
    underlinedGroup: {gap: 0},
    toggle: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.tight,
    },
    outlined: {...outline, paddingHorizontal: 14},
    stretched: {...outline, flexGrow: 1},
    underlined: {flexGrow: 1, borderBottomWidth: 2, borderColor: colors.border},
    selected: {
      borderColor: colors.selectedBorder,
      backgroundColor: colors.selectedFill,
    },
    selectedUnderline: {borderColor: colors.accent},
  };
});
