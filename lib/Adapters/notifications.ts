import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  LocalNotification,
  NotificationAdapter,
  NotificationPermission,
  StorageAdapter,
} from '../../types/Adapters';
import {listenForPresses} from './notificationPresses';

const CHANNEL = {
  id: 'default',
  name: 'Reminders and updates',
  sound: 'default',
};
const PERMISSION_REQUESTED_KEY = 'hasRequestedNotificationPermission';
const FIRST_ANDROID_VERSION_WITH_PROMPT = 33;

async function prepareNotification({
  url,
  ...content
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel(CHANNEL);
  return {
    ...content,
    data: {url},
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

export function createNativeNotifications(
  deviceStorage: StorageAdapter,
): NotificationAdapter {
  // Android reports DENIED before its first prompt too.
  async function isAndroidPromptPending(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_VERSION_WITH_PROMPT &&
      (await deviceStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
    );
  }

  async function getPermission(): Promise<NotificationPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL.id))
          ? 'denied'
          : 'granted';
    }
  }

  return {
    ...listenForPresses(),
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await deviceStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    async displayNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async scheduleNotification(notification, triggerTime) {
      const content = await prepareNotification(notification);
      const timestamp = triggerTime.getTime();
      // Notifee throws for a timestamp in the past.
      if (timestamp > Date.now()) {
        await notifee.createTriggerNotification(content, {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // Fires in Doze mode without the exact-alarm permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        });
      }
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancelNotifications(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },
  };
}
