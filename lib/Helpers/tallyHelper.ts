import {addDays, formatDate, getWeekdayIndex, isWeekday} from './dateHelper';
import {getNextDayMessage} from './todayTextHelper';

export type TallyMark = 'new' | 'posted' | 'unposted';

export const WEEKDAY_COUNT = 5;

const THURSDAY_INDEX = 3;
const MARK_COUNT_TEXTS = [
  'One mark',
  'Two marks',
  'Three marks',
  'Four marks',
  'All five marks',
];

/** Returns the marks from Monday to Sunday in the week of `date`. */
export function listWeekMarks(date: string, postDates: string[]): TallyMark[] {
  const monday = addDays(date, -getWeekdayIndex(date));
  return Array.from({length: 7}, (_, index) =>
    postDates.includes(addDays(monday, index)) ? 'posted' : 'unposted',
  );
}

/** Returns the marks in the week of `newPostDate`, whose own mark is `new`. */
export function buildWeekTally(
  newPostDate: string,
  postDates: string[],
): TallyMark[] {
  return listWeekMarks(newPostDate, postDates).map((mark, index) =>
    index === getWeekdayIndex(newPostDate) ? 'new' : mark,
  );
}

export function describeWeekTally(
  marks: TallyMark[],
  newPostDate: string,
  localDate: string,
): string {
  if (newPostDate !== localDate) {
    return `Counted for ${formatDate(newPostDate, 'weekdayDayMonth')}.`;
  }
  if (!isWeekday(newPostDate)) {
    return 'A weekend bonus for your streak.';
  }
  const markCount = marks
    .slice(0, WEEKDAY_COUNT)
    .filter(mark => mark !== 'unposted').length;
  const nextStep =
    getWeekdayIndex(newPostDate) === THURSDAY_INDEX && markCount > 1
      ? 'Friday crosses them off.'
      : getNextDayMessage(newPostDate);
  return `${MARK_COUNT_TEXTS[markCount - 1]} this week. ${nextStep}`;
}
