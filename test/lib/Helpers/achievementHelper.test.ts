import {
  describeNextAchievement,
  formatAchievementProgress,
  formatEarnedDate,
  sortEarnedFirst,
} from '../../../lib/Helpers/achievementHelper';

const FIRST_DRAWING = {
  code: 'first_drawing',
  description: 'Post your first drawing.',
  earnedAt: null,
  progress: 0,
  target: 1,
};
const EARNED = {
  ...FIRST_DRAWING,
  earnedAt: '2027-01-16T01:00:00Z',
  progress: 1,
};
const STREAK = {code: 'streak_30', earnedAt: null, progress: 16, target: 30};
const DRAWINGS = {
  code: 'drawings_100',
  earnedAt: null,
  progress: 74,
  target: 100,
};

test("the earned date is in the viewer's time zone", () => {
  const zone = {timeZone: 'America/Chicago', utcOffsetMinutes: -360};

  expect(formatEarnedDate(EARNED.earnedAt, zone)).toBe('15 Jan 2027');
});

test.each([
  ['16 of 30 days', STREAK],
  ['74 of 100 drawings', DRAWINGS],
  [null, FIRST_DRAWING],
])('progress reads %p', (expectedText, achievement) => {
  expect(formatAchievementProgress(achievement)).toBe(expectedText);
});

test('earned achievements sort first and the rest keep their order', () => {
  expect(sortEarnedFirst([STREAK, EARNED, DRAWINGS])).toEqual([
    EARNED,
    STREAK,
    DRAWINGS,
  ]);
});

test.each([
  ['26 more drawings to your next one', [EARNED, STREAK, DRAWINGS]],
  ['1 more day to your next one', [{...STREAK, progress: 29}, DRAWINGS]],
  ['Next: Post your first drawing.', [FIRST_DRAWING, {...STREAK, progress: 0}]],
  ["That's the full set. Beautifully done.", [EARNED]],
])('the next step reads %p', (expectedText, achievements) => {
  expect(describeNextAchievement(achievements)).toBe(expectedText);
});
