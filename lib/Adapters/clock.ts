import type {ClockAdapter} from '../../types/Adapters';
import {subscribeToForeground} from './foreground';

const MINUTE_MS = 60_000;

function getDelayUntilNextMinute(): number {
  return MINUTE_MS - (Date.now() % MINUTE_MS);
}

export const nativeClock: ClockAdapter = {
  getCurrentTime: () => new Date(),
  getDeviceTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  subscribe(listener) {
    let timer = setTimeout(handleTick, getDelayUntilNextMinute());
    function handleTick(): void {
      timer = setTimeout(handleTick, getDelayUntilNextMinute());
      listener();
    }
    const unsubscribeFromForeground = subscribeToForeground(listener);
    return () => {
      clearTimeout(timer);
      unsubscribeFromForeground();
    };
  },
};
