import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useReminderSync} from '../../../lib/Hooks/useReminderSync';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices, MEMBER_PROFILE} from '../../support/testServices';
import {buildToday} from '../../support/todayResponses';

const PROFILE = {...MEMBER_PROFILE, reminderTime: '18:00'};

/** Mounts the hook on Wednesday 2027-01-13, with the reminder on. */
async function startSync(postDates = []) {
  const services = await createTestServices({
    profile: PROFILE,
    handlers: {'GET /me/today': () => buildToday({postDates})},
  });
  const getScheduledIds = () =>
    [...services.adapters.notifications.scheduled.keys()].sort();
  renderHook(useReminderSync, {wrapper: createWrapper(services)});
  await waitFor(() =>
    expect(getScheduledIds()).toContain('reminder-2027-02-23'),
  );
  return {...services, getScheduledIds};
}

test('a day without a theme post has a reminder', async () => {
  const {getScheduledIds} = await startSync();
  expect(getScheduledIds()[0]).toBe('reminder-2027-01-13');
});

test('a day with a sent theme post has none', async () => {
  const {getScheduledIds} = await startSync(['2027-01-13']);
  await waitFor(() => expect(getScheduledIds()[0]).toBe('reminder-2027-01-14'));
});

test('a new day extends the schedule', async () => {
  const {adapters, getScheduledIds} = await startSync();
  await act(async () => adapters.clock.setCurrentTime('2027-01-14T08:00:00Z'));
  await waitFor(() =>
    expect(getScheduledIds()).toContain('reminder-2027-02-24'),
  );
});

test('signing out cancels every reminder', async () => {
  const {session, getScheduledIds} = await startSync();
  await act(session.signOut);
  await waitFor(() => expect(getScheduledIds()).toEqual([]));
});

test('a suspension cancels every reminder', async () => {
  const {session, getScheduledIds} = await startSync();
  await act(() => session.updateProfile({...PROFILE, isSuspended: true}));
  await waitFor(() => expect(getScheduledIds()).toEqual([]));
});

test('a withdrawn permission cancels every reminder', async () => {
  const {adapters, getScheduledIds} = await startSync();
  adapters.notifications.setPermission('denied');
  await act(async () => adapters.clock.setCurrentTime('2027-01-13T12:01:00Z'));
  await waitFor(() => expect(getScheduledIds()).toEqual([]));
});
