import {useSyncExternalStore} from 'react';
import {formatElapsedTime} from '../Helpers/dateHelper';
import {useServices} from './useServices';

/** Returns the formatted time since `timestamp`, and re-renders when that text changes. */
export function useElapsedTime(timestamp: string): string {
  const {clock} = useServices().adapters;
  return useSyncExternalStore(clock.subscribe, () =>
    formatElapsedTime(timestamp, clock.getCurrentTime()),
  );
}
