import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {addMonths, formatDate, getMonth} from '../../../lib/Helpers/dateHelper';
import {spacing} from '../../../styles/layout';
import type {TodayResponse} from '../../../types/ApiSchema';
import AppText from '../../Controls/AppText';
import Card from '../../Controls/Card';
import IconButton from '../../Controls/IconButton';
import CalendarGrid from './CalendarGrid';
import EarlierMonth from './EarlierMonth';

interface Props {
  today: TodayResponse;
}

export default function CalendarCard({today}: Props) {
  // An offset, unlike a month, follows today across a month boundary.
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(today.localDate), monthOffset);

  function moveMonth(monthCount: number): void {
    setMonthOffset(monthOffset + monthCount);
    AccessibilityInfo.announceForAccessibility(
      formatDate(addMonths(month, monthCount), 'monthYear'),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          icon={faChevronLeft}
          label="Previous month"
          variant="plain"
          isDisabled={month <= getMonth(today.joinedOn)}
          onPress={() => moveMonth(-1)}
        />
        <IconButton
          icon={faChevronRight}
          label="Next month"
          variant="plain"
          isDisabled={monthOffset === 0}
          onPress={() => moveMonth(1)}
        />
      </View>
      {monthOffset === 0 ? (
        <CalendarGrid month={month} days={today.days} />
      ) : (
        <EarlierMonth month={month} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0, paddingBottom: 10, paddingHorizontal: 5},
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingLeft: spacing.small},
});
