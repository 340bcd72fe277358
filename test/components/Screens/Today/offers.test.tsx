import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import ReminderOffer from '../../../../components/Screens/Today/ReminderOffer';
import TimeZoneOffer from '../../../../components/Screens/Today/TimeZoneOffer';
import {renderScreen} from '../../../support/renderScreen';
import {
  createTestServices,
  MEMBER_PROFILE,
} from '../../../support/testServices';
import {buildToday} from '../../../support/todayResponses';
import {waitForQueries} from '../../../support/waiting';

const FIRST_POST = {monthPostCount: 1, bestStreak: 1};

/** Resolves once every query that decides on the offer has rendered its result. */
async function renderOffer(
  element,
  {
    profile,
    today = FIRST_POST,
    permission = 'undetermined',
    deviceZone = 'UTC',
  },
) {
  const services = await createTestServices({
    profile: {...MEMBER_PROFILE, ...profile},
    handlers: {'GET /me/today': () => buildToday(today)},
  });
  services.adapters.notifications.setPermission(permission);
  services.adapters.clock.setDeviceTimeZone(deviceZone);
  renderScreen(element, services);
  await waitForQueries(services);
  return services.adapters;
}

const isOfferShown = () => screen.queryByText('No thanks') !== null;

test.each([
  ['after the first post', true, {}],
  ['before any post', false, {today: {monthPostCount: 0, bestStreak: 0}}],
  [
    'to a long-standing member',
    false,
    {today: {monthPostCount: 9, bestStreak: 9}},
  ],
  ['with notifications denied', false, {permission: 'denied'}],
  [
    'while it is on',
    false,
    {profile: {reminderTime: '08:00'}, permission: 'granted'},
  ],
  [
    'on a new phone',
    true,
    {profile: {reminderTime: '08:00'}, today: {bestStreak: 9}},
  ],
  ['to a suspended member', false, {profile: {isSuspended: true}}],
])('the reminder is offered %s: %s', async (_name, expected, options) => {
  await renderOffer(<ReminderOffer />, options);
  expect(isOfferShown()).toBe(expected);
});

test.each([
  ['Europe/Berlin', 'Asia/Tokyo', true],
  ['Europe/Berlin', 'Europe/Berlin', false],
  ['Asia/Kolkata', 'Asia/Calcutta', false],
])(
  'a switch from %s to %s is offered: %s',
  async (timeZone, deviceZone, expected) => {
    await renderOffer(<TimeZoneOffer />, {profile: {timeZone}, deviceZone});
    expect(isOfferShown()).toBe(expected);
  },
);

test('a declined zone is offered again on the next trip', async () => {
  const {clock} = await renderOffer(<TimeZoneOffer />, {
    deviceZone: 'Asia/Tokyo',
  });
  fireEvent.press(screen.getByText('No thanks'));
  await waitFor(() => expect(isOfferShown()).toBe(false));

  await act(async () => clock.setDeviceTimeZone('UTC'));
  await act(async () => clock.setDeviceTimeZone('Asia/Tokyo'));

  expect(await screen.findByText('Switch to Tokyo time?')).toBeVisible();
});
