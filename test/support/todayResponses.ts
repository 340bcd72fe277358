import {rollOverToday} from '../../lib/Helpers/rolloverHelper';

/** Builds the response on Wednesday 2027-01-13 for a member who posted on each of `postDates`. */
export function buildToday({postDates = [], ...overrides} = {}) {
  const emptyResponse = {
    localDate: '2026-12-31',
    joinedOn: '2026-11-02',
    bestStreak: 0,
    streakRuns: [],
    prizeDrawEligibility: {status: 'missed_weekday'},
    days: [],
    recentPostDates: postDates,
  };
  return {
    ...rollOverToday(emptyResponse, overrides.localDate ?? '2027-01-13'),
    ...overrides,
  };
}
