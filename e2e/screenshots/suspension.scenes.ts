import {ADMIN_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {removeContent} from '../support/communitySteps';
import {test} from '../support/fixtures';
import {launchAtOwnGallery} from '../support/gallerySteps';
import {openToday} from '../support/todaySteps';

test('a suspended member with a removed drawing', async ({api, app, page}) => {
  const account = await api.createMember('toadstool');
  const drawing = await api.postDrawing(account);
  await removeContent(api, 'drawing', drawing.id);
  await api.sendRequest('PUT', `/admin/suspensions/${account.profile.id}`, {
    account: await api.signIn(ADMIN_EMAIL),
  });
  await openToday(app, account);
  await captureScreen(page, 'suspended-today');

  await app.openTab('Post');
  await captureScreen(page, 'suspended-post');

  await launchAtOwnGallery(app);
  await app.getText('Removed').waitFor();
  await captureScreen(page, 'suspended-gallery');

  await app.pressButton('Settings');
  await captureScreen(page, 'suspended-settings');
});
