import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {queryKeys} from '../Helpers/queryKeyHelper';
import {useServices} from './useServices';
import {useMember} from './useViewer';

/**
 * A value of the member's that stays on this device, across sign-outs. It is
 * undefined while it loads and empty until it is set.
 */
export function usePreference(
  name: string,
): [string | undefined, (value: string) => void] {
  const {adapters, dialogs, queryClient} = useServices();
  const storageKey = `preference/${useMember().id}/${name}`;
  const {data} = useQuery({
    queryKey: queryKeys.preference(storageKey),
    queryFn: async () => (await adapters.storage.getItem(storageKey)) ?? '',
    staleTime: 0,
  });
  const setValue = useCallback(
    (value: string) => {
      adapters.storage
        .setItem(storageKey, value)
        .then(() =>
          queryClient.invalidateQueries({
            queryKey: queryKeys.preference(storageKey),
          }),
        )
        .catch(dialogs.showError);
    },
    [adapters, dialogs, queryClient, storageKey],
  );
  return [data, setValue];
}
