import type {Account} from './support/ApiDriver';
import {getCard} from './support/feedSteps';
import {expect, test} from './support/fixtures';
import {launchAtBlockedMembers, launchAtGallery} from './support/gallerySteps';

let viewer: Account;

test.use({isSeeded: false});

test.beforeEach(async ({api}) => {
  viewer = await api.createMember('viewer');
  await api.postDrawing(await api.createMember('artist'), {
    title: 'Toadstools',
  });
});

test("blocking removes the member's drawings from their gallery and the feed", async ({
  app,
}) => {
  await launchAtGallery(app, 'artist', viewer);
  await app.getButton('Toadstools').waitFor();

  await app.pressButton('Gallery options');
  await app.pressButton('Block');
  await app.getText('Block artist?').waitFor();
  await app.pressButton('Block');

  await expect(app.getText('You blocked this member')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('A blank page')).toBeVisible();
});

test.describe('with a blocked member', () => {
  test.beforeEach(({api}) =>
    api.sendRequest('PUT', '/users/artist/block', {account: viewer}),
  );

  test('unblocking in their gallery restores its drawings', async ({app}) => {
    await launchAtGallery(app, 'artist', viewer);

    await app.pressButton('Unblock');

    await expect(app.getButton('Toadstools')).toBeVisible();
  });

  test('unblocking in Settings restores their drawings in the feed', async ({
    app,
  }) => {
    await launchAtBlockedMembers(app, viewer);

    await app.pressButton('Unblock artist');

    await expect(app.getText('Nobody is blocked')).toBeVisible();
    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.openTab('Feed');
    await expect(getCard(app, 'Toadstools')).toBeVisible();
  });

  test('unblocking offline reports the failure and keeps the member listed', async ({
    app,
  }) => {
    await launchAtBlockedMembers(app, viewer);
    await app.getButton('Unblock artist').waitFor();
    await app.setOffline(true);

    await app.pressButton('Unblock artist');

    await expect(app.getText(/Check your connection/)).toBeVisible();
    await expect(app.getButton('Unblock artist')).toBeEnabled();
  });
});
