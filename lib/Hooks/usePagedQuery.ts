import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {trimPages} from '../Helpers/cacheTrimHelper';
import {useIsOffline} from './useIsOffline';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagedQuery<Item> {
  /** Undefined until the first page is available. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  fetchNextPage(): void;
  /** Reloads the list from its first page. */
  refetch(): Promise<unknown>;
}

interface Options<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  ...queryOptions
}: Options<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    ...queryOptions,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items),
    [query.data],
  );

  return {
    items,
    error: query.error,
    hasNextPage: query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    async fetchNextPage() {
      if (query.isRefetching) {
        // The next cursor comes from the pages that are being refetched.
        await query.refetch({cancelRefetch: false});
      }
      await query.fetchNextPage({cancelRefetch: false});
    },
    refetch() {
      if (!isOffline) {
        queryClient.setQueryData<InfiniteData<Page<Item>>>(
          queryKey,
          data => data && trimPages(data, 1),
        );
      }
      return query.refetch();
    },
  };
}
