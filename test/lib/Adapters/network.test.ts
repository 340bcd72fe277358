import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNativeNetwork} from '../../../lib/Adapters/network';
import {mockAppState} from '../../support/platform';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const netInfo = jest.mocked(NetInfo);

beforeEach(() => jest.clearAllMocks());

test('the third-party reachability check is off', () => {
  createNativeNetwork();
  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);
  const state = {isConnected, isInternetReachable: false} as NetInfoState;
  netInfo.addEventListener.mock.lastCall?.[0](state);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('the state is refreshed on foreground', () => {
  const setAppState = mockAppState();
  createNativeNetwork();
  setAppState('active');
  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});
