import {
  type QueryKey,
  useInfiniteQuery,
  usePrefetchInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Page, PagedData} from '../../types/Paging';
import {listItems, trimPages} from '../Helpers/pagingHelper';
import {useIsOffline} from './useIsOffline';

// A refetch requests every loaded page, one after another.
const MAX_AUTO_REFETCH_PAGE_COUNT = 5;

export interface PagedQuery<Item> {
  /** Undefined until the first page is available. */
  items: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  /** The list has too many pages to refetch on mount, focus or reconnect. */
  isAutoRefetchDisabled: boolean;
  fetchNextPage(): void;
  /** Reloads the list from its first page. */
  refetch(): Promise<unknown>;
}

export interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
}

function buildInfiniteQueryOptions<Item>({
  fetchPage,
  ...queryOptions
}: PagedQueryOptions<Item>) {
  return {
    ...queryOptions,
    queryFn: ({pageParam}: {pageParam: string | null}) =>
      fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
  };
}

function canAutoRefetch(data: PagedData<unknown> | undefined): boolean {
  return !data || data.pages.length <= MAX_AUTO_REFETCH_PAGE_COUNT;
}

export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const query = useInfiniteQuery({
    ...buildInfiniteQueryOptions(options),
    refetchOnMount: ({state}) => canAutoRefetch(state.data),
    refetchOnWindowFocus: ({state}) => canAutoRefetch(state.data),
    refetchOnReconnect: ({state}) => canAutoRefetch(state.data) && 'always',
  });
  const items = useMemo(
    () => query.data && listItems(query.data),
    [query.data],
  );

  return {
    items,
    error: query.error,
    hasNextPage: query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    isAutoRefetchDisabled: !canAutoRefetch(query.data),
    async fetchNextPage() {
      if (query.isRefetching) {
        // The next cursor comes from the pages that are being refetched.
        await query.refetch({cancelRefetch: false});
      }
      await query.fetchNextPage({cancelRefetch: false});
    },
    refetch() {
      if (!isOffline) {
        queryClient.setQueryData<PagedData<Item>>(
          options.queryKey,
          data => data && trimPages(data, 1),
        );
      }
      return query.refetch();
    },
  };
}

/** Fetches the first page of a list that is not in the cache. */
export function usePrefetchPagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): void {
  usePrefetchInfiniteQuery(buildInfiniteQueryOptions(options));
}
