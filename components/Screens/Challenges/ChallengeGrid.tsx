import {faPencil} from '@fortawesome/free-solid-svg-icons/faPencil';
import {StyleSheet, View} from 'react-native';
import {useChallengeDrawings} from '../../../lib/Hooks/useChallenges';
import {spacing} from '../../../styles/layout';
import type {ChallengeResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import DrawingTile from '../../Controls/DrawingTile';
import EmptyState from '../../Controls/EmptyState';
import PagedList from '../../Controls/PagedList';
import SkeletonStack from '../../Controls/SkeletonStack';
import ChallengeCelebration from './ChallengeCelebration';
import ChallengeOverview from './ChallengeOverview';
import DrawingComparison from './DrawingComparison';

const TILE_MARGIN = 3;

interface Props {
  challenge: ChallengeResponse;
  onRefresh(): Promise<unknown>;
}

/** A challenge's drawings, headed by its progress. */
export default function ChallengeGrid({challenge, onRefresh}: Props) {
  const query = useChallengeDrawings(challenge.id);
  const {completedAt, firstDrawing, latestDrawings} = challenge;
  const [latestDrawing] = latestDrawings;
  const header = (
    <View style={styles.header}>
      {completedAt ? (
        <ChallengeCelebration challenge={challenge} completedAt={completedAt} />
      ) : (
        <ChallengeOverview challenge={challenge} />
      )}
      {firstDrawing &&
        latestDrawing &&
        latestDrawing.id !== firstDrawing.id && (
          <DrawingComparison
            firstDrawing={firstDrawing}
            latestDrawing={latestDrawing}
          />
        )}
      {firstDrawing && (
        <AppText role="heading" variant="heading">
          All drawings
        </AppText>
      )}
    </View>
  );
  return (
    <PagedList
      query={query}
      numColumns={3}
      keyExtractor={drawing => drawing.id}
      renderItem={({item}) => (
        <DrawingTile drawing={item} style={styles.tile} />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      skeleton={<SkeletonStack heights={[112, 112]} />}
      emptyState={
        <EmptyState
          icon={faPencil}
          title="A fresh page"
          message="Drawings that count for this challenge appear here."
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter - TILE_MARGIN},
  header: {gap: spacing.gutter, padding: TILE_MARGIN, marginBottom: 2},
  tile: {margin: TILE_MARGIN},
});
