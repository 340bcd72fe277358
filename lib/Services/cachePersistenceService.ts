import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {version} from '../../package.json';
import type {StorageAdapter} from '../../types/Adapters';
import {trimQueries} from '../Helpers/cacheTrimHelper';
import {selectMember, type SessionService} from './sessionService';

/** Restores the query cache, then saves a bounded copy of it after each change. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: StorageAdapter,
  session: SessionService,
): Promise<void> {
  /** A cache opens only for the release and the member that wrote it. */
  function getCacheBuster(): string {
    return `${version}/${selectMember(session.store.getState())?.id ?? 'visitor'}`;
  }

  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    serialize: ({timestamp, clientState}) =>
      JSON.stringify({
        timestamp,
        buster: getCacheBuster(),
        clientState: {mutations: [], queries: trimQueries(clientState.queries)},
      }),
  });

  // The library deletes an unreadable cache before it rejects.
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCacheBuster(),
    maxAge: Infinity,
  }).catch(() => undefined);
  persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({queryKey, state}) =>
        state.data !== undefined && queryKey[0] !== 'admin',
    },
  });
}
