import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';

/** Returns a function that reloads everything on the admin screens. */
export function useAdminRefresh(): () => Promise<void> {
  const {queryClient} = useServices();
  return () =>
    queryClient.invalidateQueries(
      {queryKey: queryKeys.admin()},
      {cancelRefetch: false},
    );
}
