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
  {startDate, endDate}: ChallengeResponse,
  localDate: string,
): string | null {
  if (startDate && startDate > localDate) {
    return `starts ${formatChallengeDate(startDate, localDate)}`;
  }
  if (endDate === localDate) {
    return 'ends today';
  }
  return endDate && `ends ${formatChallengeDate(endDate, localDate)}`;
}

/** Describes an active or upcoming challenge: "Daily · ends 8 February". */
export function formatChallengeSchedule(
  challenge: ChallengeResponse,
  localDate: string,
): string {
  const isDaily = challenge.type === 'daily';
  const nextDate = formatNextDate(challenge, localDate);
  if (!nextDate) {
    return isDaily ? 'One a day' : 'At your own pace';
  }
  return `${isDaily ? 'Daily' : 'Any pace'} · ${nextDate}`;
}

/** "63 drawings to go", "Today is done · 18 days to go". */
export function formatChallengeRemainder(
  challenge: ChallengeResponse,
  localDate: string,
): string {
  const {progress, target, type} = challenge;
  const remainder = formatQuantity(
    Math.max(0, target - progress),
    CHALLENGE_UNITS[type],
  );
  if (getChallengeState(challenge, localDate) === 'ended') {
    return `${remainder} short. Extend it to finish.`;
  }
  return type === 'daily' && isLatestPostDate(challenge, localDate)
    ? `Today is done · ${remainder} to go`
    : `${remainder} to go`;
}
