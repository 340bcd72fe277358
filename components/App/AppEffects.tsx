import {useAnnouncement} from '../../lib/Hooks/useAnnouncement';
import {useDeepLinks} from '../../lib/Hooks/useDeepLinks';
import {useExpiryWarningSync} from '../../lib/Hooks/useExpiryWarningSync';
import {useIsOffline} from '../../lib/Hooks/useIsOffline';
import {useLiveUpdates} from '../../lib/Hooks/useLiveUpdates';
import {usePublicDataPrefetch} from '../../lib/Hooks/usePrefetch';
import {usePrizeWinAnnouncement} from '../../lib/Hooks/usePrizeWinAnnouncement';
import {useProfileSync} from '../../lib/Hooks/useProfile';
import {useReachabilityProbe} from '../../lib/Hooks/useReachabilityProbe';
import {useRefreshOnDateChange} from '../../lib/Hooks/useRefreshOnDateChange';
import {useReminderSync} from '../../lib/Hooks/useReminderSync';
import {useSignInAfterExpiry} from '../../lib/Hooks/useSignInAfterExpiry';
import {useViewer} from '../../lib/Hooks/useViewer';
import {useViewerCacheSync} from '../../lib/Hooks/useViewerCacheSync';
import MemberEffects from './MemberEffects';

interface Props {
  shouldOpenInitialUrl: boolean;
}

/** Runs the effects that belong to no screen. */
export default function AppEffects({shouldOpenInitialUrl}: Props) {
  useViewerCacheSync();
  useSignInAfterExpiry();
  useProfileSync();
  useRefreshOnDateChange();
  useReachabilityProbe();
  useAnnouncement(useIsOffline() ? 'Offline' : null);
  useDeepLinks(shouldOpenInitialUrl);
  useExpiryWarningSync();
  useReminderSync();
  useLiveUpdates();
  usePrizeWinAnnouncement();
  usePublicDataPrefetch();
  return useViewer() && <MemberEffects />;
}
