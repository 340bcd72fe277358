import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {useDeepLinks} from '../../lib/Hooks/useDeepLinks';
import {useIsOffline, useReachabilityProbe} from '../../lib/Hooks/useIsOffline';
import {useLiveUpdates} from '../../lib/Hooks/useLiveUpdates';
import {usePrizeWinAnnouncement} from '../../lib/Hooks/usePrizeWinAnnouncement';
import {useProfileSync} from '../../lib/Hooks/useProfile';
import {useReminderSync} from '../../lib/Hooks/useReminderSync';
import {useSessionTransitions} from '../../lib/Hooks/useSessionTransitions';
import {useUploadQueueSync} from '../../lib/Hooks/useUploadQueueSync';

/** Runs the effects that belong to no screen. */
export default function AppEffects() {
  useSessionTransitions();
  useProfileSync();
  useReachabilityProbe();
  useAnnouncement(useIsOffline() ? 'Offline' : null);
  useDeepLinks();
  useUploadQueueSync();
  useReminderSync();
  useLiveUpdates();
  usePrizeWinAnnouncement();
  return null;
}
