import {ADMIN_EMAIL, MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {setDeviceTimeZone, setPermission} from '../support/deviceSteps';
import {test} from '../support/fixtures';
import {LONGEST_HANDLE} from '../support/longestTexts';
import {openSettings} from '../support/settingsSteps';

test('settings', async ({api, app, page}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await setDeviceTimeZone(app, 'Europe/Berlin');
  await openSettings(app);
  await page.getByRole('switch').click();
  await captureScreen(page, 'settings');

  await app.pressButton('Privacy and terms');
  await captureScreen(page, 'settings-policies');
});

test('settings of an admin, offline', async ({api, app, page}) => {
  await app.launchApp({account: await api.signIn(ADMIN_EMAIL)});
  await openSettings(app);
  await app.setOffline(true);
  await captureScreen(page, 'settings-admin-offline');
});

test('offers and the longest texts', async ({api, app, page}) => {
  const account = await api.createMember(
    LONGEST_HANDLE,
    'America/Bahia_Banderas',
  );
  await api.postDrawing(account);
  await app.launchApp({account, link: 'sketchtally://today'});
  await app.getButton('Remind me').waitFor();
  await captureScreen(page, 'settings-offers');

  await setPermission(app, 'notifications', 'denied');
  await openSettings(app);
  await captureScreen(page, 'settings-notifications-denied');

  await app.pressButton('Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('time zone picker', async ({api, app, page}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await openSettings(app);
  await app.setOffline(true);
  await app.pressButton(/^Time zone/);
  await captureScreen(page, 'time-zone-offline');

  await app.setOffline(false);
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'time-zone');

  await app.getField('City or country').fill('Atlantis');
  await captureScreen(page, 'time-zone-no-match');

  await app.getField('City or country').fill('Australia');
  await app.selectToggle(/^Sydney/);
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'time-zone-refused');
});
