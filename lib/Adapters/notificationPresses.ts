import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {NotificationAdapter} from '../../types/Adapters';

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Must run at start-up: Notifee needs its background handler before any render. */
export function listenForPresses(): Pick<
  NotificationAdapter,
  'getInitialUrl' | 'subscribeToPresses'
> {
  const listeners = new Set<(url: string) => void>();
  // On a cold start, the press event can arrive before the navigator subscribes.
  let undeliveredUrl: string | null = null;

  async function handleEvent({type, detail}: Event): Promise<void> {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      undeliveredUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const initial = await notifee.getInitialNotification();
      const url = getUrl(initial?.notification) ?? undeliveredUrl;
      undeliveredUrl = null;
      return url;
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
