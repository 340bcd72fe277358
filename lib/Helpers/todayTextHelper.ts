import type {
  DayState,
  ThemeResponse,
  TodayResponse,
} from '../../types/ApiSchema';
import {
  addDays,
  addMonths,
  formatDate,
  getDayOfMonth,
  getMonth,
  isWeekday,
} from './dateHelper';
import {FREE_DRAW_TITLE} from './drawingTextHelper';
import {formatQuantity} from './textHelper';

/** A day's state on the server, or `queued` while its drawing waits to upload. */
export type CalendarDayState = DayState | 'queued';

const DAY_STATE_LABELS: Record<CalendarDayState, string> = {
  posted: 'posted',
  queued: 'waiting to upload',
  missed: 'missed',
  weekend: 'weekend, optional',
  today: 'today, not posted yet',
  future: 'still to come',
  before_joining: 'before you joined',
};

export function describeDay(date: string, state: CalendarDayState): string {
  return `${formatDate(date, 'weekdayDayMonth')}, ${DAY_STATE_LABELS[state]}`;
}

export function getDailyIdea(
  theme: ThemeResponse | null | undefined,
  date: string,
): string | undefined {
  return theme?.dailyIdeas[getDayOfMonth(date) - 1];
}

export function getDrawingSuggestion({theme, localDate}: TodayResponse): {
  label: string;
  subject: string;
} {
  const idea = getDailyIdea(theme, localDate);
  if (idea) {
    return {label: "Today's idea", subject: idea};
  }
  return theme
    ? {label: `${formatDate(localDate, 'month')} theme`, subject: theme.title}
    : {label: FREE_DRAW_TITLE, subject: 'Anything you like'};
}

/** Returns the encouragement for an unposted today, if it needs any. */
export function getOpenDayMessage(
  today: TodayResponse,
  queuedDates: string[],
): string | undefined {
  if (queuedDates.length > 0) {
    return 'Your streak catches up once your saved drawing uploads.';
  }
  if (today.bestStreak === 0) {
    return 'One drawing starts your streak.';
  }
  if (today.currentStreak === 0) {
    return 'A fresh page. Your next drawing starts a new streak.';
  }
  return isWeekday(today.localDate)
    ? undefined
    : 'Weekends are optional. A drawing still adds a day.';
}

export function getNextDayMessage(localDate: string): string {
  return isWeekday(addDays(localDate, 1))
    ? 'See you tomorrow.'
    : 'Enjoy your weekend.';
}

export function describePrizeDrawEligibility(today: TodayResponse): {
  title: string;
  message?: string;
} {
  const {status, remainingWeekdayCount} = today.prizeDrawEligibility;
  const monthName = formatDate(today.localDate, 'month');
  const nextMonthName = formatDate(
    addMonths(getMonth(today.localDate), 1),
    'month',
  );
  const isTodayDue = isWeekday(today.localDate) && !today.hasPostedToday;
  const remaining = `${formatQuantity(remainingWeekdayCount, 'weekday')} to go`;
  switch (status) {
    case 'eligible':
      return {
        title: `You're in ${monthName}'s prize draw`,
        message: 'You drew on every weekday',
      };
    case 'on_track':
      return {
        title: `On track for ${monthName}'s prize draw`,
        message: isTodayDue ? `${remaining}, today included` : remaining,
      };
    case 'missed_weekday':
      return {title: `A new prize draw starts 1 ${nextMonthName}`};
    case 'joined_mid_month':
      return {
        title: `Your first prize draw is ${nextMonthName}'s`,
        message: 'Post on each of its weekdays to enter',
      };
    case 'suspended':
      return {title: 'Prize draws are paused while your account is suspended'};
  }
}
