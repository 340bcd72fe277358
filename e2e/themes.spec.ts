import {launchAtAdmin} from './support/adminSteps';
import {expect, test} from './support/fixtures';
import {selectImage} from './support/postingSteps';

const MISSING_THEME_WARNING = /February has no theme yet/;

async function fillNewTheme(app) {
  await app.getField('Title').fill('Night lights');
  await app.getField('Prompt').fill('Lamps, stars and lit windows.');
}

async function addCover(app) {
  await app.pressButton('Add a cover');
  await selectImage(app);
  await app.getButton('Change cover').waitFor();
}

test("a new theme and the day's idea reach the feed when its month begins", async ({
  api,
  app,
}) => {
  await launchAtAdmin(app, api);
  await app.pressButton(MISSING_THEME_WARNING);
  await fillNewTheme(app);
  await app.getField('Daily ideas (optional)').fill('1. Candle\n\n2) Moon\n');

  await app.pressButton('Save theme');

  await expect(
    app.getButton(/February 2027.*Night lights.*2 ideas/i),
  ).toBeVisible();
  await expect(app.getButton(MISSING_THEME_WARNING)).toBeHidden();
  await app.setClock('2027-02-02T12:00:00Z');
  await app.launchApp();
  await expect(app.getText('Today: Moon')).toBeVisible();
});

test('an edit keeps the fields that it does not touch', async ({api, app}) => {
  const theme = await api.sendRequest('GET', '/themes/2027-01');
  await launchAtAdmin(app, api);
  await app.pressButton(/Things that grow/);

  await app.getField('Title').fill('Roots and shoots');
  await app.pressButton('Save theme');

  await expect(app.getButton(/Roots and shoots/)).toBeVisible();
  expect(await api.sendRequest('GET', '/themes/2027-01')).toEqual({
    ...theme,
    title: 'Roots and shoots',
  });
});

test('a month that has a theme is refused at its field', async ({api, app}) => {
  await launchAtAdmin(app, api);
  await app.pressButton('New theme');

  await app.pressButton('Previous month');

  await expect(app.getText('That month already has a theme.')).toBeVisible();
});

test('"New theme" is disabled until the months with a theme are known', async ({
  api,
  app,
  page,
}) => {
  await page.route('**/admin/themes', () => {});

  await launchAtAdmin(app, api);

  await expect(app.getButton('New theme')).toBeDisabled();
});

test('saving again after a failed cover upload completes the same theme', async ({
  api,
  app,
  page,
}) => {
  const account = await launchAtAdmin(app, api);
  await app.pressButton('New theme');
  await fillNewTheme(app);
  await addCover(app);
  await page.route('**/cover', route => route.abort());
  await app.pressButton('Save theme');
  await expect(app.getText(/We couldn't reach Sketchtally/)).toBeVisible();

  await page.unroute('**/cover');
  await app.pressButton('Save theme');

  await expect(app.getText('Theme saved')).toBeVisible();
  const {items} = await api.sendRequest('GET', '/admin/themes', {account});
  expect(items[0]).toMatchObject({
    month: '2027-02',
    coverUrl: expect.stringContaining('/media/'),
  });
});

test('a cover can be removed', async ({api, app}) => {
  await launchAtAdmin(app, api);
  await app.pressButton(/Things that grow/);

  await app.pressButton('Change cover');
  await app.pressButton('Remove cover');
  await app.pressButton('Save theme');

  await expect(app.getText('Theme saved')).toBeVisible();
  expect((await api.sendRequest('GET', '/themes/2027-01')).coverUrl).toBeNull();
});
