import type {PostedDrawingResponse} from '../../types/ApiSchema';
import type {QueuedUpload, RefusalReason} from '../../types/Uploads';
import {formatDate} from './dateHelper';
import {ERROR_MESSAGES} from './errorMessageHelper';
import {formatQuantity} from './textHelper';

export const UPLOAD_STOPPED_MESSAGE =
  "A drawing hasn't posted yet. It's saved on Today.";

interface UploadText {
  title: string;
  message: string;
}

function describeRefusal(reason: RefusalReason, localDate: string): UploadText {
  switch (reason) {
    case 'already_posted_today':
      return {
        title: ERROR_MESSAGES[reason],
        message: 'Keep this one for another day, or add it to a challenge.',
      };
    case 'image_too_large':
      return {
        title: ERROR_MESSAGES[reason],
        message: 'Choose a smaller copy of the picture.',
      };
    case 'local_date_expired':
      return {
        title: `${formatDate(localDate, 'dayMonth')} has closed`,
        message: 'Your drawing is safe. You can post it for today.',
      };
    case 'image_missing':
      return {
        title: 'Picture not found',
        message: 'Your words are saved. Pick the picture again to post it.',
      };
    case 'record_unreadable':
      return {
        title: 'Drawing recovered',
        message: 'The picture is safe. Add its details again to post it.',
      };
    default:
      return {
        title: 'Not posted yet',
        // A newer server can send a code that this release does not list.
        message: ERROR_MESSAGES[reason] ?? ERROR_MESSAGES.internal_error,
      };
  }
}

function getStatusTitle({status}: QueuedUpload, isOffline: boolean): string {
  if (status === 'failed') {
    return 'Upload failed – retry';
  }
  if (isOffline) {
    return 'Waiting for connection';
  }
  return status === 'retrying' ? 'Trying again shortly' : 'Uploading';
}

export function describeUpload(
  upload: QueuedUpload,
  isOffline: boolean,
): UploadText {
  return upload.refusalReason
    ? describeRefusal(upload.refusalReason, upload.localDate)
    : {
        title: getStatusTitle(upload, isOffline),
        message: `Saved for ${formatDate(upload.localDate, 'weekdayDayMonth')}`,
      };
}

/** Returns the toast for a drawing that uploaded in the background. */
export function describePostedDrawing({
  localDate,
  skippedChallengeIds,
}: PostedDrawingResponse): string {
  const message = `Posted for ${formatDate(localDate, 'weekdayDayMonth')}.`;
  return skippedChallengeIds.length > 0
    ? `${message} ${formatQuantity(skippedChallengeIds.length, 'challenge')} had stopped taking drawings.`
    : message;
}
