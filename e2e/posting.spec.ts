import {getSampleImagePath} from './support/ApiDriver';
import {getSystemCalls, setPermission} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {
  writeOversizedFile,
  writeTransparentLineArt,
  writeTwelveMegapixelPhoto,
} from './support/imageFiles';
import {pickImage, selectImage, submitDrawing} from './support/postingSteps';

test('a first post starts the streak, earns an achievement and tops the feed', async ({
  api,
  app,
  page,
}) => {
  await api.setClock('2027-01-27T12:00:00Z');
  await app.launchApp({account: await api.createMember('newcomer')});

  await submitDrawing(app, {
    title: 'First page',
    imagePath: await writeTwelveMegapixelPhoto(),
  });

  await expect(app.getText('First drawing')).toBeVisible();
  await app.pressButton('Done');
  await expect(page.getByLabel('1 day streak, best 1')).toBeVisible();
  await app.openTab('Feed');
  await expect(app.getButton(/^First page by newcomer/)).toBeInViewport();
  const {items} = await api.sendRequest('GET', '/feed?filter=all');
  expect(items[0]).toMatchObject({
    title: 'First page',
    width: 1536,
    height: 2048,
  });
});

test('the theme option is disabled once today is posted', async ({
  api,
  app,
  page,
}) => {
  const account = await api.createMember('newcomer');
  await api.postDrawing(account);
  await app.launchApp({account});

  await app.openTab('Post');

  await expect(
    page.getByRole('checkbox', {name: 'Posted today'}),
  ).toBeDisabled();
});

test('denied photo access is explained, with a link to the settings', async ({
  api,
  app,
}) => {
  await app.launchApp({account: await api.createMember('newcomer')});
  await setPermission(app, 'photos', 'denied');
  await app.openTab('Post');

  await app.pressButton('Pick from library');

  await expect(app.getText('Photo access is off')).toBeVisible();
  await app.pressButton('Open settings');
  expect(await getSystemCalls(app)).toEqual([
    expect.objectContaining({type: 'openSettings'}),
  ]);
});

test('transparent line art is posted on white', async ({api, app}) => {
  await app.launchApp({account: await api.createMember('newcomer')});

  await submitDrawing(app, {imagePath: await writeTransparentLineArt()});

  await app.pressButton('Done');
  const {items} = await api.sendRequest('GET', '/users/newcomer/drawings');
  expect(items).toMatchObject([
    {
      width: 800,
      height: 400,
      averageColor: expect.stringMatching(/^#(e[56]){3}$/),
    },
  ]);
});

test('a cropped PNG is posted at the size of its crop', async ({
  api,
  app,
  page,
}) => {
  await app.launchApp({account: await api.createMember('newcomer')});
  await app.openTab('Post');
  await pickImage(app, await writeTransparentLineArt());

  await page.getByTestId('crop-bottom-right').hover();
  const corner = (await page.getByTestId('crop-bottom-right').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(corner.x / 2, corner.y + corner.height * 2);
  await page.mouse.up();
  await app.pressButton('Use photo');
  await app.getButton('Crop again').waitFor();
  await app.pressButton('Post');

  await app.pressButton('Done');
  const {items} = await api.sendRequest('GET', '/users/newcomer/drawings');
  expect(items[0].height).toBe(400);
  expect(items[0].width).toBeLessThan(500);
});

test('a refused image can be replaced without retyping', async ({api, app}) => {
  await app.launchApp({account: await api.createMember('newcomer')});
  await submitDrawing(app, {
    title: 'Fern',
    imagePath: await writeOversizedFile(),
  });
  await expect(app.getText('Image too large')).toBeVisible();

  await app.pressButton('Edit');
  await app.pressButton('Replace picture');
  await selectImage(app, getSampleImagePath('fern'));
  await expect(app.getButton('Replace picture')).toBeEnabled();
  await app.pressButton('Post');

  await app.pressButton('Done');
  await expect(app.getText('Image too large')).toBeHidden();
  const {items} = await api.sendRequest('GET', '/users/newcomer/drawings');
  expect(items).toMatchObject([{title: 'Fern'}]);
});

test.describe('closing the form with a draft', () => {
  test.beforeEach(async ({api, app}) => {
    await app.launchApp({account: await api.createMember('newcomer')});
    await app.openTab('Post');
    await app.getField('Title').fill('Fern');
    await app.pressButton('Close');
  });

  test('"Keep editing" keeps the draft', async ({app}) => {
    await app.pressButton('Keep editing');

    await expect(app.getField('Title')).toHaveValue('Fern');
  });

  test('"Discard" closes the form', async ({app}) => {
    await app.confirmDialog('Discard');

    await expect(app.getField('Title')).toBeHidden();
  });
});
