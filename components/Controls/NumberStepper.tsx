import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useContext, type Ref} from 'react';
import {TextInput, View} from 'react-native';
import {useIsLargeText} from '../../lib/Hooks/useIsLargeText';
import {InputFocusContext} from '../../lib/Hooks/useScrollToInput';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';

interface Props {
  label: string;
  description: string;
  /** The typed text. The buttons keep it in range; the form validates typing. */
  value: string;
  minimum: number;
  maximum: number;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
}

export default function NumberStepper({
  label,
  description,
  value,
  minimum,
  maximum,
  onChange,
  ref,
}: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const scrollToInput = useContext(InputFocusContext);
  const numericValue = Math.trunc(Number(value)) || 0;

  function addStep(step: number): void {
    onChange(String(Math.min(maximum, Math.max(minimum, numericValue + step))));
  }

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={faMinus}
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={numericValue <= minimum}
          onPress={() => addStep(-1)}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={scrollToInput}
          inputMode="numeric"
          // The iOS number pad has no return key; this adds a Done button.
          enterKeyHint="done"
          maxFontSizeMultiplier={1.2}
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon={faPlus}
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={numericValue >= maximum}
          onPress={() => addStep(1)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: spacing.small, paddingVertical: 10},
  text: {flexGrow: 1, flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  input: {
    width: 68,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: 22,
    fontWeight: '700',
    textAlign: 'center',
  },
}));
