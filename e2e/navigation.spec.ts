import {expect, test} from './support/communityFixtures';
import {readPersistedCache} from './support/deviceSteps';
import {getCard} from './support/feedSteps';

test('a double tap on a card opens its drawing once', async ({
  app,
  drawing,
}) => {
  await app.launchApp();

  // On a phone, the card stays under the finger while the next screen slides in.
  await app.getButton(new RegExp(`^${drawing.title}`)).evaluate(card => {
    card.click();
    card.click();
  });
  await app.pressButton('Back');

  await expect(app.getButton('Join')).toBeVisible();
});

test.describe('offline, a screen that has not opened before', () => {
  test.beforeEach(async ({app, artist, drawing}) => {
    await app.launchApp({account: artist});
    await getCard(app, drawing.title).waitFor();
    for (const keyText of [
      '"feed","all"',
      '"galleries"',
      '"member","moss_ink"',
    ]) {
      await expect.poll(() => readPersistedCache(app)).toContain(keyText);
    }
    await app.setOffline(true);
  });

  test('shows another filter of the feed', async ({app, drawing}) => {
    await app.selectToggle('All');

    await expect(getCard(app, drawing.title)).toBeVisible();
  });

  test("shows the member's gallery", async ({app, drawing}) => {
    await app.openTab('Gallery');

    await expect(app.getButton(drawing.title)).toBeVisible();
  });
});
