import {
  buildWeekTally,
  describeWeekTally,
} from '../../../lib/Helpers/tallyHelper';

function toJanuaryDate(dayNumber) {
  return `2027-01-${dayNumber}`;
}

test('marks a week that crosses a month boundary', () => {
  const postDates = ['2026-12-25', '2026-12-28', '2026-12-31'];

  expect(buildWeekTally('2027-01-01', postDates)).toEqual([
    'posted',
    'unposted',
    'unposted',
    'posted',
    'new',
    'unposted',
    'unposted',
  ]);
});

test.each([
  [[13], 'One mark this week. See you tomorrow.'],
  [[14], 'One mark this week. See you tomorrow.'],
  [[11, 12, 13, 14], 'Four marks this week. Friday crosses them off.'],
  [[12, 15], 'Two marks this week. Enjoy your weekend.'],
  [[11, 12, 13, 14, 15], 'All five marks this week. Enjoy your weekend.'],
  [[15, 16], 'A weekend bonus for your streak.'],
])('describes posts on the days %j', (dayNumbers, expectedText) => {
  const postDates = dayNumbers.map(toJanuaryDate);
  const localDate = postDates.at(-1);
  const marks = buildWeekTally(localDate, postDates);

  expect(describeWeekTally(marks, localDate, localDate)).toBe(expectedText);
});

test('names the date of a late upload', () => {
  const marks = buildWeekTally('2027-01-12', []);

  expect(describeWeekTally(marks, '2027-01-12', '2027-01-13')).toBe(
    'Counted for Tuesday 12 January.',
  );
});
