import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('own gallery', async ({api, app, page}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.openTab('Gallery');
  await captureScreen(page, 'gallery');

  await app.pressButton('See all');
  await captureScreen(page, 'achievements');
});

test("a new member's gallery with the longest texts", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createMember('W'.repeat(20));
  await api.sendRequest('PATCH', '/me', {
    account,
    body: {
      bio: 'Ink and watercolour before work, mostly. '.repeat(4).slice(0, 160),
    },
  });
  await app.launchApp({account});
  await app.openTab('Gallery');
  await captureScreen(page, 'gallery-empty');

  await app.pressButton('See all');
  await captureScreen(page, 'achievements-locked');
});

test('gallery without a response', async ({api, app, page}) => {
  await page.route(`${api.url}/users/**`, () => undefined);
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.openTab('Gallery');
  await captureScreen(page, 'gallery-loading');

  await app.setOffline(true);
  await app.launchApp({link: 'sketchtally://u/gesso'});
  await captureScreen(page, 'gallery-offline');
});

test("another member's gallery", async ({api, app, page}) => {
  await app.launchApp({
    account: await api.signIn(MEMBER_EMAIL),
    link: 'sketchtally://u/petal_pusher',
  });
  await captureScreen(page, 'gallery-other-member');

  await app.pressButton('More');
  await app.pressButton('Block');
  await captureScreen(page, 'gallery-block-confirmation');

  await app.pressButton('Block');
  await captureScreen(page, 'gallery-blocked');
});

test('galleries for a visitor', async ({app, page}) => {
  await app.launchApp({link: 'sketchtally://u/nobody'});
  await captureScreen(page, 'gallery-not-found');

  await app.pressButton('Browse the feed');
  await app.openTab('Gallery');
  await captureScreen(page, 'gallery-visitor');
});
