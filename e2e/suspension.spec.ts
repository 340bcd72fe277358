import {ADMIN_EMAIL, MEMBER_EMAIL} from './support/ApiDriver';
import {expect, test} from './support/fixtures';
import {submitDrawing} from './support/postingSteps';
import {openSettings} from './support/settingsSteps';

const NOTICE_PATTERN = /^Your account is suspended/;

// The app learns of the suspension from the refused post.
test.beforeEach(async ({api, app, page}) => {
  const account = await api.signIn(MEMBER_EMAIL);
  await Promise.all([
    page.waitForResponse(`${api.url}/me`),
    app.launchApp({account}),
  ]);
  await api.sendRequest('PUT', `/admin/suspensions/${account.profile.id}`, {
    account: await api.signIn(ADMIN_EMAIL),
  });
  await submitDrawing(app);
  await app.getText(/^Prize draws are paused/).waitFor();
});

test('the refused drawing stays on Today', async ({app}) => {
  await expect(app.getText('Not posted yet')).toBeVisible();
});

test('a form explains the suspension before it is filled in', async ({app}) => {
  await app.openTab('Challenges');

  await app.pressButton('New challenge');

  await expect(app.getText(NOTICE_PATTERN)).toBeVisible();
  await expect(app.getButton('Start challenge')).toBeHidden();
});

test('deleting the account stays available', async ({app}) => {
  await openSettings(app);

  await app.pressButton('Delete account');

  await expect(app.getButton('Delete my account')).toBeEnabled();
});
