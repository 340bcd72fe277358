import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import {type MemberProfile, selectMember} from '../Services/sessionService';
import {useServices} from './useServices';

/** Returns the signed-in member, or null for a visitor. */
export function useViewer(): MemberProfile | null {
  return useStore(useServices().session.store, selectMember);
}

/** Returns the signed-in member, in components that visitors never see. */
export function useMember(): MemberProfile {
  const member = useViewer();
  if (!member) {
    throw new Error('useMember requires a signed-in member');
  }
  return member;
}

export function useIsAdmin(): boolean {
  const viewer = useViewer();
  return viewer?.role === 'admin' && !viewer.isSuspended;
}

/** Returns a function that runs `action` for a member and opens sign-in for a visitor. */
export function useRequireMember(): (action: () => void) => void {
  const isMember = useViewer() !== null;
  const navigation = useNavigation();
  return action => (isMember ? action() : navigation.navigate('SignIn'));
}
