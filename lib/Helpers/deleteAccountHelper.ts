import {ERROR_MESSAGES} from './errorMessageHelper';

/** Compares as the server does, ignoring letter case and a leading "@". */
export function getHandleConfirmationError(
  trimmedText: string,
  handle: string,
): string | undefined {
  return trimmedText.replace(/^@/, '').toLowerCase() === handle.toLowerCase()
    ? undefined
    : ERROR_MESSAGES.handle_mismatch;
}
