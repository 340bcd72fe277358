import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../../styles/layout';
import Card from '../../Controls/Card';
import Skeleton from '../../Controls/Skeleton';
import SkeletonStack from '../../Controls/SkeletonStack';

const CARD_COUNT = 3;
const THUMBNAIL_COUNT = 4;

export default function ChallengeListSkeleton() {
  return (
    <SkeletonStack>
      {Array.from({length: CARD_COUNT}, (_card, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <Skeleton style={styles.name} />
          <Skeleton style={styles.schedule} />
          <Skeleton style={styles.progressBar} />
          <View style={styles.thumbnailRow}>
            {Array.from({length: THUMBNAIL_COUNT}, (_, index) => (
              <Skeleton key={index} style={styles.thumbnail} />
            ))}
          </View>
        </Card>
      ))}
    </SkeletonStack>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  name: {width: '45%', height: 16},
  schedule: {width: '30%', height: 10},
  progressBar: {height: 8},
  thumbnailRow: {flexDirection: 'row', gap: spacing.small},
  thumbnail: {flex: 1, aspectRatio: 1, borderRadius: radius.toggle},
});
