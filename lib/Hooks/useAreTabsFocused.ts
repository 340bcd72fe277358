import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import {useServices} from './useServices';

/** True while no screen or dialog covers the tabs. Call it outside the navigator. */
export function useAreTabsFocused(): boolean {
  const navigation = useNavigation();
  const hasDialog = useStore(
    useServices().dialogs.store,
    state => state.dialog !== null,
  );
  const subscribe = useCallback(
    (listener: () => void) => navigation.addListener('state', listener),
    [navigation],
  );
  const routeIndex = useSyncExternalStore(
    subscribe,
    () => navigation.getState()?.index ?? 0,
  );
  return routeIndex === 0 && !hasDialog;
}
