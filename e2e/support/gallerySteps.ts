import type {Account} from './ApiDriver';
import type {AppDriver} from './AppDriver';

export async function launchAtOwnGallery(app: AppDriver, account?: Account) {
  await app.launchApp({account});
  await app.openTab('Gallery');
}

export async function launchAtGallery(
  app: AppDriver,
  handle: string,
  account?: Account,
) {
  await app.launchApp({account, link: `sketchtally://u/${handle}`});
}

export async function launchAtBlockedMembers(app: AppDriver, account: Account) {
  await launchAtOwnGallery(app, account);
  await app.pressButton('Settings');
  await app.pressButton('Blocked members');
}
