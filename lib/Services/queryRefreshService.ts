import type {QueryClient, QueryKey} from '@tanstack/react-query';

/**
 * Invalidates `queryKey` once its fetches in progress have finished. No page
 * that is loading is cancelled, and a burst of calls shares one refetch.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const options = {cancelRefetch: false};
  await queryClient.refetchQueries(
    {queryKey, fetchStatus: 'fetching'},
    options,
  );
  await queryClient.invalidateQueries({queryKey}, options);
}
