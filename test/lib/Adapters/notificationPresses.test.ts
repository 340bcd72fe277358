import notifee, {EventType} from '@notifee/react-native';
import {listenForPresses} from '../../../lib/Adapters/notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const url = 'sketchtally://post';
const detail = {notification: {data: {url}}, pressAction: {id: 'default'}};
const notifeeMock = jest.mocked(notifee);

function emitEvent(
  type: EventType,
  source: 'onForegroundEvent' | 'onBackgroundEvent' = 'onForegroundEvent',
) {
  notifeeMock[source].mock.lastCall?.[0]({type, detail});
}

beforeEach(() => notifeeMock.getInitialNotification.mockResolvedValue(null));

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a press from %s reaches the listener',
  source => {
    const listener = jest.fn();
    listenForPresses().subscribeToPresses(listener);
    emitEvent(EventType.PRESS, source);
    expect(listener.mock.calls).toEqual([[url]]);
  },
);

test('a dismissal is not a press', () => {
  const listener = jest.fn();
  listenForPresses().subscribeToPresses(listener);
  emitEvent(EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('the notification that launched the app gives the initial URL', async () => {
  notifeeMock.getInitialNotification.mockResolvedValue(detail);
  expect(await listenForPresses().getInitialUrl()).toBe(url);
});

test('a press before any subscription gives the initial URL once', async () => {
  const presses = listenForPresses();
  emitEvent(EventType.PRESS);
  expect(await presses.getInitialUrl()).toBe(url);
  expect(await presses.getInitialUrl()).toBeNull();
});
