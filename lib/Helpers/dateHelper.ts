// Calendar dates are `YYYY-MM-DD` strings and months are `YYYY-MM` strings.
// Neither has a time zone, so the arithmetic runs in UTC.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DATE_FORMATS = {
  weekdayDayMonth: 'dddd D MMMM',
  dayMonthYear: 'D MMMM YYYY',
  shortDayMonthYear: 'D MMM YYYY',
  dayMonth: 'D MMMM',
  weekday: 'dddd',
  monthYear: 'MMMM YYYY',
  month: 'MMMM',
};

const ELAPSED_TIME_UNITS = [
  ['year', 'y'],
  ['week', 'w'],
  ['day', 'd'],
  ['hour', 'h'],
  ['minute', 'm'],
] as const;

export function formatDate(
  dateOrMonth: string,
  format: keyof typeof DATE_FORMATS,
): string {
  return dayjs.utc(dateOrMonth).format(DATE_FORMATS[format]);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(month).add(monthCount, 'month').format('YYYY-MM');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: string): number {
  return dayjs.utc(date).date();
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (dayjs.utc(date).day() + 6) % 7;
}

export function isWeekday(date: string): boolean {
  return getWeekdayIndex(date) < 5;
}

/** Formats the time since `timestamp` in its largest unit: "now", "12m", "2h". */
export function formatElapsedTime(
  timestamp: string,
  currentTime: Date,
): string {
  for (const [unit, suffix] of ELAPSED_TIME_UNITS) {
    const unitCount = dayjs.utc(currentTime).diff(dayjs.utc(timestamp), unit);
    if (unitCount >= 1) {
      return `${unitCount}${suffix}`;
    }
  }
  return 'now';
}
