import {
  focusManager,
  MutationCache,
  notifyManager,
  onlineManager,
  QueryCache,
  QueryClient,
  type QueryState,
} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {ApiError, isServerError} from '../Helpers/errorHelper';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {type ConnectivityService, selectIsOffline} from './connectivityService';
import type {DialogService} from './dialogService';

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 7 * 24 * 60 * 60 * 1000;

export function createQueryClient(
  connectivity: ConnectivityService,
  dialogs: DialogService,
): QueryClient {
  // With the default timer, a second tap can arrive before `isPending` disables its button.
  notifyManager.setScheduler(notify => Promise.resolve().then(notify));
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

  /** A screen that has data shows no error state. The offline banner covers network errors. */
  function reportFailedRefetch(
    error: Error,
    state: QueryState<unknown, unknown>,
  ): void {
    const isRefetch = state.data !== undefined && !state.fetchMeta?.fetchMore;
    if (isRefetch && isServerError(error)) {
      dialogs.showErrorToast("We couldn't refresh. Showing what was saved.");
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        refreshProfileIfForbidden(error);
        reportFailedRefetch(error, query.state);
      },
    }),
    mutationCache: new MutationCache({onError: refreshProfileIfForbidden}),
    defaultOptions: {
      // With `networkMode: 'always'`, an offline call fails instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && isServerError(error),
      },
      mutations: {networkMode: 'always'},
    },
  });
  return queryClient;
}
