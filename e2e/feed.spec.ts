import {MEMBER_EMAIL} from './support/ApiDriver';
import {waitForLiveSocket} from './support/communitySteps';
import {
  getCard,
  getCards,
  getFirstCardLabel,
  scrollToEnd,
} from './support/feedSteps';
import {expect, test} from './support/fixtures';

test("a visitor sees the theme, the day's idea, drawings and Join", async ({
  app,
}) => {
  await app.launchApp();

  await expect(app.getText('Things that grow')).toBeVisible();
  await expect(app.getText('Today: Mushrooms')).toBeVisible();
  await expect(getCards(app).first()).toBeVisible();
  await expect(app.getButton('Join')).toBeVisible();
});

test('the streak chip opens Today', async ({api, app}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});

  await app.pressButton(/^\d+ day streak$/);

  await expect(app.getText('Weekdays so far')).toBeVisible();
});

test('a card opens its drawing', async ({api, app}) => {
  await api.postDrawing(await api.createMember('artist'), {
    title: 'Toadstools',
    caption: 'A very wet brush.',
  });
  await app.launchApp();

  await getCard(app, 'Toadstools').getByText('artist').click();

  await expect(app.getText('A very wet brush.')).toBeVisible();
});

test('"New drawings" returns to the top and shows the new one first', async ({
  api,
  app,
}) => {
  const artist = await api.createMember('artist');
  await Promise.all([waitForLiveSocket(app.page), app.launchApp()]);
  await getCards(app).first().waitFor();
  await scrollToEnd(app);
  await api.postDrawing(artist, {title: 'Toadstools'});

  await app.pressButton('New drawings');

  await expect(getCard(app, 'Toadstools')).toBeInViewport();
  expect(await getFirstCardLabel(app)).toBe('Toadstools by artist, 0 comments');
  await expect(app.getButton('New drawings')).toBeHidden();
});

test('pressing the active tab scrolls to the top', async ({app}) => {
  await app.launchApp();
  await getCards(app).first().waitFor();
  await scrollToEnd(app);
  await expect(app.getText('Things that grow')).not.toBeInViewport();

  await app.openTab('Feed');

  await expect(app.getText('Things that grow')).toBeInViewport();
});

test('a page that failed to load can be retried', async ({app, page}) => {
  const laterPagePattern = /\/feed\?.*cursor=/;
  await page.route(laterPagePattern, route =>
    route.fulfill({status: 503, json: {code: 'service_unavailable'}}),
  );
  await app.launchApp();
  await getCards(app).first().waitFor();
  await scrollToEnd(app);
  await app.getText("We couldn't load more.").waitFor();
  await page.unroute(laterPagePattern);

  const laterPage = page.waitForResponse(laterPagePattern);
  await app.pressButton('Try again');

  expect((await laterPage).status()).toBe(200);
  await expect(app.getText("We couldn't load more.")).toBeHidden();
});

test("the banner leads to an earlier theme's drawings", async ({api, app}) => {
  const {items} = await api.sendRequest('GET', '/themes/2026-12/drawings');
  await app.launchApp();

  await app.pressButton(/Things that grow/);
  await app.pressButton(/Out for a walk/);

  await expect
    .poll(() => getFirstCardLabel(app))
    .toContain(`${items[0].title} by ${items[0].artist.handle}`);
});

test.describe('in an empty community', () => {
  test.use({isSeeded: false});

  test('a month without a theme says "Theme coming soon"', async ({app}) => {
    await app.launchApp();

    await expect(app.getText('Theme coming soon')).toBeVisible();
  });

  test('the empty feed sends a visitor to sign-up', async ({app}) => {
    await app.launchApp();

    await app.pressButton('Post drawing');

    await expect(app.getField('Email')).toBeVisible();
  });

  test('each filter lists its own period', async ({api, app}) => {
    const artist = await api.createMember('artist');
    for (const date of ['2027-01-29', '2027-02-01', '2027-02-02']) {
      await api.setClock(`${date}T12:00:00Z`);
      await api.postDrawing(artist);
    }
    await app.launchApp();
    await expect(getCards(app)).toHaveCount(2);

    await app.selectToggle('Today');
    await expect(getCards(app)).toHaveCount(1);

    await app.selectToggle('All');
    await expect(getCards(app)).toHaveCount(3);
  });

  test('"Today" starts empty at midnight', async ({api, app}) => {
    await api.postDrawing(await api.createMember('artist'));
    await app.launchApp();
    await app.selectToggle('Today');
    await getCards(app).waitFor();

    await app.setClock('2027-01-22T00:01:00Z');

    await expect(app.getText(/No drawings yet today/)).toBeVisible();
  });
});
