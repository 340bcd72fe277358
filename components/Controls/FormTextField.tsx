import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {getLengthError} from '../../lib/Helpers/textHelper';
import TextField, {type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes the field required; shown when it is blank. */
  requiredMessage?: string;
  /** Returns the message for invalid `trimmedText`. */
  validateText?(trimmedText: string): string | undefined;
}

/** A `TextField` bound to a react-hook-form field. */
export default function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  validateText,
  error,
  onChangeText,
  ...fieldProps
}: Props<Values>) {
  function findError(text: string): string | undefined {
    if (text.trim() === '') {
      return requiredMessage;
    }
    return (
      getLengthError(text, fieldProps.characterLimit ?? Infinity) ??
      validateText?.(text.trim())
    );
  }

  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: findError},
  });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message ?? error}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
