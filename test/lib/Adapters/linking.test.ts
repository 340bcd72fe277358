import {Linking} from 'react-native';
import {nativeLinking} from '../../../lib/Adapters/linking';

const linking = jest.mocked(Linking);

test('opens a URL', async () => {
  await nativeLinking.openUrl('https://api.test/privacy');
  expect(linking.openURL).toHaveBeenCalledWith('https://api.test/privacy');
});

test('rejects when no app can open the URL', async () => {
  linking.openURL.mockRejectedValueOnce(new Error('No browser'));
  await expect(nativeLinking.openUrl('https://api.test')).rejects.toThrow(
    'No browser',
  );
});

test('opens the system settings', async () => {
  await nativeLinking.openSettings();
  expect(linking.openSettings).toHaveBeenCalled();
});

test.each(['sketchtally://u/ink', null])(
  'returns the initial URL %s',
  async url => {
    linking.getInitialURL.mockResolvedValueOnce(url);
    expect(await nativeLinking.getInitialUrl()).toBe(url);
  },
);

test('an incoming URL reaches the listener', () => {
  const listener = jest.fn();
  nativeLinking.subscribeToUrls(listener);
  linking.addEventListener.mock.lastCall?.[1]({url: 'sketchtally://post'});
  expect(listener).toHaveBeenCalledWith('sketchtally://post');
});
