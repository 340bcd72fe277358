import type {FileAdapter} from '../../types/Adapters';
import type {UploadImage} from '../../types/Uploads';

/** Builds the multipart body of a route that takes an image. */
export async function buildImageForm(
  files: FileAdapter,
  {uri, mimeType, cropRect}: UploadImage,
): Promise<FormData> {
  const form = new FormData();
  form.append('image', await files.createFormPart(uri, mimeType));
  if (cropRect) {
    form.append('cropRect', JSON.stringify(cropRect));
  }
  return form;
}
