import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {ApiError} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type ConnectivityService, selectIsOffline} from './connectivityService';

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 7 * 24 * 60 * 60 * 1000;

export function createQueryClient(
  connectivity: ConnectivityService,
): QueryClient {
  connectivity.store.subscribe(state =>
    onlineManager.setOnline(!selectIsOffline(state)),
  );
  AppState.addEventListener('change', status =>
    focusManager.setFocused(status === 'active'),
  );

  /** A 403 means that the member's role or suspension may have changed. */
  function refreshProfileIfForbidden(error: Error): void {
    if (error instanceof ApiError && error.status === 403) {
      queryClient.refetchQueries({
        queryKey: queryKeys.profile,
        predicate: query => query.state.error !== error,
      });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError: refreshProfileIfForbidden}),
    mutationCache: new MutationCache({onError: refreshProfileIfForbidden}),
    defaultOptions: {
      // With `networkMode: 'always'`, an offline call fails instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: {networkMode: 'always'},
    },
  });
  return queryClient;
}
