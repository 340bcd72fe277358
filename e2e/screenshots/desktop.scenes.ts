import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {requestCode} from '../support/signInSteps';

const DESKTOP_VIEWPORT = {width: 1280, height: 900};

test.use({viewport: DESKTOP_VIEWPORT});

test('public pages on a desktop', async ({api, page}) => {
  const {items} = await api.sendRequest('GET', '/feed');
  const pathsByName = {
    home: '/',
    gallery: '/u/moss_ink',
    drawing: `/d/${items[0].id}`,
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(`${api.url}${path}`);
    await captureScreen(page, `desktop-${name}`, [DESKTOP_VIEWPORT]);
  }
});

test('the preview with its side panel', async ({app, page}) => {
  await app.launchApp();
  await app.pressButton('Join');
  await requestCode(app, MEMBER_EMAIL);
  await page.getByText(`for ${MEMBER_EMAIL}`).waitFor();
  await captureScreen(page, 'desktop-preview', [DESKTOP_VIEWPORT]);
});
