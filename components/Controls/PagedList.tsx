import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {type ReactElement, type RefObject, useRef} from 'react';
import {StyleSheet} from 'react-native';
import type {PagedQuery} from '../../lib/Hooks/usePagedQuery';
import {spacing} from '../../styles/layout';
import ErrorState from './ErrorState';
import PagedListCell from './PagedListCell';
import PagedListFooter from './PagedListFooter';
import PullToRefresh from './PullToRefresh';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'onRefresh'> {
  query: PagedQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Refreshes the screen's other data during a pull. */
  onRefresh?(): Promise<unknown>;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A recycling list with paging, pull-to-refresh, and its loading, empty and error states. */
export default function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  onRefresh,
  listRef,
  contentContainerStyle,
  ...listProps
}: Props<Item>) {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? defaultRef;
  useScrollToTop(ref);
  const unloadedState = query.error ? (
    <ErrorState error={query.error} onRetry={refreshAll} />
  ) : (
    skeleton
  );

  function refreshAll(): Promise<unknown> {
    return Promise.all([query.refetch(), onRefresh?.()]);
  }

  return (
    <FlashList
      ref={ref}
      data={query.items}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={
        query.hasNextPage && !query.hasNextPageFailed
          ? query.fetchNextPage
          : undefined
      }
      onEndReachedThreshold={1.5}
      onStartReached={() => query.isAutoRefetchDisabled && query.refetch()}
      refreshControl={<PullToRefresh onRefresh={refreshAll} />}
      CellRendererComponent={PagedListCell}
      ListEmptyComponent={query.items ? emptyState : unloadedState}
      ListFooterComponent={<PagedListFooter query={query} />}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        !query.items?.length && styles.emptyContent,
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.section},
  emptyContent: {flexGrow: 1},
});
