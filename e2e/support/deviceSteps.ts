import type {AppDriver} from './AppDriver';

export function setPermission(
  {page}: AppDriver,
  name: 'photos' | 'camera' | 'notifications',
  status: 'granted' | 'denied',
) {
  return page.evaluate(
    permission =>
      window.preview.setPermission(permission.name, permission.status),
    {name, status},
  );
}

export function setDeviceTimeZone({page}: AppDriver, timeZone: string) {
  return page.evaluate(
    zone => window.preview.setDeviceTimeZone(zone),
    timeZone,
  );
}

export function getSystemCalls({page}: AppDriver) {
  return page.evaluate(() => window.preview.getSystemCalls());
}

/** Returns every stored key and value as one JSON string. */
export function readStorage({page}: AppDriver) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Returns the serialized query cache that a restart would read. */
export function readPersistedCache({page}: AppDriver) {
  return page.evaluate(() => localStorage.getItem('cache:queryCache') ?? '');
}
