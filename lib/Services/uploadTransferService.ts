import type {PostedDrawingResponse} from '../../types/ApiSchema';
import type {UploadRecord} from '../../types/Uploads';
import {
  buildDrawingForm,
  readPostedDrawing,
  sendUploadRequest,
  type TransferControls,
} from '../Apis/uploadRequest';
import {MissingImageError} from '../Helpers/uploadQueueHelper';
import type {CoreServices} from './coreServices';
import {selectMember} from './sessionService';
import {findStoredImage} from './uploadStorageService';

/** Makes one attempt to post a stored upload, only ever as its owner. */
export async function transferUpload(
  {adapters, apiUrl, session}: CoreServices,
  record: UploadRecord,
  controls: TransferControls,
): Promise<PostedDrawingResponse> {
  const {clientUploadId, ownerId} = record;
  const image = await findStoredImage(adapters, record);
  if (!image) {
    throw new MissingImageError(`No file for clientUploadId=${clientUploadId}`);
  }
  const form = await buildDrawingForm(adapters.files, record, image);
  if (selectMember(session.store.getState())?.id !== ownerId) {
    throw new Error(
      `The session of ownerId=${ownerId} ended before the upload`,
    );
  }
  return readPostedDrawing(
    await session.sendAuthorized(headers =>
      sendUploadRequest(`${apiUrl}/drawings`, form, headers, controls),
    ),
  );
}
