import {drawEveryEligibleMember, launchAtAdmin} from './support/adminSteps';
import {MEMBER_EMAIL} from './support/ApiDriver';
import {setPermission} from './support/deviceSteps';
import {expect, test} from './support/fixtures';

const ELIGIBLE_HANDLES = [
  'bluewash',
  'citrus_88',
  'dry_brush',
  'gesso',
  'moss_ink',
];

function getDisplayedTitles(page) {
  return page.evaluate(() =>
    window.preview.getDisplayedNotifications().map(({title}) => title),
  );
}

test('a draw of two from five stores two distinct winners, who see a notice', async ({
  api,
  app,
}) => {
  const account = await launchAtAdmin(app, api);
  await app.selectToggle('Draws');
  await expect(app.getText('5 members drew every weekday')).toBeVisible();

  await app.pressButton('Increase winners');
  await app.pressButton('Run draw');
  await app.confirmDialog('Run draw');

  await expect(app.getText('2 winners picked from 5 members')).toBeVisible();
  const {winners} = await api.sendRequest('GET', '/admin/draws/2026-12', {
    account,
  });
  expect(new Set(winners.map(winner => winner.id)).size).toBe(2);
  for (const winner of winners) {
    expect(ELIGIBLE_HANDLES).toContain(winner.handle);
    await expect(app.getText(winner.email)).toBeVisible();
  }
  for (const winner of winners) {
    await app.launchApp({account: await api.signIn(winner.email)});
    await expect(app.getText('You won!')).toBeVisible();
  }
});

test('the winners stay on screen when a later month has closed meanwhile', async ({
  api,
  app,
}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle('Draws');
  await app.pressButton('Run draw');
  await app.setClock('2027-02-02T08:00:00Z');

  await app.confirmDialog('Run draw');

  await app.getButton(/^February 2027/).waitFor();
  await expect(app.getText('1 winner picked from 5 members')).toBeVisible();
});

test('cancelling the confirmation runs no draw', async ({api, app}) => {
  const account = await launchAtAdmin(app, api);
  await app.selectToggle('Draws');

  await app.pressButton('Run draw');
  await app.pressButton('Cancel');

  const draw = await api.sendRequest('GET', '/admin/draws/2026-12', {account});
  expect(draw.state).toBe('closed');
});

test('a typed winner count out of range is explained', async ({api, app}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle('Draws');

  await app.getField('Winners').fill('6');

  await expect(app.getText('Choose from 1 to 5 winners.')).toBeVisible();
  await expect(app.getButton('Run draw')).toBeDisabled();
});

test('a draw that another admin ran first is shown instead', async ({
  api,
  app,
}) => {
  await launchAtAdmin(app, api);
  await app.selectToggle('Draws');
  await app.pressButton('Run draw');
  await drawEveryEligibleMember(api);

  await app.confirmDialog('Run draw');

  await expect(
    app.getText("That month's draw has already been run."),
  ).toBeVisible();
  await expect(app.getText('5 winners picked from 5 members')).toBeVisible();
});

test('a win is celebrated once and stays in Activity', async ({api, app}) => {
  await drawEveryEligibleMember(api);
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.pressButton('Done');

  await app.launchApp();
  await app.pressButton(/^Activity/);

  await expect(app.getButton(/December.*prize draw/)).toBeVisible();
});

test('a win shows a local notification where allowed', async ({
  api,
  app,
  page,
}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await setPermission(app, 'notifications', 'granted');

  await drawEveryEligibleMember(api);

  await expect.poll(() => getDisplayedTitles(page)).toEqual(['You won!']);
});

test("Today's badge opens the prize and the latest winners", async ({
  api,
  app,
}) => {
  await drawEveryEligibleMember(api);
  await app.launchApp({account: await api.createMember('newcomer')});
  await app.openTab('Today');

  await app.pressButton(/prize draw/);

  await expect(app.getText(/A pocket watercolour set/)).toBeVisible();
  await expect(app.getText("December's winners")).toBeVisible();
  await expect(app.getButton('bluewash')).toBeVisible();
});
