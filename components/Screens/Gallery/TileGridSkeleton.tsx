import {StyleSheet, View} from 'react-native';
import {GALLERY_COLUMN_COUNT} from '../../../lib/Helpers/galleryHelper';
import {radius, spacing} from '../../../styles/layout';
import Skeleton from '../../Controls/Skeleton';
import SkeletonStack from '../../Controls/SkeletonStack';
import {TILE_GAP} from './TileRow';

const TILE_COUNT = GALLERY_COLUMN_COUNT * 3;

export default function TileGridSkeleton() {
  return (
    <SkeletonStack>
      <Skeleton style={styles.heading} />
      <View style={styles.grid}>
        {Array.from({length: TILE_COUNT}, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton style={styles.tile} />
          </View>
        ))}
      </View>
    </SkeletonStack>
  );
}

const styles = StyleSheet.create({
  heading: {width: 140, height: 18, marginTop: spacing.gap},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  cell: {flexGrow: 1, flexBasis: '30%'},
  tile: {aspectRatio: 1, borderRadius: radius.control},
});
