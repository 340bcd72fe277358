import type {Unsubscribe} from '../../types/Adapters';
import type {BrowserClock} from './clock';
import {deviceState, setPermission} from './deviceState';
import {incomingLinks} from './linking';
import type {BrowserNotifications} from './notifications';

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

/** What a person does to a phone outside the app, for tests and the side panel. */
export function createPreviewControls(
  clock: BrowserClock,
  notifications: BrowserNotifications,
) {
  return {
    getPermissions: deviceState.permissions.get,
    setPermission,
    isOffline: deviceState.isOffline.get,
    setOffline: deviceState.isOffline.set,
    getCurrentTime: clock.getCurrentTime,
    syncClock: clock.syncClock,
    getDeviceTimeZone: clock.getDeviceTimeZone,
    setDeviceTimeZone: deviceState.timeZone.set,
    getScheduledNotifications: deviceState.scheduledNotifications.get,
    getDisplayedNotifications: deviceState.displayedNotifications.get,
    pressNotification: notifications.pressNotification,
    openLink: incomingLinks.emit,
    getSystemCalls: deviceState.systemCalls.get,
    /** Calls `listener` when the result of any getter may have changed. */
    subscribe(listener: () => void): Unsubscribe {
      const subscriptions = [clock, ...Object.values(deviceState)].map(source =>
        source.subscribe(listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
