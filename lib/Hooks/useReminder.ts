import {DEFAULT_REMINDER_TIME} from '../Helpers/reminderHelper';
import {useNotificationPermission} from './useNotificationPermission';
import {usePreference} from './usePreference';
import {useUpdateProfile} from './useProfile';
import {useServices} from './useServices';
import {useToday} from './useToday';
import {useMember} from './useViewer';

interface ReminderControls {
  isOn: boolean;
  isDenied: boolean;
  /** The reminder is off but possible, and the member has not decided on this device. */
  canOffer: boolean;
  time: string;
  enableReminder(): void;
  disableReminder(): void;
  changeTime(time: string): void;
  declineOffer(): void;
}

export function useReminder(): ReminderControls {
  const {dialogs} = useServices();
  const member = useMember();
  const {permission, requestPermission} = useNotificationPermission();
  const [decision, setDecision] = usePreference('reminderDecision');
  const {isPending, mutateAsync, variables} = useUpdateProfile();
  const {reminderTime} = isPending ? variables : member;
  const time = reminderTime ?? DEFAULT_REMINDER_TIME;
  const isOn = Boolean(reminderTime) && permission === 'granted';
  const isDenied = permission === 'denied';

  async function saveTime(newTime: string | null): Promise<void> {
    if (newTime !== reminderTime) {
      await mutateAsync({reminderTime: newTime});
    }
    setDecision('saved');
  }

  async function enableIfPermitted(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      await saveTime(time);
      dialogs.showToast(`We'll remind you at ${time} on weekdays.`);
    }
  }

  return {
    isOn,
    isDenied,
    canOffer:
      decision === '' &&
      permission !== undefined &&
      !isOn &&
      !isDenied &&
      !member.isSuspended,
    time,
    enableReminder: () => enableIfPermitted().catch(dialogs.showError),
    disableReminder: () => saveTime(null).catch(dialogs.showError),
    changeTime: newTime => saveTime(newTime).catch(dialogs.showError),
    declineOffer: () => setDecision('declined'),
  };
}

/** True after the first post, and on a new phone of a member who has a reminder. */
export function useIsReminderOfferDue(): boolean {
  const hasReminderElsewhere = useMember().reminderTime !== null;
  const today = useToday().data;
  const hasJustStarted =
    today !== undefined && today.monthPostCount > 0 && today.bestStreak <= 1;
  return hasJustStarted || hasReminderElsewhere;
}
