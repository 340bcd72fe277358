import {createReminderService} from '../../../lib/Services/reminderService';
import {createFakeAdapters} from '../../support/fakeAdapters';

const BERLIN = {
  reminderTime: '18:00',
  timeZone: 'Europe/Berlin',
  utcOffsetMinutes: 60,
  postedDates: [],
};

/** Starts on Friday 2027-01-15 at 10:00 in Berlin. */
function createService(currentTime = '2027-01-15T09:00:00Z') {
  const adapters = createFakeAdapters();
  const {clock, notifications} = adapters;
  clock.setCurrentTime(currentTime);
  return {
    ...createReminderService(adapters),
    notifications,
    getTriggerTimes: () =>
      [...notifications.scheduled.values()]
        .map(({triggerTime}) => triggerTime.toISOString().slice(0, 16))
        .sort(),
  };
}

test("after Friday's post, the next 8 days have one reminder on each following weekday", async () => {
  const {updateReminders, getTriggerTimes} = createService();
  await updateReminders({...BERLIN, postedDates: ['2027-01-15']});
  expect(getTriggerTimes().filter(time => time < '2027-01-24')).toEqual(
    [18, 19, 20, 21, 22].map(day => `2027-01-${day}T17:00`),
  );
});

test('after a change from Berlin to Tokyo, every reminder is at 18:00 in Tokyo', async () => {
  const {updateReminders, getTriggerTimes} = createService();
  await updateReminders(BERLIN);
  await updateReminders({...BERLIN, timeZone: 'Asia/Tokyo'});
  expect(new Set(getTriggerTimes().map(time => time.slice(11)))).toEqual(
    new Set(['09:00']),
  );
});

test.each([
  ['2027-01-15T16:59:00Z', '2027-01-15T17:00'],
  ['2027-01-15T17:00:00Z', '2027-01-18T17:00'],
])(
  'at %s without a post, the first reminder is at %s',
  async (currentTime, expectedTime) => {
    const {updateReminders, getTriggerTimes} = createService(currentTime);
    await updateReminders(BERLIN);
    expect(getTriggerTimes()[0]).toBe(expectedTime);
  },
);

test('a repeated update leaves 30 reminders', async () => {
  const {updateReminders, getTriggerTimes} = createService();
  await updateReminders(BERLIN);
  await updateReminders(BERLIN);
  expect(getTriggerTimes()).toHaveLength(30);
});

test('a cancellation during an update leaves no reminder', async () => {
  const {updateReminders, getTriggerTimes} = createService();
  await Promise.all([updateReminders(BERLIN), updateReminders(null)]);
  expect(getTriggerTimes()).toEqual([]);
});

test('a cancellation keeps other notifications', async () => {
  const {updateReminders, notifications} = createService();
  await notifications.scheduleNotification({id: 'other'}, new Date());
  await updateReminders(null);
  expect(await notifications.getScheduledIds()).toEqual(['other']);
});

test("posting dismisses the day's displayed reminder", async () => {
  const {updateReminders, notifications} = createService(
    '2027-01-15T19:00:00Z',
  );
  await notifications.displayNotification({id: 'reminder-2027-01-15'});
  await updateReminders({...BERLIN, postedDates: ['2027-01-15']});
  expect(notifications.displayed.size).toBe(0);
});

test('a failed update does not block the next', async () => {
  const {updateReminders, notifications, getTriggerTimes} = createService();
  jest
    .spyOn(notifications, 'getScheduledIds')
    .mockRejectedValueOnce(new Error('busy'));
  await expect(updateReminders(BERLIN)).rejects.toThrow('busy');
  await updateReminders(BERLIN);
  expect(getTriggerTimes()).toHaveLength(30);
});
