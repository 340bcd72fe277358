import {useForm} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {hasErrorCode, isTransientError} from '../../../lib/Helpers/errorHelper';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {
  getEmailError,
  INVALID_EMAIL_MESSAGE,
} from '../../../lib/Helpers/signInHelper';
import {useRequestCode} from '../../../lib/Hooks/useSignIn';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import FormTextField from '../../Controls/FormTextField';
import InlineError from '../../Controls/InlineError';
import SamplePrints from '../../Controls/SamplePrints';
import PolicyLinks from './PolicyLinks';
import SignInLayout from './SignInLayout';

interface Props {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export default function EmailStep({initialEmail, onCodeSent}: Props) {
  const {error, isPending, mutate, reset} = useRequestCode();
  const {control, handleSubmit} = useForm({
    defaultValues: {email: initialEmail},
  });
  const submitEmail = handleSubmit(values => {
    const email = values.email.trim();
    // The next step's `Screen` only avoids a keyboard that opens after it mounts.
    Keyboard.dismiss();
    mutate(email, {onSuccess: () => onCodeSent(email)});
  });
  const canRetry = isTransientError(error);
  const errorMessage = hasErrorCode(error, 'validation_failed')
    ? INVALID_EMAIL_MESSAGE
    : error && getErrorMessage(error);

  return (
    <SignInLayout>
      <SamplePrints />
      <AppText role="heading" variant="display" align="center">
        {'One drawing a day.\nWeekends off.'}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.introduction}>
        Join this month's theme, keep your streak and cheer each other on. It's
        free.
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        requiredMessage="Enter your email address."
        validateText={getEmailError}
        error={canRetry ? null : errorMessage}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={() => error && reset()}
        onSubmitEditing={isPending ? undefined : submitEmail}
      />
      <InlineError message={canRetry ? errorMessage : null} />
      <Button
        label={canRetry ? 'Try again' : 'Send me a code'}
        isLoading={isPending}
        onPress={submitEmail}
      />
      <AppText variant="secondary" color="textSecondary" align="center">
        Already a member? The same code signs you in.
      </AppText>
      <PolicyLinks />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {marginBottom: spacing.small},
});
