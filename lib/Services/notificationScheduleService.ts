import type {
  LocalNotification,
  NotificationAdapter,
} from '../../types/Adapters';

export interface DatedNotification extends Omit<LocalNotification, 'id'> {
  /** The local date that the notification concerns. It identifies it within its schedule. */
  date: string;
  triggerTime: Date;
}

/**
 * Returns a function that replaces the scheduled notifications whose ids start
 * with `idPrefix`, and dismisses the displayed ones of `dismissedDates`.
 */
export function createNotificationScheduler(
  notifications: NotificationAdapter,
  idPrefix: string,
): (schedule: DatedNotification[], dismissedDates?: string[]) => Promise<void> {
  let pendingUpdate = Promise.resolve();

  async function applySchedule(
    schedule: DatedNotification[],
    dismissedDates: string[],
  ): Promise<void> {
    const plannedIds = schedule.map(({date}) => idPrefix + date);
    const obsoleteIds = (await notifications.getScheduledIds()).filter(
      id => id.startsWith(idPrefix) && !plannedIds.includes(id),
    );
    const dismissedIds = dismissedDates.map(date => idPrefix + date);
    await notifications.cancelNotifications([...obsoleteIds, ...dismissedIds]);

    for (const {date, triggerTime, ...content} of schedule) {
      await notifications.scheduleNotification(
        {id: idPrefix + date, ...content},
        triggerTime,
      );
    }
  }

  return (schedule, dismissedDates = []) => {
    // Updates run in sequence, so that an earlier one cannot undo a later one.
    const applyUpdate = () => applySchedule(schedule, dismissedDates);
    pendingUpdate = pendingUpdate.then(applyUpdate, applyUpdate);
    return pendingUpdate;
  };
}
