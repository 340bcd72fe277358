import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMonth} from '../../../lib/Helpers/dateHelper';
import {useFeed} from '../../../lib/Hooks/useFeed';
import {useLocalDate} from '../../../lib/Hooks/useLocalDate';
import {useNewDrawings} from '../../../lib/Hooks/useNewDrawings';
import {useTheme} from '../../../lib/Hooks/useThemes';
import {spacing} from '../../../styles/layout';
import type {DrawingResponse, FeedFilter} from '../../../types/ApiSchema';
import DrawingGrid from '../../Controls/DrawingGrid';
import Screen from '../../Controls/Screen';
import ToggleGroup from '../../Controls/ToggleGroup';
import CurrentThemeBanner from './CurrentThemeBanner';
import EmptyFeed from './EmptyFeed';
import FeedHeader from './FeedHeader';
import NewDrawingsButton from './NewDrawingsButton';

const FILTER_OPTIONS = [
  {value: 'today', label: 'Today'},
  {value: 'month', label: 'This month'},
  {value: 'all', label: 'All'},
] as const;

export default function FeedScreen() {
  const [filter, setFilter] = useState<FeedFilter>('month');
  const listRef = useRef<FlashListRef<DrawingResponse>>(null);
  const localDate = useLocalDate();
  const themeQuery = useTheme(getMonth(localDate));
  const feed = useFeed(filter);
  const {hasNewDrawings, clearNewDrawings} = useNewDrawings(filter, feed.items);

  function showNewDrawings(): void {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    clearNewDrawings();
    feed.refetch();
  }

  function handleRefresh(): Promise<unknown> {
    clearNewDrawings();
    return themeQuery.refetch();
  }

  return (
    <Screen header={<FeedHeader />}>
      <DrawingGrid
        query={feed}
        listRef={listRef}
        onRefresh={handleRefresh}
        emptyState={<EmptyFeed filter={filter} />}
        header={
          <View style={styles.header}>
            <CurrentThemeBanner themeQuery={themeQuery} localDate={localDate} />
            <ToggleGroup<FeedFilter>
              label="Drawings to show"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
      />
      {hasNewDrawings && <NewDrawingsButton onPress={showNewDrawings} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap},
});
