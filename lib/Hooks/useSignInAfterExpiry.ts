import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from './useServices';

/** Opens sign-in once the server has refused the session's refresh token. */
export function useSignInAfterExpiry(): void {
  const {dialogs, session} = useServices();
  const navigation = useNavigation();
  const hasExpired = useStore(session.store, state => state.hasExpired);

  useEffect(() => {
    if (hasExpired) {
      navigation.navigate('SignIn');
      dialogs.showErrorToast('Please sign in again. Your drawings are safe.');
    }
  }, [dialogs, hasExpired, navigation]);
}
