import {ADMIN_EMAIL, MEMBER_EMAIL} from './support/ApiDriver';
import {removeContent} from './support/communitySteps';
import {getSystemCalls, readPersistedCache} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {launchAtGallery, launchAtOwnGallery} from './support/gallerySteps';
import {submitDrawing} from './support/postingSteps';

test('a post updates the stats, achievements and grid of an open gallery', async ({
  api,
  app,
  page,
}) => {
  await launchAtOwnGallery(app, await api.createMember('artist'));
  await page.getByLabel('Drawings: 0').waitFor();

  await submitDrawing(app, {title: 'Toadstools'});
  await app.pressButton('Done');
  await app.openTab('Gallery');

  await expect(page.getByLabel('Drawings: 1')).toBeVisible();
  await expect(page.getByLabel('Current streak: 1')).toBeVisible();
  await expect(
    app.getButton('First drawing, earned 21 Jan 2027'),
  ).toBeVisible();
  await expect(app.getButton('Toadstools')).toBeVisible();
});

test('an open gallery shows that the streak ended at midnight', async ({
  api,
  app,
  page,
}) => {
  const artist = await api.createMember('artist');
  await api.postDrawing(artist);
  await launchAtOwnGallery(app, artist);
  await page.getByLabel('Current streak: 1').waitFor();

  await app.setClock('2027-01-23T00:01:00Z');

  await expect(page.getByLabel('Current streak: 0')).toBeVisible();
  await expect(page.getByLabel('Best streak: 1')).toBeVisible();
});

test("a visitor scrolls back through a member's months", async ({app}) => {
  await launchAtGallery(app, 'bluewash');
  await app.getText('January 2027').waitFor();

  await expect(async () => {
    await app.page.mouse.move(100, 400);
    await app.page.mouse.wheel(0, 600);
    expect(await app.getText('November 2026').count()).toBe(1);
  }).toPass();

  await expect(app.getText('Close to home')).toBeVisible();
});

test('Share copies the public address and opens the share sheet', async ({
  api,
  app,
}) => {
  await launchAtOwnGallery(app, await api.signIn(MEMBER_EMAIL));

  await app.pressButton('Share');

  await expect(app.getText('Link copied')).toBeVisible();
  const value = expect.stringMatching(/^http.+\/u\/moss_ink$/);
  expect(await getSystemCalls(app)).toEqual([
    {type: 'copyText', value},
    {type: 'shareUrl', value},
  ]);
});

test('the owner sees a removed drawing marked "Removed"', async ({
  api,
  app,
}) => {
  const artist = await api.createMember('artist');
  const drawing = await api.postDrawing(artist, {title: 'Toadstools'});
  await removeContent(api, 'drawing', drawing.id);

  await launchAtOwnGallery(app, artist);

  await expect(app.getButton('Toadstools, removed')).toHaveText('Removed');
});

test('a saved gallery says "Not found" once its member is deleted', async ({
  api,
  app,
}) => {
  const artist = await api.createMember('artist');
  await launchAtGallery(app, 'artist');
  await expect.poll(() => readPersistedCache(app)).toContain('/u/artist');
  await api.sendRequest('DELETE', '/me?handle=artist', {account: artist});

  await launchAtGallery(app, 'artist');

  await expect(app.getText('Not found')).toBeVisible();
  await expect(app.getButton('Gallery options')).toBeHidden();
});

test('a member reports another from their gallery', async ({api, app}) => {
  const {profile} = await api.createMember('spammer');
  await launchAtGallery(app, 'spammer', await api.signIn(MEMBER_EMAIL));

  await app.pressButton('Gallery options');
  await app.pressButton('Report');
  await app.selectToggle(/Spam/);
  await app.pressButton('Send report');
  await app.getText(/Thank you/).waitFor();

  const {items} = await api.sendRequest('GET', '/admin/reports', {
    account: await api.signIn(ADMIN_EMAIL),
  });
  expect(items).toContainEqual(
    expect.objectContaining({targetType: 'member', targetId: profile.id}),
  );
});

test("a visitor's Gallery tab leads to sign-up", async ({app}) => {
  await launchAtOwnGallery(app);

  await app.pressButton('Join');

  await expect(app.getField('Email')).toBeVisible();
});

test('Achievements shows the date earned or the progress so far', async ({
  api,
  app,
  page,
}) => {
  const artist = await api.createMember('artist');
  await api.postDrawing(artist);
  await launchAtOwnGallery(app, artist);

  await app.pressButton('See all');

  await expect(app.getText('1 of 6 earned')).toBeVisible();
  await expect(app.getText('21 Jan 2027')).toBeVisible();
  await expect(
    page.getByLabel('7-day streak, locked: 1 of 7 days'),
  ).toBeVisible();
});
