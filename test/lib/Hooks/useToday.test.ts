import {act, renderHook, waitFor} from '@testing-library/react-native';
import {useRefreshOnDateChange} from '../../../lib/Hooks/useRefreshOnDateChange';
import {useToday} from '../../../lib/Hooks/useToday';
import {createWrapper} from '../../support/renderScreen';
import {createTestServices} from '../../support/testServices';
import {buildToday} from '../../support/todayResponses';

const ROUTE = 'GET /me/today';

/** Runs the app-wide refresh and two observers, as two screens do. */
function useTodayAsInApp() {
  useRefreshOnDateChange();
  useToday();
  return useToday().data;
}

/** Waits for Wednesday's response. */
async function renderTodayHook() {
  const services = await createTestServices({
    handlers: {[ROUTE]: () => buildToday({postDates: ['2027-01-13']})},
  });
  const {result} = renderHook(useTodayAsInApp, {
    wrapper: createWrapper(services),
  });
  await waitFor(() => expect(result.current?.hasPostedToday).toBe(true));
  return {...services, result};
}

test('opens the next day at midnight while the server is unreachable', async () => {
  const {adapters, server, result} = await renderTodayHook();
  delete server.handlers[ROUTE];

  await act(async () => adapters.clock.setCurrentTime('2027-01-14T00:00Z'));

  expect(result.current).toMatchObject({
    localDate: '2027-01-14',
    hasPostedToday: false,
  });
});

test('requests the new day once at midnight', async () => {
  const {adapters, server, result} = await renderTodayHook();
  server.handlers[ROUTE] = () =>
    buildToday({localDate: '2027-01-14', bestStreak: 9});

  act(() => adapters.clock.setCurrentTime('2027-01-14T00:00Z'));

  await waitFor(() => expect(result.current.bestStreak).toBe(9));
  expect(server.getRequests(ROUTE)).toHaveLength(2);
});

test('requests nothing for a visitor', async () => {
  const services = await createTestServices({profile: null});

  const {result} = renderHook(useToday, {wrapper: createWrapper(services)});

  expect(result.current.fetchStatus).toBe('idle');
});
