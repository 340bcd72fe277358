import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {
  ImageSource,
  LocalImage,
  PickImageResult,
} from '../../types/Adapters';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // Converts HEIC to JPEG and leaves a PNG a PNG.
  assetRepresentationMode: 'compatible',
  // Twice the stored size, so that a crop of half the photo is still sharp.
  maxWidth: 4096,
  maxHeight: 4096,
};

function parseAsset({
  uri,
  type,
  width = 0,
  height = 0,
  fileSize,
}: Asset): LocalImage {
  // For an undecodable file, iOS reports a size of 0 and Android of -1.
  if (!uri || !fileSize || width <= 0 || height <= 0) {
    throw new Error(
      `The picked image is unreadable: type=${type}, width=${width}, height=${height}.`,
    );
  }
  const mimeType = type === 'image/png' ? type : 'image/jpeg';
  return {uri, mimeType, width, height, byteCount: fileSize};
}

export async function pickImage(source: ImageSource): Promise<PickImageResult> {
  // The picker never reports a camera denial on iOS. Android needs no permission.
  if (source === 'camera' && Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return {
        status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
      };
    }
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, errorMessage, assets} =
    await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return {status: 'cancelled'};
  }
  switch (errorCode) {
    case undefined:
      return {status: 'picked', image: parseAsset(assets?.[0] ?? {})};
    case 'permission':
      return {status: 'denied'};
    case 'camera_unavailable':
      return {status: 'unavailable'};
    default:
      throw new Error(
        `The image picker failed: source=${source}, errorMessage=${errorMessage}.`,
      );
  }
}
