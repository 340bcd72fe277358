import {
  acceptsPost,
  getChallengeState,
  getSuggestedEndDate,
  needsExtension,
} from '../../../lib/Helpers/challengeHelper';
import {buildChallenge} from '../../support/challengeResponses';

const TODAY = '2027-01-13';
const THREE_DAYS_REMAINING = {type: 'daily', target: 7, progress: 4};
const POSTED_TODAY = {latestDrawings: [{localDate: TODAY}]};

test.each([
  [{}, 'active'],
  [{startDate: '2027-01-14'}, 'upcoming'],
  [{endDate: '2027-01-12'}, 'ended'],
  [{status: 'paused'}, 'paused'],
  [{status: 'paused', endDate: '2027-01-12'}, 'ended'],
  [{status: 'completed', endDate: '2027-01-12'}, 'completed'],
  [{status: 'archived', endDate: '2027-01-12'}, 'archived'],
])('the state of %j is %s', (fields, expectedState) => {
  expect(getChallengeState(buildChallenge(fields), TODAY)).toBe(expectedState);
});

test.each([
  [{startDate: TODAY, endDate: TODAY}, true],
  [{startDate: '2027-01-14'}, false],
  [{endDate: '2027-01-12'}, false],
  [{status: 'paused'}, false],
])('%j accepts a post: %s', (fields, expected) => {
  expect(acceptsPost(buildChallenge(fields), TODAY)).toBe(expected);
});

test.each([
  [{endDate: '2027-01-15'}, false],
  [{endDate: '2027-01-14'}, true],
  [{endDate: '2027-01-15', ...POSTED_TODAY}, true],
  [{endDate: null}, false],
  [{endDate: TODAY, type: 'count'}, false],
])('with three to go, %j needs an extension: %s', (fields, expected) => {
  const challenge = buildChallenge({...THREE_DAYS_REMAINING, ...fields});

  expect(needsExtension(challenge, TODAY)).toBe(expected);
});

test.each([
  [THREE_DAYS_REMAINING, '2027-01-15'],
  [{...THREE_DAYS_REMAINING, ...POSTED_TODAY}, '2027-01-16'],
  [{type: 'count'}, '2027-01-27'],
])('the suggested end date of %j is %s', (fields, expectedDate) => {
  expect(getSuggestedEndDate(buildChallenge(fields), TODAY)).toBe(expectedDate);
});
