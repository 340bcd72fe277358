import {launchAtAdmin} from './support/adminSteps';
import {ADMIN_EMAIL, MEMBER_EMAIL} from './support/ApiDriver';
import {launchAtDrawing} from './support/communitySteps';
import {expect, test} from './support/fixtures';

test("a member's report reaches the admin's queue", async ({api, app}) => {
  const drawing = await api.postDrawing(await api.createMember('newcomer'));
  await launchAtDrawing(app, drawing, await api.signIn(MEMBER_EMAIL));
  await app.pressButton('Drawing options');
  await app.pressButton(/^Report/);

  await app.selectToggle('Not their own work');
  await app.getField('Details (optional)').fill('It is mine');
  await app.pressButton('Send report');

  await expect(
    app.getText('Thank you. An admin will take a look.'),
  ).toBeVisible();
  const {items} = await api.sendRequest('GET', '/admin/reports', {
    account: await api.signIn(ADMIN_EMAIL),
  });
  expect(items.at(-1)).toMatchObject({
    targetId: drawing.id,
    reports: [{reason: 'Not their own work: It is mine'}],
  });
});

test('a removed drawing is hidden until the removal is undone', async ({
  api,
  app,
}) => {
  const account = await launchAtAdmin(app, api);
  const {items} = await api.sendRequest('GET', '/admin/reports', {account});
  const drawingUrl = `${api.url}/drawings/${items[0].targetId}`;
  await app.selectToggle('Reports · 3');

  await app.pressButton('Remove drawing by crosshatch');
  await app.confirmDialog('Remove');

  await expect(app.getText('Reports · 2')).toBeVisible();
  expect((await fetch(drawingUrl)).status).toBe(404);

  await app.selectToggle('Resolved');
  await app.pressButton('Undo: drawing by crosshatch');

  await expect(
    app.getText(/Restored by tally_admin, 21 Jan 2027/),
  ).toBeVisible();
  expect((await fetch(drawingUrl)).status).toBe(200);
});

test('a dismissed report moves from Open to Resolved', async ({api, app}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle('Reports · 3');

  await app.pressButton('Dismiss report on drawing by crosshatch');

  await expect(app.getText(/PRINTS 50% OFF/)).toBeHidden();
  await app.selectToggle('Resolved');
  await expect(app.getText(/Dismissed by tally_admin/)).toBeVisible();
});

test('a suspended member can be reinstated', async ({api, app}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle('Reports · 3');
  await app.pressButton('More options for drawing by crosshatch');
  await app.pressButton('Suspend member');
  await app.confirmDialog('Suspend');
  await app.getText('crosshatch is suspended.').waitFor();

  await app.selectToggle('Suspended');
  await app.pressButton('Reinstate: crosshatch');

  await expect(app.getText('Nobody is suspended')).toBeVisible();
});

test('a revoked admin loses the admin screens at their next request', async ({
  api,
  app,
}) => {
  await launchAtAdmin(app, api);
  await app.getText('Reports · 3').waitFor();
  await api.runCommand('revoke-admin', ADMIN_EMAIL);

  await app.selectToggle('Draws');

  await expect(app.getButton('Sign out')).toBeVisible();
  await expect(app.getButton(/^Admin/)).toBeHidden();
});
