import type {QueryClient} from '@tanstack/react-query';
import type {Adapters} from '../../types/Adapters';
import {type ApiClient, createApiClient} from '../Apis/httpClient';
import {persistQueryCache} from './cachePersistenceService';
import {
  type ConnectivityService,
  createConnectivityService,
} from './connectivityService';
import {createDialogService, type DialogService} from './dialogService';
import {createQueryClient} from './queryClientService';
import {createSessionService, type SessionService} from './sessionService';

/** The services that every feature builds on. */
export interface CoreServices {
  adapters: Adapters;
  api: ApiClient;
  apiUrl: string;
  connectivity: ConnectivityService;
  dialogs: DialogService;
  queryClient: QueryClient;
  session: SessionService;
}

/** Restores the stored session and query cache. Sends no request. */
export async function createCoreServices(
  adapters: Adapters,
  apiUrl: string,
): Promise<CoreServices> {
  const connectivity = createConnectivityService(adapters.network);
  const session = await createSessionService(
    adapters.secureStorage,
    createApiClient(apiUrl, connectivity.sendRequest),
  );
  const api = createApiClient(apiUrl, request =>
    session.sendAuthorized(headers => {
      // A sent request cannot be cloned, so each attempt sends a copy.
      const attempt = request.clone();
      for (const [name, value] of Object.entries(headers)) {
        attempt.headers.set(name, value);
      }
      return connectivity.sendRequest(attempt);
    }),
  );
  const dialogs = createDialogService();
  const queryClient = createQueryClient(connectivity, dialogs);
  await persistQueryCache(queryClient, adapters.cacheStorage, session);
  return {adapters, api, apiUrl, connectivity, dialogs, queryClient, session};
}
