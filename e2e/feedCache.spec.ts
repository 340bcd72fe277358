import {MEMBER_EMAIL} from './support/ApiDriver';
import {readPersistedCache} from './support/deviceSteps';
import {getCard, getCards, scrollToEnd} from './support/feedSteps';
import {expect, test} from './support/fixtures';

const DRAWING_COUNT = 1000;
const PAGE_SIZE = 20;

async function serveLongFeed(api, page) {
  const [template] = (await api.sendRequest('GET', '/feed')).items;
  await page.route(`${api.url}/feed*`, route => {
    const offset = Number(
      new URL(route.request().url()).searchParams.get('cursor'),
    );
    const items = Array.from({length: PAGE_SIZE}, (_, index) => ({
      ...template,
      id: crypto.randomUUID(),
      title: `Drawing ${offset + index + 1}`,
    }));
    const nextOffset = offset + PAGE_SIZE;
    const nextCursor = nextOffset < DRAWING_COUNT ? String(nextOffset) : null;
    return route.fulfill({json: {items, nextCursor}});
  });
}

test.describe('after a visit to the feed', () => {
  test.beforeEach(async ({api, app}) => {
    const account = await api.signIn(MEMBER_EMAIL);
    await api.postDrawing(account, {title: 'Toadstools'});
    await app.launchApp({account});
    await expect.poll(() => readPersistedCache(app)).toContain('Toadstools');
    await expect.poll(() => readPersistedCache(app)).toContain('currentStreak');
  });

  test('a warm start shows Feed and Today before any response', async ({
    api,
    app,
    page,
  }) => {
    await page.route(new RegExp(`^${api.url}/(?!dev/)`), () => undefined);

    await page.reload({waitUntil: 'commit'});

    await expect(getCard(app, 'Toadstools')).toBeVisible();
    await expect(app.getText('Things that grow')).toBeVisible();
    await app.openTab('Today');
    await expect(app.getText('15 of 15')).toBeVisible();
  });

  test('an offline start shows the saved feed under the banner', async ({
    app,
  }) => {
    await app.setOffline(true);

    await app.launchApp();

    await expect(app.getText(/^Offline/)).toBeVisible();
    await expect(getCard(app, 'Toadstools')).toBeVisible();
  });
});

test('scrolling 1,000 drawings keeps mounted cards and the persisted cache bounded', async ({
  api,
  app,
  page,
}) => {
  test.slow();
  await serveLongFeed(api, page);
  await app.launchApp();

  const mountedCardCounts = [];
  while (await getCard(app, `Drawing ${DRAWING_COUNT}`).isHidden()) {
    await scrollToEnd(app);
    mountedCardCounts.push(await getCards(app).count());
  }
  // The next day's prefetch in the persisted cache shows that it was written after the last page.
  await app.setClock('2027-01-22T09:00:00Z');
  await expect
    .poll(() => readPersistedCache(app))
    .toContain('"today","2027-01-22"');

  const {queries} = JSON.parse(await readPersistedCache(app)).clientState;
  const monthFeed = queries.find(({queryKey}) => queryKey.includes('month'));
  expect(monthFeed.state.data.pages).toHaveLength(3);
  expect(Math.max(...mountedCardCounts)).toBeLessThanOrEqual(24);
});

test('returning to the top of a long feed reloads its first page', async ({
  api,
  app,
  page,
}) => {
  await serveLongFeed(api, page);
  const cursors = [];
  page.on('request', request => {
    if (request.url().includes('filter=month')) {
      cursors.push(new URL(request.url()).searchParams.get('cursor'));
    }
  });
  await app.launchApp();
  while (cursors.length < 7) {
    await scrollToEnd(app);
  }

  await app.openTab('Feed');

  await expect.poll(() => cursors.slice(1)).toContain(null);
});
