import {faEnvelopeOpenText} from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {hasErrorCode, isTransientError} from '../../../lib/Helpers/errorHelper';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {CODE_LENGTH} from '../../../lib/Helpers/signInHelper';
import {useVerifyCode} from '../../../lib/Hooks/useSignIn';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import InlineError from '../../Controls/InlineError';
import CodeInput from './CodeInput';
import ResendCodeButton from './ResendCodeButton';
import SignInLayout from './SignInLayout';
import StepHeading from './StepHeading';

interface Props {
  email: string;
  onBack(): void;
}

export default function CodeStep({email, onBack}: Props) {
  const {error, isPending, mutate, reset} = useVerifyCode(email);
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    // The next step's `Screen` only avoids a keyboard that opens after it mounts.
    Keyboard.dismiss();
    mutate(completeCode);
  }

  function changeCode(nextCode: string): void {
    if (isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    } else {
      reset();
    }
  }

  return (
    <SignInLayout onBack={onBack}>
      <StepHeading icon={faEnvelopeOpenText} title="Check your email">
        We sent a 6-digit code to{' '}
        <AppText style={styles.email}>{email}</AppText>. It works for 10
        minutes.
      </StepHeading>
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(error, 'code_not_valid')}
        onChange={changeCode}
      />
      <InlineError message={error && getErrorMessage(error)} />
      <Button
        label={isTransientError(error) ? 'Try again' : 'Continue'}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  email: {fontWeight: '600'},
});
