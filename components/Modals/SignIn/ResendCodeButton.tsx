import {StyleSheet} from 'react-native';
import {useCountdown} from '../../../lib/Hooks/useCountdown';
import {useServices} from '../../../lib/Hooks/useServices';
import {useRequestCode} from '../../../lib/Hooks/useSignIn';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  email: string;
  onSent(): void;
}

export default function ResendCodeButton({email, onSent}: Props) {
  const {dialogs} = useServices();
  const {isPending, mutate} = useRequestCode();
  const {remainingSeconds, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);

  function resendCode(): void {
    mutate(email, {
      onError: dialogs.showError,
      onSuccess() {
        dialogs.showToast('We sent a new code');
        restartCountdown();
        onSent();
      },
    });
  }

  return remainingSeconds > 0 ? (
    <AppText color="textSecondary" align="center" style={styles.countdown}>
      Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
    </AppText>
  ) : (
    <Button
      label="Send a new code"
      variant="link"
      isLoading={isPending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: {paddingVertical: 14, fontVariant: ['tabular-nums']},
});
