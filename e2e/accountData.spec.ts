import fs from 'node:fs';
import {MEMBER_EMAIL} from './support/ApiDriver';
import type {AppDriver} from './support/AppDriver';
import {readStorage} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {dropNextResponse} from './support/networkFaults';
import {submitDrawing} from './support/postingSteps';
import {runServerCommand} from './support/serverCommands';
import {openSettings} from './support/settingsSteps';

async function deleteAccount(app: AppDriver) {
  await openSettings(app);
  await app.pressButton('Delete account');
  await app.getField('Type moss_ink to confirm').fill('Moss_Ink ');
  await app.pressButton('Delete my account');
  await app.getText(/Your account is deleted/).waitFor();
}

test.beforeEach(async ({api, app}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
});

test('deleting the account signs out, and its gallery is not found', async ({
  api,
  app,
  page,
}) => {
  await deleteAccount(app);

  await expect(app.getButton('Join')).toBeVisible();
  await page.goto(`${api.url}/u/moss_ink`);
  await expect(page.getByRole('heading', {name: 'Not found'})).toBeVisible();
});

test('deleting the account drops its queued uploads', async ({
  api,
  app,
  page,
}) => {
  await page.route(`${api.url}/drawings`, route =>
    route.fulfill({status: 503}),
  );
  await submitDrawing(app, {title: 'Unsent sketch'});
  await expect.poll(() => readStorage(app)).toContain('Unsent sketch');

  await deleteAccount(app);

  expect(await readStorage(app)).not.toContain('Unsent sketch');
});

test('a deletion whose response is lost does not ask for a new sign-in', async ({
  app,
  page,
}) => {
  await dropNextResponse(page, 'DELETE', /\/me\?/);

  await deleteAccount(app);

  await expect(app.getButton('Join')).toBeVisible();
});

test('the export hands every drawing to the share sheet', async ({
  api,
  app,
  page,
}, testInfo) => {
  await openSettings(app);

  const download = page.waitForEvent('download');
  await app.pressButton('Download my data');

  const outputDirectory = testInfo.outputPath('export');
  const archivePath = await (await download).path();
  await runServerCommand([
    'python',
    '-m',
    'zipfile',
    '--extract',
    archivePath,
    outputDirectory,
  ]);
  const {stats} = await api.sendRequest('GET', '/users/moss_ink');
  expect(fs.readdirSync(`${outputDirectory}/drawings`)).toHaveLength(
    stats.drawingCount,
  );
});
