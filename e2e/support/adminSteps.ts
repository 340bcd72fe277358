import {ADMIN_EMAIL, type ApiDriver} from './ApiDriver';
import type {AppDriver} from './AppDriver';
import {openSettings} from './settingsSteps';

export async function openAdmin(app: AppDriver) {
  await openSettings(app);
  await app.pressButton(/^Admin/);
}

/** Opens Admin as the seeded admin, and returns that account. */
export async function launchAtAdmin(app: AppDriver, api: ApiDriver) {
  const account = await api.signIn(ADMIN_EMAIL);
  await app.launchApp({account});
  await openAdmin(app);
  return account;
}

/** Runs December's draw so that all five eligible members win. */
export async function drawEveryEligibleMember(api: ApiDriver) {
  await api.sendRequest('POST', '/admin/draws', {
    account: await api.signIn(ADMIN_EMAIL),
    body: {month: '2026-12', winnerCount: 5},
  });
}
