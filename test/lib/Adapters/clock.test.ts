import {nativeClock} from '../../../lib/Adapters/clock';
import {mockAppState} from '../../support/platform';

function subscribeAtSecond45() {
  jest.useFakeTimers({now: new Date('2027-01-13T12:00:45Z')});
  const setAppState = mockAppState();
  const tickTimes: string[] = [];
  const unsubscribe = nativeClock.subscribe(() =>
    tickTimes.push(nativeClock.getCurrentTime().toISOString().slice(11, 19)),
  );
  return {tickTimes, setAppState, unsubscribe};
}

afterEach(() => jest.useRealTimers());

test('ticks on each minute', () => {
  const {tickTimes} = subscribeAtSecond45();
  jest.advanceTimersByTime(90_000);
  expect(tickTimes).toEqual(['12:01:00', '12:02:00']);
});

test('ticks on foreground and not on background', () => {
  const {tickTimes, setAppState} = subscribeAtSecond45();
  setAppState('background');
  setAppState('active');
  expect(tickTimes).toEqual(['12:00:45']);
});

test('stops ticking after unsubscribing', () => {
  const {tickTimes, setAppState, unsubscribe} = subscribeAtSecond45();
  unsubscribe();
  jest.advanceTimersByTime(90_000);
  setAppState('active');
  expect(tickTimes).toEqual([]);
});
