// The upload queue's storage format. Every later release must still read each
// version under test/fixtures.
import type {UploadRecord} from '../../types/Uploads';

const STORAGE_VERSION = 1;
const FILE_NAME_PATTERN = /^([\da-f-]+)_([\da-f-]+)\.(jpg|png)$/;
const STRING_FIELDS = ['title', 'caption', 'localDate', 'queuedAt'] as const;

export function getFileExtension({image}: UploadRecord): string {
  return image.mimeType === 'image/png' ? 'png' : 'jpg';
}

/** The name identifies the owner, so that an image outlives the loss of its record. */
export function getFileName(record: UploadRecord): string {
  return `${record.ownerId}_${record.clientUploadId}.${getFileExtension(record)}`;
}

export function serializeRecord(record: UploadRecord): string {
  const storedRecord: UploadRecord = {
    clientUploadId: record.clientUploadId,
    ownerId: record.ownerId,
    queuedAt: record.queuedAt,
    localDate: record.localDate,
    title: record.title,
    caption: record.caption,
    themeTicked: record.themeTicked,
    challengeIds: record.challengeIds,
    image: record.image,
    refusalReason: record.refusalReason,
  };
  return JSON.stringify({version: STORAGE_VERSION, record: storedRecord});
}

/** Returns null unless `text` is a complete record of `fileName` in a known version. */
export function parseRecord(
  text: string | null,
  fileName: string,
): UploadRecord | null {
  try {
    const {version, record}: {version: number; record: UploadRecord} =
      JSON.parse(text ?? '');
    const isValid =
      version === STORAGE_VERSION &&
      getFileName(record) === fileName &&
      STRING_FIELDS.every(field => typeof record[field] === 'string') &&
      Array.isArray(record.challengeIds);
    return isValid ? record : null;
  } catch {
    return null;
  }
}

/** Builds a record from a file name alone. Returns null for a file that is not the queue's. */
export function recoverRecord(
  fileName: string,
  currentTime: Date,
): UploadRecord | null {
  const [, ownerId, clientUploadId, extension] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!ownerId || !clientUploadId) {
    return null;
  }
  const mimeType = extension === 'png' ? 'image/png' : 'image/jpeg';
  return {
    clientUploadId,
    ownerId,
    queuedAt: currentTime.toISOString(),
    localDate: currentTime.toISOString().slice(0, 10),
    title: '',
    caption: '',
    themeTicked: true,
    challengeIds: [],
    image: {mimeType, width: 0, height: 0, byteCount: 0, cropRect: null},
    refusalReason: 'record_unreadable',
  };
}
