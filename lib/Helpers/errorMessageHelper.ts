import type {ErrorCode} from '../../types/ApiSchema';
import {ApiError, NetworkError} from './errorHelper';
import {formatQuantity} from './textHelper';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  account_suspended:
    'Your account is suspended. You can still browse, download your data or delete your account.',
  admin_required: 'Only admins can do that.',
  already_posted_today: 'Already posted today',
  challenge_end_before_start: 'The end date is before the start date.',
  challenge_status_not_allowed: "This challenge can't be changed that way.",
  challenge_target_exceeds_range:
    'The target is more days than the challenge lasts.',
  code_not_valid: 'Code not valid',
  draw_already_run: "That month's draw has already been run.",
  forbidden: "You can't do that with this account.",
  handle_already_set: 'You already have a handle.',
  handle_mismatch: "That isn't your handle.",
  handle_required: 'Choose a handle first.',
  handle_taken: 'That handle is taken. Try another.',
  image_not_readable: "We couldn't read that picture. Try a JPEG, PNG or HEIC.",
  image_too_large: 'Image too large',
  internal_error: GENERIC_MESSAGE,
  invalid_crop: "That crop doesn't fit the picture. Crop it again.",
  invalid_cursor: 'This list has changed. Pull down to refresh it.',
  local_date_expired: 'That day has closed. You can post this for today.',
  local_date_in_future:
    "That day hasn't started yet. Check your phone's date and time.",
  mail_unavailable: "We couldn't send the email just now.",
  member_blocked: "You and this member can't interact.",
  method_not_allowed: GENERIC_MESSAGE,
  month_not_closed:
    'That month is still open. It closes on the 2nd of the next.',
  no_eligible_members: 'Nobody drew every weekday that month.',
  not_found: "That isn't here any more.",
  nothing_to_count_for: 'Choose something for this drawing to count for.',
  rate_limited: 'Too many tries. Please wait a little.',
  report_already_resolved: 'That report has already been dealt with.',
  request_too_large: 'That is too large to send.',
  self_target_not_allowed: "You can't do that to yourself.",
  service_unavailable:
    'Sketchtally is unavailable just now. Please try again soon.',
  theme_month_taken: 'That month already has a theme.',
  time_zone_change_breaks_streak:
    "Today has already ended there. Post today's drawing first, then switch.",
  unauthorized: 'Please sign in again.',
  validation_failed: "Something you entered isn't valid. Please check it.",
  winner_count_out_of_range:
    'Choose between one winner and the number of eligible members.',
};

function formatWaitTime(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? formatQuantity(minutes, 'minute')
    : formatQuantity(Math.ceil(minutes / 60), 'hour');
}

/** Returns the text that a user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return "We couldn't reach Sketchtally. Check your connection.";
  }
  if (!(error instanceof ApiError)) {
    return GENERIC_MESSAGE;
  }
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    return `Too many tries. Please wait ${formatWaitTime(error.retryAfterSeconds)}.`;
  }
  // A newer server can send a code that this release does not list.
  return ERROR_MESSAGES[error.code] ?? GENERIC_MESSAGE;
}
