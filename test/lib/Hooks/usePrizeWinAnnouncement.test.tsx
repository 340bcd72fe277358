import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {usePrizeWinAnnouncement} from '../../../lib/Hooks/usePrizeWinAnnouncement';
import {ServicesContext} from '../../../lib/Hooks/useServices';
import {createFakeAdapters} from '../../support/fakeAdapters';
import {createTestServices} from '../../support/testServices';
import {waitForQueries} from '../../support/waiting';

const MARK_READ_ROUTE = 'POST /me/notices/notice-1/read';
const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function Announcer() {
  usePrizeWinAnnouncement();
  return null;
}

/** Launches with an unread win that the server never marks as read, and waits for the summary. */
async function launchApp({
  adapters = createFakeAdapters(),
  routeNames = ['Tabs'],
} = {}) {
  const unreadPrizeWin = {noticeId: 'notice-1', month: '2026-12'};
  const services = await createTestServices({
    adapters,
    handlers: {
      'GET /me/notices/summary': () => ({unreadCount: 1, unreadPrizeWin}),
    },
  });
  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <NavigationContainer
          ref={navigation}
          initialState={{
            index: routeNames.length - 1,
            routes: routeNames.map(name => ({name})),
          }}>
          <Stack.Navigator>
            {['Tabs', 'DrawingForm', 'PrizeWon'].map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
          <Announcer />
        </NavigationContainer>
      </QueryClientProvider>
    </ServicesContext>,
  );
  await waitForQueries(services);
  return {...services, navigation};
}

test('an unread win opens the celebration', async () => {
  const {navigation} = await launchApp();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PrizeWon',
    params: {month: '2026-12'},
  });
});

test('an announced win is marked as read', async () => {
  const {server} = await launchApp();

  await waitFor(() =>
    expect(server.getRequests(MARK_READ_ROUTE)).toHaveLength(1),
  );
});

test('the celebration waits until an open form closes', async () => {
  const {navigation} = await launchApp({routeNames: ['Tabs', 'DrawingForm']});
  expect(navigation.getCurrentRoute().name).toBe('DrawingForm');

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('PrizeWon');
});

test('a win that is still unread after a restart is not celebrated again', async () => {
  const {adapters} = await launchApp();
  screen.unmount();

  const {navigation} = await launchApp({adapters});

  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['granted', 1],
  ['denied', 0],
  ['undetermined', 0],
])(
  'permission %s displays %i notifications',
  async (permission, expectedCount) => {
    const adapters = createFakeAdapters();
    adapters.notifications.setPermission(permission);

    await launchApp({adapters});

    expect(adapters.notifications.displayed.size).toBe(expectedCount);
  },
);
