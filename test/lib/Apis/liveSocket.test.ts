import {openLiveSocket} from '../../../lib/Apis/liveSocket';
import {installFakeWebSocket} from '../../support/fakeWebSocket';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function openSocket() {
  const sockets = installFakeWebSocket();
  const options = {
    apiUrl: 'https://api.test',
    getAccessToken: () => 'access-1',
    refreshAccessToken: jest.fn().mockResolvedValue(undefined),
    onMessage: jest.fn(),
  };
  return {...options, sockets, closeSocket: openLiveSocket(options)};
}

/** Drops the newest socket and returns the milliseconds until the next one opens. */
function getDelayAfterDrop(sockets) {
  const dropTime = Date.now();
  sockets.at(-1).emitClose(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - dropTime;
}

test('sends the token in the first message, not in the URL', () => {
  const {sockets} = openSocket();

  sockets[0].emitOpen();

  expect(sockets[0].url).toBe('wss://api.test/live');
  expect(sockets[0].sentMessages).toEqual([{accessToken: 'access-1'}]);
});

test('doubles the reconnect delay up to 30 seconds', () => {
  const {sockets} = openSocket();

  const delays = Array.from({length: 7}, () => getDelayAfterDrop(sockets));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('resets the delay once a connection is accepted', () => {
  const {sockets} = openSocket();
  getDelayAfterDrop(sockets);

  sockets.at(-1).emitMessage({type: 'ready'});

  expect(getDelayAfterDrop(sockets)).toBe(1000);
});

test('replaces a connection that misses its heartbeats', () => {
  const {sockets} = openSocket();
  sockets[0].emitMessage({type: 'ready'});

  jest.advanceTimersByTime(61_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('refreshes a refused token and reconnects', () => {
  const {refreshAccessToken, sockets} = openSocket();

  sockets[0].emitClose(4401);
  jest.advanceTimersToNextTimer();

  expect(refreshAccessToken).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(2);
});

test('does not reconnect after its session has ended', () => {
  const {sockets} = openSocket();
  sockets[0].emitMessage({type: 'ready'});

  sockets[0].emitClose(4401);

  expect(jest.getTimerCount()).toBe(0);
});

test('closing cancels a scheduled reconnect', () => {
  const {closeSocket, sockets} = openSocket();
  sockets[0].emitClose(1006);

  closeSocket();

  expect(jest.getTimerCount()).toBe(0);
});
