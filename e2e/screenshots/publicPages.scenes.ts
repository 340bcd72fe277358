import type {Page} from '@playwright/test';
import {ADMIN_EMAIL, MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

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
  const buildText = (length: number) =>
    ''.padEnd(length, 'Windowsill watercolour ');
  const theme = await api.sendRequest('GET', '/themes/2027-01');
  await api.sendRequest('PATCH', `/admin/themes/${theme.id}`, {
    account: await api.signIn(ADMIN_EMAIL),
    body: {
      title: buildText(60),
      prompt: buildText(200),
      dailyIdeas: Array(31).fill(buildText(80)),
    },
  });
  const account = await api.createMember('W'.repeat(20));
  await api.sendRequest('PATCH', '/me', {account, body: {bio: buildText(160)}});
  const drawing = await api.postDrawing(account, {
    title: 'W'.repeat(60),
    caption: buildText(500),
  });
  await api.sendRequest('POST', `/drawings/${drawing.id}/comments`, {
    account,
    body: {body: buildText(500)},
  });

  await capturePages(page, api.url, {
    'home-long': '/',
    'gallery-long': `/u/${account.profile.handle}`,
    'drawing-long': `/d/${drawing.id}#list`,
  });
});
