import {act, renderHook} from '@testing-library/react-native';
import {MAX_IMAGE_BYTES} from '../../../lib/Helpers/uploadImageHelper';
import {useImageSelection} from '../../../lib/Hooks/useImageSelection';
import {CROPPED_IMAGE, PICKED_IMAGE} from '../../support/fakeAdapters';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';

const PNG_IMAGE = {
  ...PICKED_IMAGE,
  uri: 'file:///tmp/picked.png',
  mimeType: 'image/png',
};

let images;
let selection;

beforeEach(async () => {
  const services = await createTestServices();
  images = services.adapters.images;
  selection = renderHook(() => useImageSelection('free'), {
    wrapper: createWrapper(services),
  }).result;
});

async function selectImage(
  pickResult = {status: 'picked', image: PICKED_IMAGE},
) {
  images.pickImage.mockResolvedValueOnce(pickResult);
  await act(() => selection.current.selectImage('camera'));
}

test("a photo is uploaded as the cropper's JPEG", async () => {
  await selectImage();
  expect(selection.current.image).toEqual({...CROPPED_IMAGE, cropRect: null});
});

test('a PNG is uploaded whole, with its cropRect', async () => {
  await selectImage({status: 'picked', image: PNG_IMAGE});
  expect(selection.current.image).toEqual({
    ...PNG_IMAGE,
    cropRect: {x: 0, y: 0, width: 3024, height: 4032},
  });
});

test("a PNG over the size limit is uploaded as the cropper's JPEG", async () => {
  await selectImage({
    status: 'picked',
    image: {...PNG_IMAGE, byteCount: MAX_IMAGE_BYTES + 1},
  });
  expect(selection.current.image).toEqual({...CROPPED_IMAGE, cropRect: null});
});

test('cropping again starts from the uncropped picture', async () => {
  await selectImage();
  await act(() => selection.current.recropImage());
  expect(images.cropImage).toHaveBeenNthCalledWith(2, PICKED_IMAGE, 'free');
});

test('cancelling the cropper keeps the current image', async () => {
  await selectImage();
  images.cropImage.mockResolvedValueOnce({status: 'cancelled'});
  await selectImage({status: 'picked', image: PNG_IMAGE});
  expect(selection.current.image.uri).toBe(CROPPED_IMAGE.uri);
});

test('a denial names its source', async () => {
  await selectImage({status: 'denied'});
  expect(selection.current.deniedSource).toBe('camera');
});

test('an unavailable camera is reported', async () => {
  await selectImage({status: 'unavailable'});
  expect(selection.current.errorMessage).toMatch("camera isn't available");
});

test('a cropper failure is reported and ends the selection', async () => {
  images.cropImage.mockRejectedValueOnce(new Error('Decoding failed'));
  await selectImage();
  expect(selection.current).toMatchObject({
    errorMessage: expect.stringContaining("couldn't read"),
    isSelecting: false,
  });
});
