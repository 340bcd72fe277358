import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../styles/layout';
import Skeleton from './Skeleton';
import SkeletonStack from './SkeletonStack';

interface Props {
  rowCount: number;
  avatarSize: number;
}

/** Loading rows of an avatar beside two lines of text. */
export default function MemberRowsSkeleton({rowCount, avatarSize}: Props) {
  return (
    <SkeletonStack>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton style={[styles.avatar, {width: avatarSize}]} />
          <View style={styles.lines}>
            <Skeleton style={styles.shortLine} />
            <Skeleton style={styles.longLine} />
          </View>
        </View>
      ))}
    </SkeletonStack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  avatar: {aspectRatio: 1, borderRadius: radius.pill},
  lines: {flex: 1, gap: spacing.small},
  shortLine: {width: '35%', height: 12},
  longLine: {width: '80%', height: 12},
});
