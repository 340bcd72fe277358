import type {Locator} from '@playwright/test';
import {getSampleImagePath, MEMBER_EMAIL} from '../support/ApiDriver';
import {writeContactSheet} from '../support/contactSheet';
import {getCards} from '../support/feedSteps';
import {expect, test} from '../support/fixtures';
import {submitDrawing} from '../support/postingSteps';
import {getStreakHeading} from '../support/todaySteps';

const SAFE_AREA_INSETS = {top: 20, bottom: 14};
const SHEET_CSS = `
  main {gap: 28px; padding: 40px; background: #dbe2ec}
  img {width: 390px; border-radius: 40px; box-shadow: 0 10px 28px rgb(2 6 23 / 16%)}`;

// The member's own time zone, so that Today offers no switch.
test.use({deviceScaleFactor: 2, timezoneId: 'Europe/Berlin'});

test("the README's image", async ({api, app, page}) => {
  /** An image is transparent until it has loaded. */
  async function captureLoadedScreen(content: Locator) {
    await content.waitFor();
    await expect(page.locator('[style*="opacity: 0;"]:visible')).toHaveCount(0);
    return page.screenshot();
  }

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.getButton(/day streak/).waitFor();
  const feed = await captureLoadedScreen(getCards(app).first());

  await app.openTab('Today');
  const today = await captureLoadedScreen(getStreakHeading(app));

  await submitDrawing(app, {imagePath: getSampleImagePath('radishes')});
  const posted = await captureLoadedScreen(
    app.getText(/^Four marks this week/),
  );

  await app.pressButton('Done');
  await app.openTab('Challenges');
  const challenges = await captureLoadedScreen(app.getText('100 heads'));

  await page.emulateMedia({colorScheme: 'dark'});
  await app.openTab('Gallery');
  const gallery = await captureLoadedScreen(app.getText('Things that grow'));

  await writeContactSheet(page, [feed, today, posted, challenges, gallery], {
    path: 'docs/images/screens.jpg',
    quality: 86,
    css: SHEET_CSS,
  });
});
