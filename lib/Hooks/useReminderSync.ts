import {useEffect, useState} from 'react';
import {createReminderService} from '../Services/reminderService';
import {useLocalDate} from './useLocalDate';
import {useNotificationPermission} from './useNotificationPermission';
import {useQueuedThemeDates} from './useQueuedUploads';
import {useServices} from './useServices';
import {useToday} from './useToday';
import {useViewer} from './useViewer';

/** Keeps the scheduled reminders in step with the member's settings and posts. */
export function useReminderSync(): void {
  const {adapters, dialogs} = useServices();
  const [{updateReminders}] = useState(() => createReminderService(adapters));
  const viewer = useViewer();
  const {permission} = useNotificationPermission();
  const sentDates = useToday().data?.recentPostDates;
  const queuedDates = useQueuedThemeDates();
  // Each new date extends the schedule.
  const localDate = useLocalDate();

  useEffect(() => {
    if (permission === undefined) {
      return;
    }
    const postedDates = [...(sentDates ?? []), ...queuedDates];
    const settings =
      permission === 'granted' && viewer?.reminderTime && !viewer.isSuspended
        ? {...viewer, reminderTime: viewer.reminderTime, postedDates}
        : null;
    updateReminders(settings).catch(dialogs.showError);
  }, [
    dialogs,
    localDate,
    permission,
    queuedDates,
    sentDates,
    updateReminders,
    viewer,
  ]);
}
