import type {Adapters} from '../../types/Adapters';
import {formatDate} from '../Helpers/dateHelper';
import {APP_LINKS} from '../Helpers/deepLinkHelper';
import {
  planReminders,
  type Reminder,
  type ReminderSettings,
} from '../Helpers/reminderHelper';
import {
  createNotificationScheduler,
  type DatedNotification,
} from './notificationScheduleService';

interface ReminderService {
  /** Replaces the scheduled reminders. Null `settings` cancel them all. */
  updateReminders(settings: ReminderSettings | null): Promise<void>;
}

function buildNotification(reminder: Reminder): DatedNotification {
  return {
    ...reminder,
    title: 'Time to draw',
    body: `${formatDate(reminder.date, 'weekday')}'s page is waiting. A five-minute sketch counts.`,
    url: APP_LINKS.post,
  };
}

export function createReminderService({
  clock,
  notifications,
}: Adapters): ReminderService {
  const replaceSchedule = createNotificationScheduler(
    notifications,
    'reminder-',
  );
  return {
    updateReminders(settings) {
      const reminders = settings
        ? planReminders(settings, clock.getCurrentTime())
        : [];
      // Posting also dismisses a reminder that is already displayed.
      return replaceSchedule(
        reminders.map(buildNotification),
        settings?.postedDates,
      );
    },
  };
}
