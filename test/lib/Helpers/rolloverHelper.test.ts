import {rollOverToday} from '../../../lib/Helpers/rolloverHelper';
import {buildToday} from '../../support/todayResponses';

const MONDAY = buildToday({
  localDate: '2027-01-04',
  postDates: ['2027-01-01', '2027-01-04'],
  currentStreak: 2,
  bestStreak: 2,
  streakRuns: [{length: 2, validThrough: '2027-01-05'}],
  monthPostCount: 2,
  theme: {title: 'Things that grow'},
});

function listStates(today, dayCount) {
  return today.days.slice(0, dayCount).map(day => day.state);
}

test.each(['2027-01-04', '2027-01-03'])(
  'keeps the response of the 4th when the device date is %s',
  localDate => {
    expect(rollOverToday(MONDAY, localDate)).toBe(MONDAY);
  },
);

test('opens the next day and keeps the streak', () => {
  expect(rollOverToday(MONDAY, '2027-01-05')).toMatchObject({
    localDate: '2027-01-05',
    hasPostedToday: false,
    currentStreak: 2,
    elapsedWeekdayCount: 2,
    prizeDrawEligibility: {status: 'on_track', remainingWeekdayCount: 19},
  });
});

test('applies a weekday that ended without a post', () => {
  expect(rollOverToday(MONDAY, '2027-01-06')).toMatchObject({
    currentStreak: 0,
    bestStreak: 2,
    postedWeekdayCount: 2,
    elapsedWeekdayCount: 3,
    prizeDrawEligibility: {status: 'missed_weekday'},
  });
});

test('moves the day states', () => {
  expect(listStates(rollOverToday(MONDAY, '2027-01-06'), 7)).toEqual([
    'posted',
    'weekend',
    'weekend',
    'posted',
    'missed',
    'today',
    'future',
  ]);
});

test('keeps weekdays before joining neutral', () => {
  const saved = buildToday({joinedOn: '2027-01-13'});

  expect(listStates(rollOverToday(saved, '2027-01-14'), 1)).toEqual([
    'before_joining',
  ]);
});

test('holds the streak and the draw for a queued day', () => {
  expect(rollOverToday(MONDAY, '2027-01-06', ['2027-01-05'])).toMatchObject({
    currentStreak: 2,
    prizeDrawEligibility: {status: 'on_track'},
  });
});

test('ends the streak at an unposted weekday after a queued day', () => {
  const today = rollOverToday(MONDAY, '2027-01-07', ['2027-01-05']);

  expect(today.currentStreak).toBe(0);
});

test('starts a new month without its theme or progress', () => {
  const saved = buildToday({
    localDate: '2027-01-29',
    postDates: ['2027-01-29'],
    streakRuns: [{length: 1, validThrough: '2027-02-01'}],
    monthPostCount: 1,
    theme: {title: 'Things that grow'},
  });

  expect(rollOverToday(saved, '2027-02-01')).toMatchObject({
    currentStreak: 1,
    theme: null,
    postedWeekdayCount: 0,
    elapsedWeekdayCount: 0,
    monthPostCount: 0,
    monthWeekdayCount: 20,
    prizeDrawEligibility: {status: 'on_track', remainingWeekdayCount: 20},
  });
});

test('keeps a suspension in a new month', () => {
  const saved = buildToday({prizeDrawEligibility: {status: 'suspended'}});

  expect(rollOverToday(saved, '2027-02-01').prizeDrawEligibility.status).toBe(
    'suspended',
  );
});

test('finds a post that was dated after the saved today', () => {
  const saved = buildToday({postDates: ['2027-01-14']});

  expect(rollOverToday(saved, '2027-01-14').hasPostedToday).toBe(true);
});
