import type {ClockAdapter, NotificationAdapter} from '../../types/Adapters';
import {
  deviceState,
  setPermission,
  type TimedNotification,
} from './deviceState';
import {createEmitter} from './emitter';
import type {PersistedValue} from './persistedValue';

type NotificationList = PersistedValue<TimedNotification[]>;

export interface BrowserNotifications extends NotificationAdapter {
  pressNotification(id: string): void;
}

const {scheduledNotifications: scheduled, displayedNotifications: displayed} =
  deviceState;

function getPermission() {
  return deviceState.permissions.get().notifications;
}

function removeNotifications(list: NotificationList, ids: string[]): void {
  list.set(list.get().filter(({id}) => !ids.includes(id)));
}

function upsertNotification(
  list: NotificationList,
  notification: TimedNotification,
): void {
  removeNotifications(list, [notification.id]);
  list.set([...list.get(), notification]);
}

function displayIfPermitted(notification: TimedNotification): void {
  if (getPermission() === 'granted') {
    upsertNotification(displayed, notification);
  }
}

export function createBrowserNotifications(
  clock: ClockAdapter,
): BrowserNotifications {
  const presses = createEmitter<string>();

  function displayDueNotifications(): void {
    const currentTime = clock.getCurrentTime().toISOString();
    for (const notification of scheduled.get()) {
      if (notification.triggerTime <= currentTime) {
        removeNotifications(scheduled, [notification.id]);
        displayIfPermitted(notification);
      }
    }
  }

  displayDueNotifications();
  clock.subscribe(displayDueNotifications);

  return {
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') {
        setPermission('notifications', 'granted');
      }
      return getPermission();
    },
    async displayNotification(notification) {
      const triggerTime = clock.getCurrentTime().toISOString();
      displayIfPermitted({...notification, triggerTime});
    },
    async scheduleNotification(notification, triggerTime) {
      if (triggerTime > clock.getCurrentTime()) {
        upsertNotification(scheduled, {
          ...notification,
          triggerTime: triggerTime.toISOString(),
        });
      }
    },
    getScheduledIds: async () => scheduled.get().map(({id}) => id),
    async cancelNotifications(ids) {
      removeNotifications(scheduled, ids);
      removeNotifications(displayed, ids);
    },
    getInitialUrl: async () => null,
    subscribeToPresses: presses.subscribe,
    pressNotification(id) {
      const notification = displayed.get().find(item => item.id === id);
      if (notification === undefined) {
        throw new Error(`No displayed notification has id=${id}.`);
      }
      removeNotifications(displayed, [id]);
      presses.emit(notification.url);
    },
  };
}
