import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useStore} from 'zustand';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

/** Refreshes the cache on sign-in, empties it on sign-out, and opens sign-in after expiry. */
export function useSessionTransitions(): void {
  const {dialogs, queryClient, session} = useServices();
  const navigation = useNavigation();
  const hasExpired = useStore(session.store, state => state.hasExpired);
  const memberId = useViewer()?.id;
  const previousMemberId = useRef(memberId);

  useEffect(() => {
    if (memberId === previousMemberId.current) {
      return;
    }
    previousMemberId.current = memberId;
    if (memberId) {
      queryClient.invalidateQueries();
    } else {
      queryClient.removeQueries({type: 'inactive'});
      queryClient.resetQueries();
    }
  }, [memberId, queryClient]);

  useEffect(() => {
    if (hasExpired) {
      navigation.navigate('SignIn');
      dialogs.showToast('Please sign in again. Your drawings are safe.');
    }
  }, [dialogs, hasExpired, navigation]);
}
