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

/** Returns the API client's options for a route whose body is one image. */
export async function buildImageRequest(
  files: FileAdapter,
  image: UploadImage,
): Promise<{body: {image: string}; bodySerializer(): FormData}> {
  const form = await buildImageForm(files, image);
  // The generated type of a file field is `string`, so `bodySerializer` supplies the file.
  return {body: {image: image.uri}, bodySerializer: () => form};
}
