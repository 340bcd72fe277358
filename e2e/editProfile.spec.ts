import {
  type ApiDriver,
  getSampleImagePath,
  MEMBER_EMAIL,
} from './support/ApiDriver';
import {setPermission} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {launchAtOwnGallery} from './support/gallerySteps';
import {selectImage} from './support/postingSteps';

async function getAvatarUrl(api: ApiDriver) {
  return (await api.sendRequest('GET', '/users/moss_ink')).avatarUrl;
}

test.beforeEach(async ({api, app}) => {
  await launchAtOwnGallery(app, await api.signIn(MEMBER_EMAIL));
  await app.pressButton('Edit profile');
});

test('a saved bio appears in the gallery as typed', async ({app}) => {
  await app.getField('Bio').fill('  Ferns & <b>fungi</b> 🍄 ');

  await app.pressButton('Save');

  await app.getButton('Share').waitFor();
  await expect(app.getText('Ferns & <b>fungi</b> 🍄')).toBeVisible();
});

test('a bio of 161 characters is refused at the field', async ({app}) => {
  await app.getField('Bio').fill('🎨'.repeat(161));

  await app.pressButton('Save');

  await expect(app.getText('Too long by 1 character.')).toBeVisible();
});

test('a saved photo replaces the avatar', async ({api, app, page}) => {
  const previousAvatarUrl = await getAvatarUrl(api);
  await app.pressButton('Change photo');
  await selectImage(app, getSampleImagePath('head-bob'));

  await app.pressButton('Save');

  await app.getButton('Share').waitFor();
  const avatarUrl = await getAvatarUrl(api);
  expect(avatarUrl).not.toBe(previousAvatarUrl);
  await expect(page.locator(`img[src$="${avatarUrl}"]`)).toBeAttached();
});

test('the photo can be removed', async ({api, app}) => {
  await app.pressButton('Change photo');
  await app.pressButton('Remove photo');

  await app.pressButton('Save');

  await expect.poll(() => getAvatarUrl(api)).toBeNull();
});

test('a failed save keeps the input', async ({app}) => {
  await app.getField('Bio').fill('Ferns and fungi');
  await app.setOffline(true);

  await app.pressButton('Save');

  await expect(app.getText(/Check your connection/)).toBeVisible();
  await expect(app.getField('Bio')).toHaveValue('Ferns and fungi');
});

test('denied photo access keeps the input', async ({app}) => {
  await setPermission(app, 'photos', 'denied');
  await app.getField('Bio').fill('Ferns and fungi');

  await app.pressButton('Change photo');
  await app.pressButton('Pick from library');
  await app.pressButton('Open settings');

  await expect(app.getField('Bio')).toHaveValue('Ferns and fungi');
});

test('closing with unsaved input asks first', async ({app}) => {
  await app.getField('Bio').fill('Ferns and fungi');

  await app.pressButton('Close');

  await expect(app.getText('Discard your changes?')).toBeVisible();
});
