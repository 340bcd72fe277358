import type {NotificationAdapter} from '../../types/Adapters';
import {formatDate} from '../Helpers/dateHelper';
import {APP_LINKS} from '../Helpers/deepLinkHelper';
import {MILLISECONDS_PER_MINUTE} from '../Helpers/localTimeHelper';
import {getExpiryTime} from '../Helpers/uploadQueueHelper';

const ID_PREFIX = 'upload-expiry-';
const WARNING_LEAD_TIME_MS = 3 * 60 * MILLISECONDS_PER_MINUTE;

/** Schedules one warning for each of `localDates`, and cancels every other. */
export async function updateExpiryWarnings(
  notifications: NotificationAdapter,
  localDates: string[],
): Promise<void> {
  const scheduledIds = await notifications.getScheduledIds();
  await notifications.cancelNotifications(
    scheduledIds.filter(id => id.startsWith(ID_PREFIX)),
  );
  for (const localDate of localDates) {
    const weekday = formatDate(localDate, 'weekday');
    await notifications.scheduleNotification(
      {
        id: ID_PREFIX + localDate,
        title: `${weekday}'s drawing hasn't uploaded yet`,
        body: 'Connect and open Sketchtally within three hours so it counts for your streak.',
        url: APP_LINKS.today,
      },
      new Date(getExpiryTime(localDate).getTime() - WARNING_LEAD_TIME_MS),
    );
  }
}
