import {StyleSheet} from 'react-native';
import {spacing} from '../../../styles/layout';
import type {TodayResponse} from '../../../types/ApiSchema';
import Card from '../../Controls/Card';
import ProgressMeter from './ProgressMeter';

interface Props {
  today: TodayResponse;
}

export default function MonthProgressCard({today}: Props) {
  return (
    <Card style={styles.card}>
      <ProgressMeter
        label="Weekdays so far"
        value={today.postedWeekdayCount}
        total={today.elapsedWeekdayCount}
        color="successText"
      />
      <ProgressMeter
        label="Drawings this month"
        value={today.monthPostCount}
        total={today.monthWeekdayCount}
        color="accent"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gutter},
});
