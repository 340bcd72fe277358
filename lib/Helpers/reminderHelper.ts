import {addDays, isWeekday} from './dateHelper';
import {getLocalDate, type ZoneSettings} from './localTimeHelper';
import {getInstantAt} from './timeZoneHelper';

export const DEFAULT_REMINDER_TIME = '19:00';

/** Six weeks hold 30 weekdays. Android keeps at most 50 scheduled notifications. */
const SCHEDULED_DAY_COUNT = 42;

export interface ReminderSettings extends ZoneSettings {
  reminderTime: string;
  /** The dates that have a theme post, sent or queued. */
  postedDates: string[];
}

export interface Reminder {
  date: string;
  triggerTime: Date;
}

/** Returns a reminder for each coming weekday that has no theme post. */
export function planReminders(
  settings: ReminderSettings,
  currentTime: Date,
): Reminder[] {
  const today = getLocalDate(currentTime, settings);
  return Array.from({length: SCHEDULED_DAY_COUNT}, (_, index) =>
    addDays(today, index),
  )
    .filter(date => isWeekday(date) && !settings.postedDates.includes(date))
    .map(date => ({
      date,
      triggerTime: getInstantAt(date, settings.reminderTime, settings),
    }))
    .filter(({triggerTime}) => triggerTime > currentTime);
}
