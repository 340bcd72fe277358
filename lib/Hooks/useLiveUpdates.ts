import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useIsOffline} from './useIsOffline';
import {useServices} from './useServices';
import {useViewer} from './useViewer';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Receives live updates while the app is online and not in the background. */
export function useLiveUpdates(): void {
  const {liveUpdates} = useServices();
  const isOffline = useIsOffline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  // A connection belongs to one viewer, so signing in or out opens a new one.
  const memberId = useViewer()?.id;

  useEffect(() => {
    if (!isOffline && !isInBackground) {
      return liveUpdates.startUpdates();
    }
  }, [isInBackground, isOffline, liveUpdates, memberId]);
}
