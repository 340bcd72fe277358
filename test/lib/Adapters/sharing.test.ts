import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import {nativeSharing} from '../../../lib/Adapters/sharing';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const openShareSheet = Share.open as jest.Mock;

beforeEach(() => openShareSheet.mockReset());

test('copies text', () => {
  nativeSharing.copyText('text');
  expect(Clipboard.setString).toHaveBeenCalledWith('text');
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
        'file:///cache/a.zip',
        'a.zip',
        'application/zip',
      ),
    expectedOptions: {url: 'file:///cache/a.zip', type: 'application/zip'},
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
