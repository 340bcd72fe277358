import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {LONGEST_HANDLE, setLongestThemeTexts} from '../support/longestTexts';

test('feed and past themes', async ({api, app, page}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await page.getByRole('article').first().waitFor();
  await captureScreen(page, 'feed');

  await api.postDrawing(await api.createMember('newcomer'));
  await app.getButton('New drawings').waitFor();
  await page.getByRole('article').nth(5).scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-new-drawings');

  await app.pressButton('New drawings');
  await app.pressButton(/January theme/i);
  await captureScreen(page, 'past-themes');

  await app.pressButton(/Out for a walk/);
  await captureScreen(page, 'theme-drawings');
});

test('feed without a response', async ({api, app, page}) => {
  await page.route(`${api.url}/{feed,themes/}*`, () => undefined);
  await app.launchApp();
  await captureScreen(page, 'feed-loading');

  await page.unrouteAll();
  await page.route(/filter=all/, route => route.fulfill({status: 500}));
  await app.launchApp();
  await page.getByRole('article').first().waitFor();
  await app.setOffline(true);
  await captureScreen(page, 'feed-offline');

  await app.selectToggle('All');
  await app.getButton('Try again').waitFor();
  await captureScreen(page, 'feed-error');
});

test('feed with the longest texts', async ({api, app, page}) => {
  await setLongestThemeTexts(api);
  const account = await api.createMember(LONGEST_HANDLE);
  await api.postDrawing(account, {image: 'tulips'});
  await app.launchApp({account});
  await captureScreen(page, 'feed-longest-texts');
});

test.describe('empty community', () => {
  test.use({isSeeded: false});

  test('feed and past themes', async ({app, page}) => {
    await app.launchApp();
    await captureScreen(page, 'feed-empty');

    await app.pressButton(/Theme coming soon/);
    await captureScreen(page, 'past-themes-empty');
  });
});
