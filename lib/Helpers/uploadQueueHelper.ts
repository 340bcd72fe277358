import type {PostedDrawingResponse} from '../../types/ApiSchema';
import type {
  QueuedUpload,
  RefusalReason,
  UploadRecord,
} from '../../types/Uploads';
import {addDays} from './dateHelper';
import {ApiError} from './errorHelper';

export const MAX_ATTEMPT_COUNT = 5;

const FIRST_RETRY_DELAY_MS = 2000;
// These client errors concern the connection or the session, not the drawing.
const RETRYABLE_CLIENT_STATUSES = [400, 401, 408, 429];

/** The queue's copy of an image is absent from app storage. */
export class MissingImageError extends Error {}

export function createQueuedUpload(record: UploadRecord): QueuedUpload {
  const status = record.refusalReason ? 'refused' : 'waiting';
  return {...record, status, failedAttemptCount: 0};
}

/** True for a theme post that will count for its date once it is sent. */
export function isPendingThemePost(upload: QueuedUpload): boolean {
  return upload.themeTicked && upload.status !== 'refused';
}

/** True when a post that uploads in the background gets the celebration screen instead of a toast. */
export function shouldCelebrate({
  earnedAchievements,
  completedChallenges,
}: PostedDrawingResponse): boolean {
  return earnedAchievements.length > 0 || completedChallenges.length > 0;
}

/** Returns null when repeating the request that failed with `error` may succeed. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  if (error instanceof MissingImageError) {
    return 'image_missing';
  }
  if (
    !(error instanceof ApiError) ||
    error.status >= 500 ||
    error.code === 'internal_error' ||
    RETRYABLE_CLIENT_STATUSES.includes(error.status)
  ) {
    return null;
  }
  return error.status === 413 ? 'image_too_large' : error.code;
}

export function getRetryDelayMs(failedAttemptCount: number): number {
  return FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1);
}

/** The server accepts `localDate` until its own UTC date is two days later. */
export function getExpiryTime(localDate: string): Date {
  return new Date(`${addDays(localDate, 2)}T00:00:00Z`);
}
