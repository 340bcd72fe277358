import type {CropRect, LocalImage} from '../../types/Adapters';
import type {UploadImage} from '../../types/Uploads';

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;

/**
 * Chooses the file to upload. Android's cropper turns transparency black, so a
 * PNG within the size limit is sent whole, for the server to crop.
 */
export function chooseUploadImage(
  original: LocalImage,
  crop: {image: LocalImage; cropRect: CropRect},
): UploadImage {
  return original.mimeType === 'image/png' &&
    original.byteCount <= MAX_IMAGE_BYTES
    ? {...original, cropRect: crop.cropRect}
    : {...crop.image, cropRect: null};
}
