import {useStore} from 'zustand';
import {selectIsOffline} from '../Services/connectivityService';
import {useServices} from './useServices';

/** True without a connection, and while the server does not answer. */
export function useIsOffline(): boolean {
  return useStore(useServices().connectivity.store, selectIsOffline);
}
