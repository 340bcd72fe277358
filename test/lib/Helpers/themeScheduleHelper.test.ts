import {
  findMonthWithoutTheme,
  listMonthsNeedingTheme,
} from '../../../lib/Helpers/themeScheduleHelper';

test('a new theme starts on the first month without one', () => {
  const themes = [{month: '2027-03'}, {month: '2027-01'}, {month: '2026-12'}];

  expect(findMonthWithoutTheme(themes, '2026-12')).toBe('2027-02');
});

test.each([
  [[], ['2026-12', '2027-01']],
  [['2026-12', '2027-02'], ['2027-01']],
  [['2026-12', '2027-01'], []],
])('with themes for %j, December warns about %j', (months, expected) => {
  const themes = months.map(month => ({month}));

  expect(listMonthsNeedingTheme(themes, '2026-12')).toEqual(expected);
});
