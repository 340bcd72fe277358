import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  launchAtBlockedMembers,
  launchAtGallery,
  launchAtOwnGallery,
} from '../support/gallerySteps';
import {buildLongestText, LONGEST_HANDLE} from '../support/longestTexts';
import {selectImage} from '../support/postingSteps';

test('own gallery', async ({api, app, page}) => {
  await launchAtOwnGallery(app, await api.signIn(MEMBER_EMAIL));
  await captureScreen(page, 'gallery');

  await app.pressButton('Edit profile');
  await captureScreen(page, 'edit-profile');

  await app.pressButton('Change photo');
  await selectImage(app);
  await app.getField('Bio').fill(buildLongestText('bio'));
  await app.setOffline(true);
  await app.pressButton('Save');
  await captureScreen(page, 'edit-profile-offline');
});

test('achievements', async ({api, app, page}) => {
  await launchAtOwnGallery(app, await api.signIn('petal@example.com'));
  await app.pressButton('See all');
  await captureScreen(page, 'achievements');
});

test('blocked members', async ({api, app, page}) => {
  const account = await api.signIn(MEMBER_EMAIL);
  const {profile} = await api.createMember(LONGEST_HANDLE);
  const handles = [profile.handle, 'gesso'];
  for (const handle of handles) {
    await api.sendRequest('PUT', `/users/${handle}/block`, {account});
  }
  await launchAtBlockedMembers(app, account);
  await captureScreen(page, 'blocked-members');

  for (const handle of handles) {
    await app.pressButton(`Unblock ${handle}`);
    await app.getText(handle).waitFor({state: 'hidden'});
  }
  await captureScreen(page, 'blocked-members-empty');
});

test("a new member's gallery with the longest texts", async ({
  api,
  app,
  page,
}) => {
  const account = await api.createMember(LONGEST_HANDLE);
  await api.sendRequest('PATCH', '/me', {
    account,
    body: {bio: buildLongestText('bio')},
  });
  await launchAtOwnGallery(app, account);
  await captureScreen(page, 'gallery-empty');

  await app.pressButton('See all');
  await captureScreen(page, 'achievements-locked');
});

test('gallery without a response', async ({api, app, page}) => {
  await page.route(`${api.url}/users/**`, () => undefined);
  await launchAtOwnGallery(app, await api.signIn(MEMBER_EMAIL));
  await captureScreen(page, 'gallery-loading');

  await app.setOffline(true);
  await launchAtGallery(app, 'gesso');
  await captureScreen(page, 'gallery-offline');
});

test("another member's gallery", async ({api, app, page}) => {
  await launchAtGallery(app, 'petal_pusher', await api.signIn(MEMBER_EMAIL));
  await captureScreen(page, 'gallery-other-member');

  await app.pressButton('Gallery options');
  await app.pressButton('Block');
  await captureScreen(page, 'gallery-block-confirmation');

  await app.pressButton('Block');
  await captureScreen(page, 'gallery-blocked');
});

test('galleries for a visitor', async ({app, page}) => {
  await launchAtGallery(app, 'nobody');
  await captureScreen(page, 'gallery-not-found');

  await app.pressButton('Browse the feed');
  await app.openTab('Gallery');
  await captureScreen(page, 'gallery-visitor');
});
