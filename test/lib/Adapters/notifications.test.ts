import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {createNativeNotifications} from '../../../lib/Adapters/notifications';
import {createFakeStorage} from '../../support/fakeAdapters';
import {setPlatform} from '../../support/platform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'a',
  title: 'Title',
  body: 'Body',
  url: 'sketchtally://post',
};
const FUTURE_TIME = new Date('2999-01-01T18:00:00Z');

function createAdapter(
  status: keyof typeof AuthorizationStatus = 'AUTHORIZED',
) {
  const settings = {
    authorizationStatus: AuthorizationStatus[status],
  } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
  return createNativeNotifications(createFakeStorage());
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
  ['ios', 18, 'DENIED', 'denied'],
  ['ios', 18, 'AUTHORIZED', 'granted'],
  ['ios', 18, 'PROVISIONAL', 'granted'],
  ['android', 33, 'DENIED', 'undetermined'],
  ['android', 32, 'DENIED', 'denied'],
  ['android', 32, 'AUTHORIZED', 'granted'],
] as const)(
  'on %s %d, %s before any request is %s',
  async (os, version, status, expected) => {
    setPlatform(os, version);
    expect(await createAdapter(status).getPermission()).toBe(expected);
  },
);

test('on Android a refused request stays denied', async () => {
  setPlatform('android', 33);
  const notifications = createAdapter('DENIED');
  expect(await notifications.requestPermission()).toBe('denied');
  expect(await notifications.getPermission()).toBe('denied');
});

test('a blocked channel is denied', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);
  expect(await createAdapter().getPermission()).toBe('denied');
});

test('a notification is displayed in a created channel, with its URL', async () => {
  await createAdapter().displayNotification(NOTIFICATION);
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({id: 'default'}),
  );
  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
  ).toMatchObject({
    title: 'Title',
    data: {url: 'sketchtally://post'},
    android: {channelId: 'default', pressAction: {id: 'default'}},
  });
});

test('a scheduled notification uses an inexact alarm', async () => {
  await createAdapter().scheduleNotification(NOTIFICATION, FUTURE_TIME);
  expect(
    jest.mocked(notifee.createTriggerNotification).mock.lastCall,
  ).toMatchObject([
    {id: 'a'},
    {
      timestamp: FUTURE_TIME.getTime(),
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  ]);
});

test('a past trigger time schedules nothing', async () => {
  await createAdapter().scheduleNotification(NOTIFICATION, new Date(0));
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a scheduling failure rejects', async () => {
  jest
    .mocked(notifee.createTriggerNotification)
    .mockRejectedValueOnce(new Error('limit'));
  await expect(
    createAdapter().scheduleNotification(NOTIFICATION, FUTURE_TIME),
  ).rejects.toThrow('limit');
});

test('only the given ids are cancelled', async () => {
  await createAdapter().cancelNotifications(['a', 'b']);
  expect(jest.mocked(notifee.cancelNotification).mock.calls).toEqual([
    ['a'],
    ['b'],
  ]);
});
