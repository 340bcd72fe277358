import {useContext, useEffect, useRef} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {CODE_LENGTH, extractCode} from '../../../lib/Helpers/signInHelper';
import {InputFocusContext} from '../../../lib/Hooks/useScrollToInput';
import {radius, spacing} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import AppText from '../../Controls/AppText';

interface Props {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Six boxes under one transparent input, so that paste and autofill work. */
export default function CodeInput({code, isInvalid, onChange}: Props) {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const scrollToInput = useContext(InputFocusContext);

  useEffect(() => {
    if (isInvalid) {
      inputRef.current?.focus();
    }
  }, [isInvalid]);

  /** Text added after a complete code replaces it. */
  function changeText(text: string): void {
    const isReplacement =
      code.length === CODE_LENGTH &&
      text.length > CODE_LENGTH &&
      text.startsWith(code);
    onChange(extractCode(isReplacement ? text.slice(CODE_LENGTH) : text));
  }

  return (
    <View style={styles.row}>
      {Array.from({length: CODE_LENGTH}, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index === code.length && styles.active,
            isInvalid && styles.invalid,
          ]}>
          <AppText variant="title">{code[index]}</AppText>
        </View>
      ))}
      <TextInput
        ref={inputRef}
        aria-label="Code"
        value={code}
        onChangeText={changeText}
        onFocus={scrollToInput}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.small,
    marginVertical: spacing.tight,
  },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  active: {borderWidth: 2, borderColor: colors.accent},
  invalid: {borderColor: colors.dangerText},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  // `caretHidden` is left off, because Android's Paste menu needs a cursor.
  input: {opacity: 0.02, color: 'transparent'},
}));
