import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {pickImage} from '../../../lib/Adapters/imagePicker';
import {PICKED_IMAGE} from '../../support/fakeAdapters';
import {setPlatform} from '../../support/platform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  ...PICKED_IMAGE,
  type: 'image/jpg',
  fileSize: PICKED_IMAGE.byteCount,
};

function setPickerResponse(response: ImagePickerResponse) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  setPickerResponse({assets: [ASSET]});
});

test.each(['library', 'camera'] as const)(
  'returns a JPEG from the %s',
  async source => {
    expect(await pickImage(source)).toEqual({
      status: 'picked',
      image: PICKED_IMAGE,
    });
  },
);

test('a PNG stays a PNG', async () => {
  setPickerResponse({assets: [{...ASSET, type: 'image/png'}]});
  expect(await pickImage('library')).toMatchObject({
    image: {mimeType: 'image/png'},
  });
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
] as const)('the response %j is %s', async (response, status) => {
  setPickerResponse(response);
  expect(await pickImage('camera')).toEqual({status});
});

test('another error rejects with its message', async () => {
  setPickerResponse({errorCode: 'others', errorMessage: 'No activity'});
  await expect(pickImage('library')).rejects.toThrow('No activity');
});

test.each([0, -1])('an undecodable file with width=%d rejects', async width => {
  setPickerResponse({assets: [{...ASSET, width}]});
  await expect(pickImage('library')).rejects.toThrow('unreadable');
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'on iOS a camera permission of %s keeps the camera closed',
  async (permission, status) => {
    jest.mocked(request).mockResolvedValueOnce(permission);
    expect(await pickImage('camera')).toEqual({status});
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test.each([
  ['ios', 'library'],
  ['android', 'library'],
  ['android', 'camera'],
] as const)('on %s the %s needs no permission', async (os, source) => {
  setPlatform(os);
  await pickImage(source);
  expect(request).not.toHaveBeenCalled();
});
