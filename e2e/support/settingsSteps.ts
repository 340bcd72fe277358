import type {AppDriver} from './AppDriver';

export async function openSettings(app: AppDriver) {
  await app.openTab('Gallery');
  await app.pressButton('Settings');
}

/** Starts on any tab and ends on the visitor's Gallery tab. */
export async function signOut(app: AppDriver) {
  await openSettings(app);
  await app.pressButton('Sign out');
  await app.confirmDialog('Sign out');
}

/** Opens the picker from a "Time zone" row and chooses the first match. */
export async function selectTimeZone(app: AppDriver, searchText: string) {
  await app.pressButton(/^Time zone/);
  await app.getField('City or country').fill(searchText);
  await app.page.getByRole('radio').first().click();
}
