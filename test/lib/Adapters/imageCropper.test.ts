import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import ImageCropPicker from 'react-native-image-crop-picker';
import {cropImage} from '../../../lib/Adapters/imageCropper';
import {PICKED_IMAGE} from '../../support/fakeAdapters';
import {setPlatform} from '../../support/platform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../support/fileSystemMock'),
);
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));

const openCropper = ImageCropPicker.openCropper as jest.Mock;
const WIDE_CROP = {x: 12, y: 900, width: 3000, height: 1500};

type Size = {width: number; height: number};

function scaleToFit(
  {width, height}: Size,
  bounds: Size,
  maximumScale = Infinity,
) {
  const scale = Math.min(
    bounds.width / width,
    bounds.height / height,
    maximumScale,
  );
  return {width: width * scale, height: height * scale};
}

/** Sizes the output as the library's native code does on each platform. */
function simulateCrop(os: 'ios' | 'android', cropRect = WIDE_CROP) {
  setPlatform(os);
  openCropper.mockImplementation(async options => {
    const resized =
      os === 'ios'
        ? scaleToFit(cropRect, {width: 200, height: 200, ...options})
        : {...cropRect, ...options};
    const bounds = {
      width: options.compressImageMaxWidth,
      height: options.compressImageMaxHeight,
    };
    const path =
      os === 'ios' ? '/cache/1.jpg' : 'file:///external/Pictures/1.jpg';
    return {...scaleToFit(resized, bounds, 1), path, size: 500, cropRect};
  });
}

beforeEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'] as const)('on %s', os => {
  beforeEach(() => simulateCrop(os));

  test('a 3000x1500 crop of a 3024x4032 photo is a 2048x1024 JPEG', async () => {
    expect(await cropImage(PICKED_IMAGE, 'free')).toEqual({
      status: 'cropped',
      image: {
        uri: 'file:///cache/1.jpg',
        mimeType: 'image/jpeg',
        width: 2048,
        height: 1024,
        byteCount: 500,
      },
      cropRect: WIDE_CROP,
    });
  });

  test('a square crop has a locked ratio', async () => {
    await cropImage(PICKED_IMAGE, 'square');
    const [options] = openCropper.mock.lastCall;
    expect(options).toMatchObject({width: 2048, height: 2048});
    expect(options.freeStyleCropEnabled).toBeUndefined();
  });

  test('cropRect is whole pixels inside the image', async () => {
    simulateCrop(os, {x: -1, y: 32.4, width: 3025, height: 4000.6});
    expect(await cropImage(PICKED_IMAGE, 'free')).toMatchObject({
      cropRect: {x: 0, y: 32, width: 3024, height: 4000},
    });
  });

  test.each([
    ['image/png', true],
    ['image/jpeg', false],
  ])('for %s, rotation controls hidden is %s', async (mimeType, isHidden) => {
    await cropImage({...PICKED_IMAGE, mimeType}, 'free');
    const option =
      os === 'ios' ? 'cropperRotateButtonsHidden' : 'hideBottomControls';
    expect(openCropper.mock.lastCall[0][option]).toBe(isHidden);
  });

  test.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ])('%s is %s', async (code, status) => {
    openCropper.mockRejectedValue({code});
    expect(await cropImage(PICKED_IMAGE, 'free')).toEqual({status});
  });

  test('another error rejects', async () => {
    const error = {code: 'E_NO_IMAGE_DATA_FOUND'};
    openCropper.mockRejectedValue(error);
    await expect(cropImage(PICKED_IMAGE, 'free')).rejects.toBe(error);
  });
});

test('on Android nothing stays in the Pictures directory', async () => {
  simulateCrop('android');
  await cropImage(PICKED_IMAGE, 'free');
  expect(moveFile).toHaveBeenCalledWith(
    'file:///external/Pictures/1.jpg',
    '/cache/1.jpg',
  );
  expect(unlink).toHaveBeenCalledWith('/external/Pictures');
});
