import {
  CachesDirectoryPath,
  ExternalDirectoryPath,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import type {
  CropImageResult,
  CropRect,
  CropShape,
  LocalImage,
} from '../../types/Adapters';
import {deletePath} from './files';

const MAXIMUM_EDGE = 2048;
const JPEG_QUALITY = 0.9;
/** iOS cannot present the cropper while the picker is still sliding away. */
const PICKER_DISMISSAL_MS = 500;

function getSizeOptions({width, height}: LocalImage, shape: CropShape) {
  if (shape === 'square') {
    const edge = Math.min(width, height, MAXIMUM_EDGE);
    return {width: edge, height: edge};
  }
  // iOS takes `width` and `height` as the initial ratio and the output bounds,
  // 200x200 by default. Android would stretch every crop to that size.
  return {
    freeStyleCropEnabled: true,
    ...(Platform.OS === 'ios' && {width, height}),
  };
}

/** The croppers' rounding can put an edge a pixel outside the image. */
function clampCropRect(rect: CropRect, image: LocalImage): CropRect {
  const x = Math.max(0, Math.round(rect.x));
  const y = Math.max(0, Math.round(rect.y));
  const width = Math.min(Math.round(rect.width), image.width - x);
  const height = Math.min(Math.round(rect.height), image.height - y);
  return {x, y, width, height};
}

/** Android's cropper writes to a directory that the system never purges. */
async function moveOutputToCache(uri: string): Promise<string> {
  const cachePath = CachesDirectoryPath + uri.slice(uri.lastIndexOf('/'));
  await moveFile(uri, cachePath);
  await deletePath(`${ExternalDirectoryPath}/Pictures`);
  return cachePath;
}

async function openCropper(
  image: LocalImage,
  shape: CropShape,
): Promise<CropImageResult> {
  // A PNG is uploaded whole with `cropRect`, which cannot express a rotation.
  const isRotationDisabled = image.mimeType === 'image/png';
  const output = await ImageCropPicker.openCropper({
    ...getSizeOptions(image, shape),
    path: image.uri,
    mediaType: 'photo',
    compressImageMaxWidth: MAXIMUM_EDGE,
    compressImageMaxHeight: MAXIMUM_EDGE,
    compressImageQuality: JPEG_QUALITY,
    cropperToolbarTitle: 'Crop',
    cropperChooseText: 'Use photo',
    cropperRotateButtonsHidden: isRotationDisabled,
    hideBottomControls: isRotationDisabled,
  });
  const path =
    Platform.OS === 'android'
      ? await moveOutputToCache(output.path)
      : output.path;
  return {
    status: 'cropped',
    image: {
      uri: `file://${path}`,
      mimeType: 'image/jpeg',
      width: Math.round(output.width),
      height: Math.round(output.height),
      byteCount: output.size,
    },
    cropRect: clampCropRect(output.cropRect ?? {...image, x: 0, y: 0}, image),
  };
}

export async function cropImage(
  image: LocalImage,
  shape: CropShape,
): Promise<CropImageResult> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve =>
      setTimeout(resolve, PICKER_DISMISSAL_MS),
    );
  }
  return openCropper(image, shape).catch((error: {code?: string}) => {
    switch (error.code) {
      case 'E_PICKER_CANCELLED':
        return {status: 'cancelled'};
      case 'E_NO_LIBRARY_PERMISSION':
        return {status: 'denied'};
      default:
        throw error;
    }
  });
}
