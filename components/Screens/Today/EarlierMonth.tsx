import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../../lib/Helpers/errorMessageHelper';
import {useCalendar} from '../../../lib/Hooks/useCalendar';
import {spacing} from '../../../styles/layout';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import InlineError from '../../Controls/InlineError';
import CalendarGrid from './CalendarGrid';

interface Props {
  month: string;
}

export default function EarlierMonth({month}: Props) {
  const {data: calendar, error, refetch} = useCalendar(month);

  if (error && !calendar) {
    return (
      <View style={styles.error}>
        <InlineError message={getErrorMessage(error)} />
        <Button
          label="Try again"
          variant="secondary"
          isCompact
          onPress={refetch}
        />
      </View>
    );
  }
  return (
    <>
      <CalendarGrid month={month} days={calendar?.days} />
      <AppText variant="secondary" color="textSecondary" style={styles.summary}>
        {calendar
          ? `${calendar.postedWeekdayCount} of ${calendar.monthWeekdayCount} weekdays posted`
          : 'Loading…'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  error: {gap: spacing.gap, padding: spacing.small},
  summary: {paddingTop: spacing.small, paddingHorizontal: spacing.small},
});
