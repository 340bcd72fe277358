import type {ChallengeResponse, ChallengeType} from '../../types/ApiSchema';
import {getChallengeState, isLatestPostDate} from './challengeHelper';
import {formatDate} from './dateHelper';
import {formatQuantity} from './textHelper';

export const CHALLENGE_UNITS: Record<ChallengeType, string> = {
  count: 'drawing',
  daily: 'day',
};

/** Formats `date`, with its year unless that is the year of `localDate`. */
export function formatChallengeDate(date: string, localDate: string): string {
  const isCurrentYear = date.slice(0, 4) === localDate.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'dayMonth' : 'shortDayMonthYear');
}

/** "12 of 31 days", "37 of 100 drawings". */
export function formatChallengeProgress({
  progress,
  target,
  type,
}: ChallengeResponse): string {
  return `${progress} of ${formatQuantity(target, CHALLENGE_UNITS[type])}`;
}

function formatNextDate(
  challenge: ChallengeResponse,
  localDate: string,
): string | null {
  const {startDate, endDate} = challenge;
  if (startDate && startDate > localDate) {
    return `starts ${formatChallengeDate(startDate, localDate)}`;
  }
  if (endDate === localDate) {
    return 'ends today';
  }
  return (
    endDate &&
    `${endDate < localDate ? 'ended' : 'ends'} ${formatChallengeDate(endDate, localDate)}`
  );
}

/** "At your own pace", "Daily · ends 8 February". */
export function formatChallengeSchedule(
  challenge: ChallengeResponse,
  localDate: string,
): string {
  const pace = challenge.type === 'daily' ? 'Daily' : 'At your own pace';
  const nextDate = formatNextDate(challenge, localDate);
  return nextDate ? `${pace} · ${nextDate}` : pace;
}

/** "63 drawings to go", "Today is done · 18 days to go". */
export function formatChallengeRemainder(
  challenge: ChallengeResponse,
  localDate: string,
): string {
  const {progress, target, type} = challenge;
  const remainder = `${formatQuantity(Math.max(0, target - progress), CHALLENGE_UNITS[type])} to go`;
  const isDayDone =
    type === 'daily' &&
    getChallengeState(challenge, localDate) === 'active' &&
    isLatestPostDate(challenge, localDate);
  return isDayDone ? `Today is done · ${remainder}` : remainder;
}
