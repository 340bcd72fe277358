import type {Adapters} from '../../types/Adapters';
import {formatDate} from '../Helpers/dateHelper';
import {APP_LINKS} from '../Helpers/deepLinkHelper';
import {planReminders, type ReminderSettings} from '../Helpers/reminderHelper';

const ID_PREFIX = 'reminder-';

export interface ReminderService {
  /** Replaces the scheduled reminders. Null `settings` cancel them all. */
  updateReminders(settings: ReminderSettings | null): Promise<void>;
}

export function createReminderService({
  clock,
  notifications,
}: Adapters): ReminderService {
  let pendingUpdate = Promise.resolve();

  async function applySettings(
    settings: ReminderSettings | null,
  ): Promise<void> {
    const reminders = settings
      ? planReminders(settings, clock.getCurrentTime())
      : [];
    const plannedIds = reminders.map(({date}) => ID_PREFIX + date);
    const obsoleteIds = (await notifications.getScheduledIds()).filter(
      id => id.startsWith(ID_PREFIX) && !plannedIds.includes(id),
    );
    // Posting also dismisses a reminder that is already displayed.
    const postedIds = settings?.postedDates.map(date => ID_PREFIX + date) ?? [];
    await notifications.cancelNotifications([...obsoleteIds, ...postedIds]);

    for (const {date, triggerTime} of reminders) {
      await notifications.scheduleNotification(
        {
          id: ID_PREFIX + date,
          title: 'Time to draw',
          body: `${formatDate(date, 'weekday')}'s page is waiting. A five-minute sketch counts.`,
          url: APP_LINKS.post,
        },
        triggerTime,
      );
    }
  }

  return {
    updateReminders(settings) {
      // Updates run in sequence, so that an earlier one cannot undo a later one.
      const applyUpdate = () => applySettings(settings);
      pendingUpdate = pendingUpdate.then(applyUpdate, applyUpdate);
      return pendingUpdate;
    },
  };
}
