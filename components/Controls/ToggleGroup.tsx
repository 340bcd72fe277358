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
  /** Divides the full width among the options. */
  isStretched?: boolean;
}

export default function ToggleGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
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
              isStretched && styles.stretched,
              isSelected && styles.selected,
            ]}>
            <AppText
              variant="label"
              color={isSelected ? 'selectedText' : 'text'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small},
  toggle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.toggle,
    backgroundColor: colors.surface,
  },
  stretched: {flexGrow: 1, paddingHorizontal: spacing.tight},
  selected: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
}));
