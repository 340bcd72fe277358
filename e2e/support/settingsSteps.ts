import type {AppDriver} from './AppDriver';

export async function openSettings(app: AppDriver) {
  await app.openTab('Gallery');
  await app.pressButton('Settings');
}

/** Starts on any tab and ends on the visitor's Gallery tab. */
export async function signOut(app: AppDriver) {
  await openSettings(app);
  await app.pressButton('Sign out');
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
}

/** Opens the picker from a "Time zone" row and chooses the first match. */
export async function selectTimeZone(app: AppDriver, searchText: string) {
  await app.pressButton(/^Time zone/);
  await app.getField('City or country').fill(searchText);
  await app.page.getByRole('radio').first().click();
}

export async function setDeviceTimeZone(app: AppDriver, timeZone: string) {
  await app.page.evaluate(
    zone => window.preview.setDeviceTimeZone(zone),
    timeZone,
  );
}

export async function setNotificationPermission(
  app: AppDriver,
  permission: 'granted' | 'denied',
) {
  await app.page.evaluate(
    status => window.preview.setPermission('notifications', status),
    permission,
  );
}
