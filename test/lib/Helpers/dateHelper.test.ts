import {
  addDays,
  addMonths,
  formatDate,
  formatElapsedTime,
  isWeekday,
} from '../../../lib/Helpers/dateHelper';

test('formatDate formats a date', () => {
  expect(formatDate('2027-01-21', 'weekdayDayMonth')).toBe(
    'Thursday 21 January',
  );
});

test('formatDate formats a month', () => {
  expect(formatDate('2026-12', 'monthYear')).toBe('December 2026');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('addMonths crosses a year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('isWeekday excludes Saturday and Sunday', () => {
  expect(
    ['2027-01-15', '2027-01-16', '2027-01-17', '2027-01-18'].map(isWeekday),
  ).toEqual([true, false, false, true]);
});

test.each([
  ['2027-01-21T12:00:30Z', 'now'],
  ['2027-01-21T11:47:30.123456Z', '12m'],
  ['2027-01-21T09:30:00Z', '2h'],
  ['2027-01-01T12:00:00Z', '2w'],
])('formatElapsedTime formats %s as %s', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp, new Date('2027-01-21T12:00Z'))).toBe(
    expectedText,
  );
});
