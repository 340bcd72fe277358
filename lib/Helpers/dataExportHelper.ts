import {ApiError} from './errorHelper';
import {getErrorMessage} from './errorMessageHelper';

const BYTES_PER_MEGABYTE = 1e6;

/** "1.2 of 48.0 MB". The total is null until the server has measured the archive. */
export function formatExportProgress(
  receivedByteCount: number,
  totalByteCount: number | null,
): string {
  if (totalByteCount === null) {
    return receivedByteCount === 0
      ? 'Gathering your drawings…'
      : `${formatMegabytes(receivedByteCount)} MB`;
  }
  return `${formatMegabytes(receivedByteCount)} of ${formatMegabytes(totalByteCount)} MB`;
}

function formatMegabytes(byteCount: number): string {
  return (byteCount / BYTES_PER_MEGABYTE).toFixed(1);
}

/** The file adapter reports a lost connection and a full disk alike. */
export function getExportErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? getErrorMessage(error)
    : "The download didn't finish. Check your connection and free space.";
}
