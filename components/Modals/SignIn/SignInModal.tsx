import {useEffect, useState} from 'react';
import {useNeedsHandle} from '../../../lib/Hooks/useSignIn';
import {useViewer} from '../../../lib/Hooks/useViewer';
import type {RootScreenProps} from '../../../types/Navigation';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import HandleStep from './HandleStep';

export default function SignInModal({
  navigation,
  route,
}: RootScreenProps<'SignIn'>) {
  const isMember = useViewer() !== null;
  const needsHandle = useNeedsHandle();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const nextRoute = route.params?.nextRoute;

  useEffect(() => {
    if (isMember && nextRoute) {
      navigation.replace(nextRoute);
    } else if (isMember) {
      navigation.goBack();
    }
  }, [isMember, navigation, nextRoute]);

  function showCodeStep(address: string): void {
    setEmail(address);
    setIsCodeSent(true);
  }

  if (isMember) {
    return null;
  }
  if (needsHandle) {
    return <HandleStep onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
}
