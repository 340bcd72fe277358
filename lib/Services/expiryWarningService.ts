import type {Adapters} from '../../types/Adapters';
import {formatDate} from '../Helpers/dateHelper';
import {APP_LINKS} from '../Helpers/deepLinkHelper';
import {MILLISECONDS_PER_MINUTE} from '../Helpers/localTimeHelper';
import {getExpiryTime} from '../Helpers/uploadQueueHelper';
import {
  createNotificationScheduler,
  type DatedNotification,
} from './notificationScheduleService';

const WARNING_LEAD_TIME_MS = 3 * 60 * MILLISECONDS_PER_MINUTE;

interface ExpiryWarningService {
  /** Schedules one warning for each of `localDates`, and cancels every other. */
  updateWarnings(localDates: string[]): Promise<void>;
}

function buildNotification(date: string): DatedNotification {
  return {
    date,
    triggerTime: new Date(getExpiryTime(date).getTime() - WARNING_LEAD_TIME_MS),
    title: `${formatDate(date, 'weekday')}'s drawing hasn't uploaded yet`,
    body: 'Connect and open Sketchtally within three hours so it counts for your streak.',
    url: APP_LINKS.today,
  };
}

export function createExpiryWarningService({
  notifications,
}: Adapters): ExpiryWarningService {
  const replaceSchedule = createNotificationScheduler(
    notifications,
    'upload-expiry-',
  );
  return {
    updateWarnings: localDates =>
      replaceSchedule(localDates.map(buildNotification)),
  };
}
