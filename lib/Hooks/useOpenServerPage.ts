import {useServices} from './useServices';

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenServerPage(): (path: string) => void {
  const {adapters, apiUrl, dialogs} = useServices();
  return path =>
    adapters.linking.openUrl(`${apiUrl}${path}`).catch(dialogs.showError);
}
