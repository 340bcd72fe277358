import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement, RefObject} from 'react';
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '../../lib/Hooks/useIsLargeText';
import type {PagedQuery} from '../../lib/Hooks/usePagedQuery';
import {spacing} from '../../styles/layout';
import type {DrawingResponse} from '../../types/ApiSchema';
import DrawingCard from './DrawingCard';
import DrawingGridSkeleton from './DrawingGridSkeleton';
import PagedList from './PagedList';

interface Props {
  query: PagedQuery<DrawingResponse>;
  header: ReactElement | null;
  emptyState: ReactElement;
  onRefresh(): Promise<unknown>;
  listRef?: RefObject<FlashListRef<DrawingResponse> | null>;
}

function renderCard({item}: ListRenderItemInfo<DrawingResponse>) {
  return <DrawingCard drawing={item} />;
}

function getDrawingId(drawing: DrawingResponse): string {
  return drawing.id;
}

/** A paged grid of drawing cards. */
export default function DrawingGrid({header, ...listProps}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <PagedList
      {...listProps}
      numColumns={isLargeText ? 1 : 2}
      renderItem={renderCard}
      keyExtractor={getDrawingId}
      skeleton={<DrawingGridSkeleton />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

// Each card has a margin of half the gap.
const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter - spacing.gap / 2},
  header: {padding: spacing.gap / 2, paddingTop: 0},
});
