import type {Account, ApiDriver} from './ApiDriver';
import type {AppDriver} from './AppDriver';

export function createChallenge(api: ApiDriver, account: Account, fields = {}) {
  const body = {name: 'Hands', type: 'count', target: 10, ...fields};
  return api.sendRequest('POST', '/challenges', {account, body});
}

export async function openChallengesTab(app: AppDriver, account?: Account) {
  await app.launchApp({account});
  await app.openTab('Challenges');
}

export async function openChallenge(app: AppDriver, name: string) {
  await app.pressButton(new RegExp(`^${name}, `));
}

export async function chooseChallengeOption(app: AppDriver, label: string) {
  await app.pressButton('Challenge options');
  await app.pressButton(label);
}

/** Confirms the date picker, with its initial value unless `date` is given. */
export async function confirmDate(
  app: AppDriver,
  title: string,
  date?: string,
) {
  const dialog = app.page.getByRole('dialog', {name: title});
  if (date) {
    await dialog.locator('input').fill(date);
  }
  await dialog.getByRole('button', {name: 'Done'}).click();
}
