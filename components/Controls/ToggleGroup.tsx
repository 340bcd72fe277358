import {View} from 'react-native';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import FontScaleLimit from './FontScaleLimit';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Distinguishes a group from another one above it. */
  isUnderlined?: boolean;
}

export default function ToggleGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isUnderlined,
}: Props<Value>) {
  const styles = useStyles();
  const unselectedColor = isUnderlined ? 'textSecondary' : 'text';
  return (
    <FontScaleLimit>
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
                isUnderlined ? styles.underlined : styles.outlined,
                isSelected &&
                  (isUnderlined
                    ? styles.selectedUnderline
                    : styles.selectedOutline),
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
    </FontScaleLimit>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  underlinedGroup: {gap: 0},
  toggle: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: '28%',
    paddingHorizontal: spacing.tight,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.toggle,
    backgroundColor: colors.surface,
  },
  underlined: {borderBottomWidth: 2, borderColor: colors.border},
  selectedOutline: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  selectedUnderline: {borderColor: colors.accent},
}));
