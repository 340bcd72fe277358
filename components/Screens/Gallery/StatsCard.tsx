import {StyleSheet, View} from 'react-native';
import {formatCompactCount} from '../../../lib/Helpers/textHelper';
import {spacing} from '../../../styles/layout';
import type {GalleryStats} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';

const STATS: {name: keyof GalleryStats; label: string; fullLabel: string}[] = [
  {name: 'drawingCount', label: 'Drawings', fullLabel: 'Drawings'},
  {name: 'currentStreak', label: 'Streak', fullLabel: 'Current streak'},
  {name: 'bestStreak', label: 'Best', fullLabel: 'Best streak'},
  {name: 'completedMonthCount', label: 'Months', fullLabel: 'Months completed'},
  {name: 'receivedLikeCount', label: 'Likes', fullLabel: 'Likes received'},
];

interface Props {
  stats: GalleryStats;
}

export default function StatsCard({stats}: Props) {
  return (
    <Card style={styles.card}>
      {STATS.map(({name, label, fullLabel}) => (
        <View
          key={name}
          accessible
          aria-label={`${fullLabel}: ${stats[name]}`}
          style={styles.stat}>
          <AppText variant="heading">{formatCompactCount(stats[name])}</AppText>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
    paddingHorizontal: spacing.tight,
    paddingVertical: 13,
  },
  stat: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '18%',
    paddingHorizontal: spacing.tight,
  },
});
