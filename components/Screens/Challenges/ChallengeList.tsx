import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ChallengeFilter} from '../../../lib/Helpers/challengeHelper';
import {useChallenges} from '../../../lib/Hooks/useChallenges';
import {spacing} from '../../../styles/layout';
import PagedList from '../../Controls/PagedList';
import ToggleGroup from '../../Controls/ToggleGroup';
import ChallengeCard from './ChallengeCard';
import ChallengeListSkeleton from './ChallengeListSkeleton';
import EmptyChallengeList from './EmptyChallengeList';

const FILTER_OPTIONS = [
  {value: 'inProgress', label: 'In progress'},
  {value: 'completed', label: 'Completed'},
  {value: 'archived', label: 'Archived'},
] as const;

export default function ChallengeList() {
  const [filter, setFilter] = useState<ChallengeFilter>('inProgress');
  const query = useChallenges(filter);
  return (
    <>
      <View style={styles.filters}>
        <ToggleGroup<ChallengeFilter>
          label="Challenges to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        keyExtractor={challenge => challenge.id}
        // The key stops a recycled cell from inheriting a bar's fill or a pending request.
        renderItem={({item}) => (
          <ChallengeCard key={item.id} challenge={item} />
        )}
        skeleton={<ChallengeListSkeleton />}
        emptyState={
          <EmptyChallengeList
            filter={filter}
            onShowInProgress={() => setFilter('inProgress')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: spacing.gutter,
    paddingTop: 2,
    paddingBottom: spacing.gap,
  },
});
