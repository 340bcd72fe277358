// Each upload is one image file and one record. The order of the writes makes
// every state that a killed app can leave behind recoverable.
import {v4 as generateUuid} from 'uuid';
import type {Adapters} from '../../types/Adapters';
import type {UploadDraft, UploadImage, UploadRecord} from '../../types/Uploads';
import {
  getFileName,
  parseRecord,
  recoverRecord,
  serializeRecord,
} from '../Helpers/uploadRecordHelper';

const KEY_PREFIX = 'upload/';
/** Replaces a record while its image is deleted, so that the image is not recovered. */
const TOMBSTONE = 'deleted';

/** Copies the draft's image into app storage, then writes its record. */
export async function storeDraft(
  adapters: Adapters,
  {image: {uri, ...image}, ...fields}: UploadDraft,
): Promise<UploadRecord> {
  const record: UploadRecord = {
    ...fields,
    clientUploadId: generateUuid(),
    queuedAt: adapters.clock.getCurrentTime().toISOString(),
    image,
    refusalReason: null,
  };
  try {
    await adapters.files.storeFile(uri, getFileName(record));
    await saveRecord(adapters, record);
  } catch (error) {
    // The form still holds the draft.
    await adapters.files.deleteFile(getFileName(record));
    throw error;
  }
  return record;
}

export function saveRecord(
  {storage}: Adapters,
  record: UploadRecord,
): Promise<void> {
  return storage.setItem(
    KEY_PREFIX + getFileName(record),
    serializeRecord(record),
  );
}

export async function deleteStoredUpload(
  adapters: Adapters,
  record: UploadRecord,
): Promise<void> {
  await adapters.storage.setItem(KEY_PREFIX + getFileName(record), TOMBSTONE);
  await completeDeletion(adapters, getFileName(record));
}

/** Returns every member's uploads, oldest first. A damaged one never affects another. */
export async function loadRecords(adapters: Adapters): Promise<UploadRecord[]> {
  const storedFileNames = await adapters.files.listFileNames();
  const recordedFileNames = (await adapters.storage.getAllKeys())
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
  const records = await Promise.all(
    [...new Set([...storedFileNames, ...recordedFileNames])].map(fileName =>
      loadRecord(adapters, fileName, storedFileNames.includes(fileName)),
    ),
  );
  return records
    .filter(record => record !== null)
    .sort((first, second) => first.queuedAt.localeCompare(second.queuedAt));
}

/** Returns the stored copy of a record's image, or null if the file is absent. */
export async function findStoredImage(
  {files}: Adapters,
  record: UploadRecord,
): Promise<UploadImage | null> {
  const fileName = getFileName(record);
  return (await files.listFileNames()).includes(fileName)
    ? {...record.image, uri: await files.getFileUri(fileName)}
    : null;
}

async function loadRecord(
  adapters: Adapters,
  fileName: string,
  hasImage: boolean,
): Promise<UploadRecord | null> {
  const text = await adapters.storage
    .getItem(KEY_PREFIX + fileName)
    .catch(() => null);
  if (text === TOMBSTONE) {
    await completeDeletion(adapters, fileName);
    return null;
  }
  const record = parseRecord(text, fileName);
  return !record && hasImage
    ? recoverRecord(fileName, adapters.clock.getCurrentTime())
    : record;
}

async function completeDeletion(
  {files, storage}: Adapters,
  fileName: string,
): Promise<void> {
  try {
    await files.deleteFile(fileName);
    await storage.removeItem(KEY_PREFIX + fileName);
  } catch {
    // The tombstone remains, so the next launch repeats the deletion.
  }
}
