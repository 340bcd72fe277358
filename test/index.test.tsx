import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {installFakeServer} from './support/fakeServer';
import {installFakeWebSocket} from './support/fakeWebSocket';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileSystemMock'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-encrypted-storage', () => ({
  clear: jest.fn(),
  getItem: jest.fn(),
}));
// Start-up imports these libraries and must not call them.
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));

test('the phone entry starts a new installation as a visitor on the native adapters', async () => {
  jest.useFakeTimers();
  installFakeServer();
  installFakeWebSocket();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'Sketchtally',
  );
  const Root = getRoot();

  render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', {name: 'Join'})).toBeVisible();
});
