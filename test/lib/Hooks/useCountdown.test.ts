import {act, renderHook} from '@testing-library/react-native';
import {useCountdown} from '../../../lib/Hooks/useCountdown';

jest.useFakeTimers();

test('time counts while timers are paused', () => {
  const {result} = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 20_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(9);
});

test('a finished countdown can restart', () => {
  const {result} = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(40_000));
  expect(result.current.remainingSeconds).toBe(0);

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(2000));

  expect(result.current.remainingSeconds).toBe(28);
});
