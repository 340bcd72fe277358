import type {ClockAdapter} from '../../types/Adapters';
import {deviceState} from './deviceState';
import {createEmitter} from './emitter';
import {createPersistedValue} from './persistedValue';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 1_000;
const SYNC_INTERVAL_MS = 5_000;
const SYNC_TIMEOUT_MS = 10_000;

export interface BrowserClock extends ClockAdapter {
  syncClock(): Promise<void>;
}

/** A clock that follows the development server's adjustable clock. */
export async function createBrowserClock(
  apiUrl: string,
): Promise<BrowserClock> {
  const lastSample = createPersistedValue('clockSample', {
    serverTime: 0,
    browserTime: 0,
    isFrozen: false,
  });
  const ticks = createEmitter<void>();
  let lastMinute = 0;

  function getCurrentTime(): Date {
    const {serverTime, browserTime, isFrozen} = lastSample.get();
    return new Date(serverTime + (isFrozen ? 0 : Date.now() - browserTime));
  }

  function emitOnMinuteChange(): void {
    const minute = Math.floor(getCurrentTime().getTime() / MINUTE_MS);
    if (minute !== lastMinute) {
      lastMinute = minute;
      ticks.emit();
    }
  }

  async function sampleServerClock(): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/clock`, {
      signal: AbortSignal.timeout(SYNC_TIMEOUT_MS),
    });
    if (response.ok) {
      const {currentTime, isFrozen} = await response.json();
      const serverTime = Date.parse(currentTime);
      lastSample.set({serverTime, browserTime: Date.now(), isFrozen});
      emitOnMinuteChange();
    }
  }

  // Samples run in sequence, so a slow response cannot overwrite a newer one.
  // An unreachable server leaves the last sample in use.
  let pendingSync = Promise.resolve();
  function syncClock(): Promise<void> {
    pendingSync = pendingSync.then(sampleServerClock).catch(() => {});
    return pendingSync;
  }

  await syncClock();
  setInterval(syncClock, SYNC_INTERVAL_MS);
  setInterval(emitOnMinuteChange, TICK_INTERVAL_MS);
  // On a phone these change in system settings, and a foreground tick follows.
  deviceState.timeZone.subscribe(ticks.emit);
  deviceState.permissions.subscribe(ticks.emit);

  return {
    getCurrentTime,
    getDeviceTimeZone: () =>
      deviceState.timeZone.get() ??
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribe: ticks.subscribe,
    syncClock,
  };
}
