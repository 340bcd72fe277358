import type {CropRect, LocalImage} from './Adapters';
import type {ErrorCode, PostedDrawingResponse} from './ApiSchema';

/** A file to upload. The server applies `cropRect` to it. */
export interface UploadImage extends LocalImage {
  cropRect: CropRect | null;
}

export interface DrawingFormValues {
  title: string;
  caption: string;
  themeTicked: boolean;
  challengeIds: string[];
}

export interface UploadDraft extends DrawingFormValues {
  ownerId: string;
  localDate: string;
  image: UploadImage;
}

/** The server's error code, or a fault in the copy on the device. */
export type RefusalReason = ErrorCode | 'image_missing' | 'record_unreadable';

/** What the queue persists. A change to it needs a new storage version. */
export interface UploadRecord extends Omit<UploadDraft, 'image'> {
  clientUploadId: string;
  queuedAt: string;
  image: Omit<UploadImage, 'uri'>;
  refusalReason: RefusalReason | null;
}

/**
 * `retrying` waits out a backoff delay, `failed` has used all its attempts, and
 * `refused` is never sent again.
 */
type UploadStatus = 'waiting' | 'uploading' | 'retrying' | 'failed' | 'refused';

export interface QueuedUpload extends UploadRecord {
  status: UploadStatus;
  failedAttemptCount: number;
}

export interface PostedUpload {
  result: PostedDrawingResponse;
  /** The challenges that were ticked. */
  challengeIds: string[];
}

export type UploadOutcome =
  | ({status: 'posted'} & PostedUpload)
  | {status: Exclude<UploadStatus, 'uploading'>};
