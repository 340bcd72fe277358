import {
  drawEveryEligibleMember,
  launchAtAdmin,
  openAdmin,
} from '../support/adminSteps';
import {ADMIN_EMAIL, MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {createComment, launchAtDrawing} from '../support/communitySteps';
import {test} from '../support/fixtures';
import {
  buildLongestText,
  LONGEST_HANDLE,
  setLongestThemeTexts,
} from '../support/longestTexts';

test('report form', async ({api, app, page}) => {
  const {items} = await api.sendRequest('GET', '/users/gesso/drawings');
  await launchAtDrawing(app, items[0], await api.signIn(MEMBER_EMAIL));
  await app.pressButton('Drawing options');
  await app.pressButton(/^Report/);
  await app.selectToggle('Not their own work');
  await captureScreen(page, 'report');

  await app.selectToggle('Something else');
  await app.pressButton('Send report');
  await captureScreen(page, 'report-invalid');
});

test('themes', async ({api, app, page}) => {
  await launchAtAdmin(app, api);
  await captureScreen(page, 'admin-themes');

  await app.pressButton(/Things that grow/);
  await captureScreen(page, 'theme-form');

  await app.pressButton('Close');
  await app.pressButton('New theme');
  await app.pressButton('Previous month');
  await app.pressButton('Save theme');
  await captureScreen(page, 'theme-form-invalid');
});

test('reports', async ({api, app, page}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle(/Reports/);
  await captureScreen(page, 'admin-reports');

  await app.pressButton('Suspend crosshatch');
  await app.confirmDialog('Suspend');
  await app.getText('Reports · 2').waitFor();
  await app.selectToggle('Resolved');
  await captureScreen(page, 'admin-reports-resolved');

  await app.selectToggle('Suspended');
  await captureScreen(page, 'admin-reports-suspended');
});

test('draws', async ({api, app, page}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle('Draws');
  await app.pressButton('Increase winners');
  await captureScreen(page, 'admin-draw-ready');

  await app.pressButton('Run draw');
  await captureScreen(page, 'admin-draw-confirmation');

  await app.confirmDialog('Run draw');
  await captureScreen(page, 'admin-draw-winners');

  await app.pressButton(/January 2027/);
  await captureScreen(page, 'admin-draw-open');
});

test('admin without a response', async ({api, app, page}) => {
  await page.route(`${api.url}/admin/**`, () => undefined);
  await launchAtAdmin(app, api);
  await captureScreen(page, 'admin-loading');

  await app.setOffline(true);
  await app.selectToggle('Draws');
  await captureScreen(page, 'admin-offline');
});

test('prize draw and win', async ({api, app, page}) => {
  await drawEveryEligibleMember(api);
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.getText('You won!').waitFor();
  await captureScreen(page, 'prize-won');

  await app.pressButton('Done');
  await app.openTab('Today');
  await app.pressButton(/prize draw/);
  await app.getText('How it works').waitFor();
  await captureScreen(page, 'prize-draw');

  await app.setOffline(true);
  await captureScreen(page, 'prize-draw-offline');
});

test('the longest texts', async ({api, app, page}) => {
  const account = await api.signIn(ADMIN_EMAIL);
  await setLongestThemeTexts(api);
  const author = await api.createMember(LONGEST_HANDLE);
  const comment = await createComment(
    api,
    author,
    await api.postDrawing(author),
    buildLongestText('comment'),
  );
  const report = await api.sendRequest('POST', '/reports', {
    account,
    body: {
      targetType: 'comment',
      targetId: comment.id,
      reason: buildLongestText('reportReason'),
    },
  });
  await api.sendRequest('PATCH', `/admin/reports/${report.id}`, {
    account,
    body: {status: 'dismissed'},
  });
  await launchAtAdmin(app, api);
  await captureScreen(page, 'admin-themes-longest-texts');

  await app.selectToggle(/Reports/);
  await app.selectToggle('Resolved');
  await captureScreen(page, 'admin-reports-longest-texts');

  await app.launchApp({link: 'sketchtally://today'});
  await app.pressButton(/prize draw/);
  await captureScreen(page, 'prize-draw-longest-texts');
});

test.describe('empty community', () => {
  test.use({isSeeded: false});

  test('admin and prize draw', async ({api, app, page}) => {
    const account = await api.createMember('admin');
    await api.runCommand('grant-admin', account.profile.email);
    await app.launchApp({account});
    await openAdmin(app);
    await captureScreen(page, 'admin-themes-empty');

    await app.selectToggle('Reports');
    await captureScreen(page, 'admin-reports-empty');

    await app.launchApp({link: 'sketchtally://today'});
    await app.pressButton(/prize draw/);
    await captureScreen(page, 'prize-draw-empty');
  });
});
