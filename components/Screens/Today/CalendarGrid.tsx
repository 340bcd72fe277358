import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../../styles/layout';
import type {CalendarDay} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import FontScaleLimit from '../../Controls/FontScaleLimit';
import Skeleton from '../../Controls/Skeleton';
import DayCell from './DayCell';

const CELL_MARGIN = 2;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: CELL_MARGIN,
};

// `Calendar` passes its day component a date, and no data of ours.
const DaysContext = createContext<CalendarDay[] | undefined>(undefined);

interface Props {
  month: string;
  /** Undefined while the month is loading. */
  days: CalendarDay[] | undefined;
}

function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.header}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText
          key={index}
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.initial}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

function GridDay({date}: {date?: DateData}) {
  const day = useContext(DaysContext)?.find(
    candidate => candidate.date === date?.dateString,
  );
  return day ? (
    <DayCell day={day} style={styles.cell} />
  ) : (
    <Skeleton style={styles.cell} />
  );
}

export default function CalendarGrid({month, days}: Props) {
  return (
    <FontScaleLimit>
      <DaysContext value={days}>
        <Calendar
          key={month}
          testID="calendar"
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={GridDay}
          theme={CALENDAR_THEME}
        />
      </DaysContext>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', paddingBottom: spacing.tight},
  initial: {flex: 1},
  cell: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    marginHorizontal: CELL_MARGIN,
    overflow: 'hidden',
    borderRadius: radius.toggle,
  },
});
