import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {LONGEST_HANDLE} from '../support/longestTexts';
import {openSettings} from '../support/settingsSteps';

test.use({isSeeded: false});

test('data export and account deletion', async ({api, app, page}) => {
  await app.launchApp({account: await api.createMember(LONGEST_HANDLE)});
  await openSettings(app);
  await app.pressButton('Delete account');
  await captureScreen(page, 'delete-account');

  await page.route(`${api.url}/me/export`, () => undefined);
  await app.pressButton('Download my data');
  await captureScreen(page, 'delete-account-downloading');

  await app.pressButton('Cancel download');
  await app.setOffline(true);
  await app.pressButton('Download my data');
  await page.getByRole('textbox', {name: 'to confirm'}).fill('someone_else');
  await app.pressButton('Delete my account');
  await captureScreen(page, 'delete-account-errors');
});
