import {createStore, type StoreApi} from 'zustand/vanilla';
import type {NetworkAdapter} from '../../types/Adapters';
import {fetchWithTimeout, type SendRequest} from '../Apis/httpClient';

// A proxy sends these statuses when the server behind it is down.
const GATEWAY_ERROR_STATUSES = [502, 504];

interface ConnectivityState {
  /** The device has a network connection. */
  isConnected: boolean;
  /** The server answered the most recent request. */
  isServerReachable: boolean;
}

export interface ConnectivityService {
  store: StoreApi<ConnectivityState>;
  /** Sends a request and records whether the server answered. */
  sendRequest: SendRequest;
}

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.isConnected || !state.isServerReachable;
}

export function createConnectivityService(
  network: NetworkAdapter,
): ConnectivityService {
  const store = createStore<ConnectivityState>(() => ({
    isConnected: true,
    isServerReachable: true,
  }));
  network.subscribe(isConnected => store.setState({isConnected}));

  async function sendRequest(request: Request): Promise<Response> {
    try {
      const response = await fetchWithTimeout(request);
      store.setState({
        isServerReachable: !GATEWAY_ERROR_STATUSES.includes(response.status),
      });
      return response;
    } catch (error) {
      store.setState({isServerReachable: false});
      throw error;
    }
  }

  return {store, sendRequest};
}
