import type {
  CalendarDay,
  DayState,
  EligibilityStatus,
  TodayResponse,
} from '../../types/ApiSchema';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  isWeekday,
} from './dateHelper';

/** Lists the dates from `startDate` up to, but not including, `endDate`. */
function listDates(startDate: string, endDate: string): string[] {
  return Array.from(
    {length: countDaysBetween(startDate, endDate)},
    (_, index) => addDays(startDate, index),
  );
}

function getUnpostedState(
  date: string,
  localDate: string,
  joinedOn: string,
): DayState {
  if (date === localDate) {
    return 'today';
  }
  if (!isWeekday(date)) {
    return 'weekend';
  }
  if (date > localDate) {
    return 'future';
  }
  return date < joinedOn ? 'before_joining' : 'missed';
}

/** Returns the days of `month`, which is the month of `saved` or a later one. */
function rollOverDays(
  saved: TodayResponse,
  month: string,
  localDate: string,
): CalendarDay[] {
  return listDates(`${month}-01`, `${addMonths(month, 1)}-01`).map(date => {
    const savedDay = saved.days.find(day => day.date === date);
    const isPosted =
      savedDay?.state === 'posted' || saved.recentPostDates.includes(date);
    return {
      date,
      state: isPosted
        ? 'posted'
        : getUnpostedState(date, localDate, saved.joinedOn),
      drawing: savedDay?.drawing ?? null,
    };
  });
}

/**
 * Moves a response from an earlier date to `localDate`, for use until the
 * server answers again. A date in `queuedDates` has a theme post waiting to
 * upload: it adds nothing yet, and it does not end the streak or the draw.
 */
export function rollOverToday(
  saved: TodayResponse,
  localDate: string,
  queuedDates: string[] = [],
): TodayResponse {
  if (localDate <= saved.localDate) {
    return saved;
  }
  const isSameMonth = getMonth(localDate) === getMonth(saved.localDate);
  const days = rollOverDays(saved, getMonth(localDate), localDate);
  const weekdays = days.filter(day => isWeekday(day.date));
  const countWeekdays = (...states: DayState[]) =>
    weekdays.filter(day => states.includes(day.state)).length;
  const remainingWeekdayCount = countWeekdays('today', 'future');

  const needsPost = (date: string) =>
    isWeekday(date) && !queuedDates.includes(date);
  const streakRuns = saved.streakRuns.filter(
    run => !listDates(run.validThrough, localDate).some(needsPost),
  );
  const hasMissedDay = days.some(
    day => day.state === 'missed' && needsPost(day.date),
  );

  return {
    ...saved,
    localDate,
    streakRuns,
    currentStreak: streakRuns.reduce((total, run) => total + run.length, 0),
    hasPostedToday: saved.recentPostDates.includes(localDate),
    postedWeekdayCount: countWeekdays('posted'),
    elapsedWeekdayCount: weekdays.length - remainingWeekdayCount,
    monthPostCount: isSameMonth ? saved.monthPostCount : 0,
    monthWeekdayCount: weekdays.length,
    prizeDrawEligibility: {
      status: rollOverStatus(saved.prizeDrawEligibility.status, {
        isSameMonth,
        hasMissedDay,
      }),
      remainingWeekdayCount,
    },
    theme: isSameMonth ? saved.theme : null,
    days,
  };
}

function rollOverStatus(
  savedStatus: EligibilityStatus,
  {isSameMonth, hasMissedDay}: {isSameMonth: boolean; hasMissedDay: boolean},
): EligibilityStatus {
  const isFinal = isSameMonth
    ? savedStatus !== 'on_track'
    : savedStatus === 'suspended';
  if (isFinal) {
    return savedStatus;
  }
  return hasMissedDay ? 'missed_weekday' : 'on_track';
}
