import type {Page} from '@playwright/test';
import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {createComment} from '../support/communitySteps';
import {test} from '../support/fixtures';
import {
  buildLongestText,
  LONGEST_HANDLE,
  setLongestThemeTexts,
} from '../support/longestTexts';

async function capturePages(
  page: Page,
  origin: string,
  pathsByName: Record<string, string>,
) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${origin}${path}`);
    await captureScreen(page, `web-${name}`);
  }
}

test('public pages', async ({api, page}) => {
  const {items} = await api.sendRequest('GET', '/feed');
  await capturePages(page, api.url, {
    home: '/',
    feed: '/?filter=all#list',
    gallery: '/u/moss_ink',
    drawing: `/d/${items[0].id}`,
    comments: `/d/${items[0].id}#list`,
    privacy: '/privacy',
    terms: '/terms',
    'prize-draw-rules': '/prize-draw-rules',
    'not-found': '/u/nobody',
    'deletion-email': '/delete-account',
  });

  await page.getByLabel('Email').fill(MEMBER_EMAIL);
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').fill('0');
  await page.keyboard.press('Enter');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'web-deletion-code-refused');

  await page.getByLabel('Code').fill(await api.getLastCode(MEMBER_EMAIL));
  await page.keyboard.press('Enter');
  await page.getByLabel('Code').waitFor({state: 'detached'});
  await captureScreen(page, 'web-deletion-done');
});

test.describe('without sample data', () => {
  test.use({isSeeded: false});

  test('empty public pages', async ({api, page}) => {
    await api.createMember('new_leaf');
    await capturePages(page, api.url, {
      'home-empty': '/',
      'gallery-empty': '/u/new_leaf',
    });
  });
});

test('public pages with the longest texts', async ({api, page}) => {
  await setLongestThemeTexts(api);
  const account = await api.createMember(LONGEST_HANDLE);
  await api.sendRequest('PATCH', '/me', {
    account,
    body: {bio: buildLongestText('bio')},
  });
  const drawing = await api.postDrawing(account, {
    title: 'W'.repeat(60),
    caption: buildLongestText('caption'),
  });
  await createComment(api, account, drawing, buildLongestText('comment'));

  await capturePages(page, api.url, {
    'home-long': '/',
    'gallery-long': `/u/${account.profile.handle}`,
    'drawing-long': `/d/${drawing.id}#list`,
  });
});
