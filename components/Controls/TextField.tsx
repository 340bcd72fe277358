import {useContext, useState, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {countCharacters} from '../../lib/Helpers/textHelper';
import {InputFocusContext} from '../../lib/Hooks/useScrollToInput';
import {radius} from '../../styles/layout';
import {createThemedStyles, useColors} from '../../styles/theme';
import {DEFAULT_MAX_FONT_SCALE} from '../../styles/typography';
import AppText from './AppText';
import Field from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut. */
  characterLimit?: number;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  characterLimit,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const scrollToInput = useContext(InputFocusContext);
  const characterCount = countCharacters(inputProps.value);
  const counter = characterLimit !== undefined && (
    <AppText
      variant="secondary"
      color={characterCount > characterLimit ? 'dangerText' : 'textSecondary'}>
      {characterCount}/{characterLimit}
    </AppText>
  );
  return (
    <Field label={label} accessory={counter} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={event => {
          setIsFocused(true);
          scrollToInput?.(event);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 16,
  },
  multiline: {minHeight: 72, maxHeight: 180, textAlignVertical: 'top'},
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {borderColor: colors.dangerText, outlineColor: colors.dangerText},
}));
