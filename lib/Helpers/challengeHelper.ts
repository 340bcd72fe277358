import type {ChallengeResponse, ChallengeStatus} from '../../types/ApiSchema';
import {addDays} from './dateHelper';

const COUNT_EXTENSION_DAY_COUNT = 14;

export type ChallengeFilter = 'inProgress' | 'completed' | 'archived';

export const STATUSES_BY_FILTER: Record<ChallengeFilter, ChallengeStatus[]> = {
  inProgress: ['active', 'paused'],
  completed: ['completed'],
  archived: ['archived'],
};

/** The stored status, refined by the challenge's dates. */
type ChallengeState = ChallengeStatus | 'upcoming' | 'ended';

export function getChallengeState(
  {status, startDate, endDate}: ChallengeResponse,
  localDate: string,
): ChallengeState {
  if (
    STATUSES_BY_FILTER.inProgress.includes(status) &&
    endDate &&
    endDate < localDate
  ) {
    return 'ended';
  }
  if (status === 'active' && startDate && startDate > localDate) {
    return 'upcoming';
  }
  return status;
}

export function acceptsPost(
  challenge: ChallengeResponse,
  localDate: string,
): boolean {
  return getChallengeState(challenge, localDate) === 'active';
}

export function isLatestPostDate(
  challenge: ChallengeResponse,
  localDate: string,
): boolean {
  return challenge.latestDrawings[0]?.localDate === localDate;
}

/** Returns the first date on which the target can be reached. */
export function getEarliestCompletionDate(
  challenge: ChallengeResponse,
  localDate: string,
): string {
  if (challenge.type === 'count') {
    return localDate;
  }
  const nextPostDate = isLatestPostDate(challenge, localDate)
    ? addDays(localDate, 1)
    : localDate;
  return addDays(nextPostDate, challenge.target - challenge.progress - 1);
}

/** True for a running daily challenge that has fewer days left than it needs. */
export function needsExtension(
  challenge: ChallengeResponse,
  localDate: string,
): boolean {
  return (
    acceptsPost(challenge, localDate) &&
    challenge.endDate !== null &&
    challenge.endDate < getEarliestCompletionDate(challenge, localDate)
  );
}

export function getSuggestedEndDate(
  challenge: ChallengeResponse,
  localDate: string,
): string {
  return challenge.type === 'daily'
    ? getEarliestCompletionDate(challenge, localDate)
    : addDays(localDate, COUNT_EXTENSION_DAY_COUNT);
}
