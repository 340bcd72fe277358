import {
  formatChallengeProgress,
  formatChallengeRemainder,
  formatChallengeSchedule,
} from '../../../lib/Helpers/challengeTextHelper';
import {buildChallenge} from '../../support/challengeResponses';

const TODAY = '2027-01-13';

test.each([
  [{}, '37 of 100 drawings'],
  [{type: 'daily', progress: 0, target: 1}, '0 of 1 day'],
])('the progress of %j reads "%s"', (fields, expectedText) => {
  expect(formatChallengeProgress(buildChallenge(fields))).toBe(expectedText);
});

test.each([
  [{}, 'At your own pace'],
  [{type: 'daily'}, 'One a day'],
  [{type: 'daily', endDate: '2027-02-08'}, 'Daily · ends 8 February'],
  [{endDate: TODAY}, 'Any pace · ends today'],
  [{startDate: '2028-01-01'}, 'Any pace · starts 1 Jan 2028'],
])('the schedule of %j reads "%s"', (fields, expectedText) => {
  expect(formatChallengeSchedule(buildChallenge(fields), TODAY)).toBe(
    expectedText,
  );
});

test.each([
  [{}, '63 drawings to go'],
  [
    {type: 'daily', latestDrawings: [{localDate: TODAY}]},
    'Today is done · 63 days to go',
  ],
  [
    {progress: 99, endDate: '2027-01-12'},
    '1 drawing short. Extend it to finish.',
  ],
])('the remainder of %j reads "%s"', (fields, expectedText) => {
  expect(formatChallengeRemainder(buildChallenge(fields), TODAY)).toBe(
    expectedText,
  );
});
