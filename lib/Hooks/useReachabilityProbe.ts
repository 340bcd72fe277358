import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';

const PROBE_INTERVAL_MS = 5000;

/** Polls an unreachable server, so that the app leaves the offline state by itself. */
export function useReachabilityProbe(): void {
  const {api, connectivity} = useServices();
  const shouldProbe = useStore(
    connectivity.store,
    state => state.isConnected && !state.isServerReachable,
  );
  useQuery({
    queryKey: queryKeys.health,
    queryFn: async () => (await api.GET('/health')).response.status,
    enabled: shouldProbe,
    refetchInterval: PROBE_INTERVAL_MS,
    refetchOnReconnect: false,
    staleTime: PROBE_INTERVAL_MS,
  });
}
