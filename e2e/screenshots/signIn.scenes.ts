import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('sign-in', async ({api, app, page}) => {
  await app.launchApp();
  await app.openTab('Post');
  await captureScreen(page, 'sign-in-email');

  await app.getField('Email').fill('new@example.com');
  await app.setOffline(true);
  await app.pressButton('Send me a code');
  await captureScreen(page, 'sign-in-offline');

  await app.setOffline(false);
  await app.pressButton('Try again');
  await app.getField('Code').waitFor();
  await captureScreen(page, 'sign-in-code');

  await app.getField('Code').fill('482916');
  await app.getText('Code not valid').waitFor();
  await captureScreen(page, 'sign-in-code-refused');

  await app.getField('Code').fill(await api.getLastCode('new@example.com'));
  await app.getField('Handle').waitFor();
  await captureScreen(page, 'sign-in-handle');

  await app.getField('Handle').fill('moss_ink');
  await app.pressButton('Start drawing');
  await captureScreen(page, 'sign-in-handle-taken');
});
