import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {queryKeys} from '../Helpers/queryKeyHelper';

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

/** Refreshes the counts, progress and notices that derive from the member's own drawings. */
export function invalidateDerivedQueries(queryClient: QueryClient): void {
  const {challenges, galleries, notices, progress} = queryKeys;
  for (const resource of [challenges, galleries, notices, progress]) {
    queryClient.invalidateQueries({queryKey: resource.all});
  }
}

/** Refreshes every query that changes when the member gains or loses a drawing. */
export function invalidateOwnDrawingQueries(queryClient: QueryClient): void {
  invalidateDerivedQueries(queryClient);
  queryClient.invalidateQueries({queryKey: queryKeys.drawingLists.all});
}
