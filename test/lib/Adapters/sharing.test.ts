import {copyFile} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import {nativeSharing} from '../../../lib/Adapters/sharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../support/fileSystemMock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const openShareSheet = Share.open as jest.Mock;

beforeEach(() => jest.resetAllMocks());

test('copies text', () => {
  nativeSharing.copyText('text');
  expect(Clipboard.setString).toHaveBeenCalledWith('text');
});

test('a stored file is shared as a named copy in the cache', async () => {
  await nativeSharing.shareFile('file:///documents/1', 'a.jpg', 'image/jpeg');
  const [{url}] = openShareSheet.mock.lastCall;
  expect(url).toBe('file:///cache/share/a.jpg');
  expect(copyFile).toHaveBeenCalledWith('file:///documents/1', url);
});

test('a download is shared without a copy', async () => {
  await nativeSharing.shareFile(
    'file:///cache/share/a.zip',
    'a.zip',
    'application/zip',
  );
  expect(copyFile).not.toHaveBeenCalled();
});

describe.each([
  {
    method: 'shareUrl',
    shareItem: () =>
      nativeSharing.shareUrl('https://api.test/u/ink', 'Gallery'),
    expectedOptions: {url: 'https://api.test/u/ink', title: 'Gallery'},
  },
  {
    method: 'shareFile',
    shareItem: () =>
      nativeSharing.shareFile(
        'file:///cache/share/a.zip',
        'a.zip',
        'application/zip',
      ),
    expectedOptions: {
      url: 'file:///cache/share/a.zip',
      type: 'application/zip',
    },
  },
])('$method', ({shareItem, expectedOptions}) => {
  test('opens the share sheet', async () => {
    await shareItem();
    expect(openShareSheet).toHaveBeenCalledWith(
      expect.objectContaining(expectedOptions),
    );
  });

  test('resolves on cancellation', async () => {
    openShareSheet.mockImplementation(async ({failOnCancel = true}) =>
      failOnCancel
        ? Promise.reject(new Error('User did not share'))
        : {dismissedAction: true},
    );
    await expect(shareItem()).resolves.toBeUndefined();
  });

  test('rejects on failure', async () => {
    openShareSheet.mockRejectedValue(new Error('No activity'));
    await expect(shareItem()).rejects.toThrow('No activity');
  });
});
