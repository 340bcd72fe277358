import type {
  LocalNotification,
  NotificationPermission,
} from '../../types/Adapters';
import {createPersistedValue} from './persistedValue';

export interface Permissions {
  photos: 'granted' | 'denied';
  camera: 'granted' | 'denied';
  notifications: NotificationPermission;
}

export interface TimedNotification extends LocalNotification {
  /** An ISO instant. */
  triggerTime: string;
}

/** Something that the app handed to the operating system. */
export interface SystemCall {
  type: 'copyText' | 'shareUrl' | 'shareFile' | 'openUrl' | 'openSettings';
  /** The text, URL or file name; empty for `openSettings`. */
  value: string;
}

/** The state that a phone keeps outside the app. */
export const deviceState = {
  permissions: createPersistedValue<Permissions>('permissions', {
    photos: 'granted',
    camera: 'granted',
    notifications: 'undetermined',
  }),
  isOffline: createPersistedValue<boolean>('isOffline', false),
  timeZone: createPersistedValue<string | null>('timeZone', null),
  scheduledNotifications: createPersistedValue<TimedNotification[]>(
    'scheduledNotifications',
    [],
  ),
  displayedNotifications: createPersistedValue<TimedNotification[]>(
    'displayedNotifications',
    [],
  ),
  systemCalls: createPersistedValue<SystemCall[]>('systemCalls', []),
};

export function setPermission<Name extends keyof Permissions>(
  name: Name,
  status: Permissions[Name],
): void {
  const {permissions} = deviceState;
  permissions.set({...permissions.get(), [name]: status});
}

export function recordSystemCall(type: SystemCall['type'], value = ''): void {
  const {systemCalls} = deviceState;
  systemCalls.set([...systemCalls.get(), {type, value}]);
}
