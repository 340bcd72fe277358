import {
  describePrizeDrawEligibility,
  getDrawingSuggestion,
  getOpenDayMessage,
} from '../../../lib/Helpers/todayTextHelper';
import {buildToday} from '../../support/todayResponses';

test.each([
  ['an unposted weekday', {}, '7 weekdays to go, today included'],
  ['a posted weekday', {hasPostedToday: true}, '7 weekdays to go'],
  ['a Saturday', {localDate: '2027-01-16'}, '7 weekdays to go'],
])('counts the weekdays left for the draw on %s', (_, overrides, expected) => {
  const today = buildToday({
    prizeDrawEligibility: {status: 'on_track', remainingWeekdayCount: 7},
    ...overrides,
  });

  expect(describePrizeDrawEligibility(today).message).toBe(expected);
});

test.each([
  ['eligible', "You're in January's prize draw"],
  ['missed_weekday', 'A new prize draw starts 1 February'],
  ['joined_mid_month', "Your first prize draw is February's"],
])('names the month of the draw for the status %s', (status, expected) => {
  const today = buildToday({prizeDrawEligibility: {status}});

  expect(describePrizeDrawEligibility(today).title).toBe(expected);
});

test.each([
  [{title: 'Birds', dailyIdeas: ['Robin', 'Wren']}, 'Wren'],
  [{title: 'Birds', dailyIdeas: ['Robin']}, 'Birds'],
  [null, 'Anything you like'],
])('suggests a subject on the 2nd for the theme %j', (theme, expected) => {
  const today = buildToday({localDate: '2027-01-02', theme});

  expect(getDrawingSuggestion(today).subject).toBe(expected);
});

test('points to the next drawing after a missed day', () => {
  const today = buildToday({currentStreak: 0, bestStreak: 9});

  expect(getOpenDayMessage(today, [])).toMatch(/starts a new streak/);
});

test('says that a weekend is optional', () => {
  const today = buildToday({
    localDate: '2027-01-16',
    currentStreak: 5,
    bestStreak: 5,
  });

  expect(getOpenDayMessage(today, [])).toMatch(/optional/);
});

test('does not call a streak over while an earlier drawing is queued', () => {
  const today = buildToday({currentStreak: 0, bestStreak: 9});

  expect(getOpenDayMessage(today, ['2027-01-12'])).toMatch(/catches up/);
});
