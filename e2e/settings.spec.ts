import {MEMBER_EMAIL} from './support/ApiDriver';
import {readStorage} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {openSettings, signOut} from './support/settingsSteps';

test.beforeEach(async ({api, app}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
});

test('each policy opens from the server', async ({app, context}) => {
  await openSettings(app);
  for (const [label, expectedHeading] of [
    ['Privacy policy', /privacy/i],
    ['Terms and community rules', /terms/i],
    ['Prize draw rules', /prize/i],
  ]) {
    const policyPage = context.waitForEvent('page');
    await app.pressButton('Privacy and terms');
    await app.pressButton(label);
    await expect((await policyPage).locator('h1')).toHaveText(expectedHeading);
  }
});

test('a member is not offered Admin', async ({app}) => {
  await openSettings(app);

  await expect(app.getButton('Sign out')).toBeVisible();
  await expect(app.getButton('Admin')).toBeHidden();
});

test("signing out removes the member's session and saved progress", async ({
  app,
}) => {
  await expect.poll(() => readStorage(app)).toContain('recentPostDates');
  await signOut(app);

  await expect
    .poll(() => readStorage(app))
    .not.toMatch(/recentPostDates|refreshToken/);
});
