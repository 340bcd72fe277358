import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../../styles/colors';
import {spacing} from '../../../styles/layout';
import type {TodayResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import ProgressBar from '../../Controls/ProgressBar';

interface MeterProps {
  label: string;
  value: number;
  total: number;
  color: ColorName;
}

interface Props {
  today: TodayResponse;
}

function Meter({label, value, total, color}: MeterProps) {
  return (
    <View style={styles.meter}>
      <AppText variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="heading" style={styles.count}>
        {value}
        {value > total ? (
          <AppText
            variant="secondary"
            color="textSecondary">{` · goal ${total}`}</AppText>
        ) : (
          ` of ${total}`
        )}
      </AppText>
      <ProgressBar label={label} value={value} total={total} color={color} />
    </View>
  );
}

export default function MonthProgressCard({today}: Props) {
  return (
    <Card style={styles.card}>
      <Meter
        label="Weekdays so far"
        value={today.postedWeekdayCount}
        total={today.elapsedWeekdayCount}
        color="successText"
      />
      <Meter
        label="Drawings this month"
        value={today.monthPostCount}
        total={today.monthWeekdayCount}
        color="accent"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.gutter},
  meter: {flex: 1},
  label: {flexGrow: 1},
  count: {marginBottom: 6},
});
