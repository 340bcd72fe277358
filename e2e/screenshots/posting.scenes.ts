import type {ApiDriver} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {createChallenge} from '../support/challengeSteps';
import {setPermission} from '../support/deviceSteps';
import {test} from '../support/fixtures';
import {writeTransparentLineArt} from '../support/imageFiles';
import {selectImage, submitDrawing} from '../support/postingSteps';

async function createMemberWithChallenges(api: ApiDriver, names: string[]) {
  const account = await api.createMember('newcomer');
  for (const name of names) {
    await createChallenge(api, account, {name, target: 100});
  }
  return account;
}

test('post drawing', async ({api, app, page}) => {
  const account = await createMemberWithChallenges(api, ['100 heads', 'Hands']);
  await app.launchApp({account});
  await app.openTab('Post');
  await captureScreen(page, 'post-empty');

  await setPermission(app, 'photos', 'denied');
  await app.pressButton('Pick from library');
  await captureScreen(page, 'post-access-denied');

  await selectImage(app, undefined, 'Take a photo instead');
  await app.getButton('Crop again').waitFor();
  await app.getField('Title').fill('After the rain');
  await app.getField('Caption').fill('Fineliner and a very wet brush.');
  await captureScreen(page, 'post-filled');

  await app.pressButton('Close');
  await captureScreen(page, 'post-discard-confirmation');
  await app.pressButton('Keep editing');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 3000,
  });
  await app.pressButton('Post');
  await app.getText(/^[1-9]\d?%$/).waitFor();
  await captureScreen(page, 'post-uploading');

  await app.pressButton('Close');
  await app.openTab('Today');
  await captureScreen(page, 'queue-uploading');
});

test('post drawing with the longest texts', async ({api, app, page}) => {
  const account = await createMemberWithChallenges(api, ['W'.repeat(40)]);
  await api.postDrawing(account);
  await app.launchApp({account});
  await app.openTab('Post');
  await selectImage(app, await writeTransparentLineArt());
  await app.getButton('Crop again').waitFor();
  await app.getField('Title').fill('W'.repeat(61));
  await app.getField('Caption').fill('Wet brush '.repeat(50));
  await app.pressButton('Post');
  await captureScreen(page, 'post-invalid');
});

test('upload queue', async ({api, app, page}) => {
  await app.launchApp({account: await api.createMember('newcomer')});
  await app.openTab('Today');
  await app.getText('Weekdays so far').waitFor();
  await app.setOffline(true);
  await submitDrawing(app);
  await app.getText('Waiting for connection').waitFor();
  await captureScreen(page, 'queue-waiting');

  await app.openTab('Post');
  await captureScreen(page, 'post-posted-today');
  await app.pressButton('Close');

  await page.route(`${api.url}/drawings`, route => route.abort());
  await app.setOffline(false);
  await app.getText('Upload failed – retry').waitFor({timeout: 60_000});
  await captureScreen(page, 'queue-failed');

  await page.unroute(`${api.url}/drawings`);
  await app.setClock('2027-01-25T09:00:00Z');
  await app.pressButton('Retry');
  await app.getButton('Edit').waitFor();
  await captureScreen(page, 'queue-refused');

  await app.pressButton('Options for this upload');
  await captureScreen(page, 'queue-menu');
});
