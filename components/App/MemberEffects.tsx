import {usePostCelebration} from '../../lib/Hooks/usePostCelebration';
import {useMemberDataPrefetch} from '../../lib/Hooks/usePrefetch';

/** Runs the app-wide effects that need a signed-in member. */
export default function MemberEffects() {
  useMemberDataPrefetch();
  usePostCelebration();
  return null;
}
