import {useServices} from './useServices';

/** Returns a function that opens the app's page in the phone's settings, then calls `onOpened`. */
export function useOpenSystemSettings(onOpened?: () => void): () => void {
  const {adapters, dialogs} = useServices();
  return () =>
    adapters.linking.openSettings().then(onOpened, dialogs.showError);
}
