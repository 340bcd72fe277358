import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import Card from './Card';
import {CARD_IMAGE_ASPECT_RATIO} from './DrawingCard';
import Skeleton from './Skeleton';
import SkeletonStack from './SkeletonStack';

const CARD_COUNT = 6;

export default function DrawingGridSkeleton() {
  return (
    <SkeletonStack>
      <View style={styles.grid}>
        {Array.from({length: CARD_COUNT}, (_, index) => (
          <View key={index} style={styles.cell}>
            <Card style={styles.card}>
              <Skeleton style={styles.image} />
              <Skeleton style={styles.handle} />
            </Card>
          </View>
        ))}
      </View>
    </SkeletonStack>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '50%', padding: spacing.gap / 2},
  card: {padding: 0},
  image: {aspectRatio: CARD_IMAGE_ASPECT_RATIO, borderRadius: 0},
  handle: {width: '55%', height: 12, marginHorizontal: 9, marginVertical: 16},
});
