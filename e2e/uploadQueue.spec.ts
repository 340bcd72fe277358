import type {ApiDriver} from './support/ApiDriver';
import {createChallenge} from './support/challengeSteps';
import {setPermission} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {dropUploadResponses} from './support/networkFaults';
import {submitDrawing} from './support/postingSteps';

const WAITING_TEXT = 'Waiting for connection';

async function expectDrawings(api: ApiDriver, expectedDrawings: object[]) {
  await expect
    .poll(() => api.sendRequest('GET', '/users/newcomer/drawings'))
    .toMatchObject({items: expectedDrawings});
}

test.describe('a drawing posted offline on Thursday', () => {
  test.beforeEach(async ({api, app}) => {
    await app.launchApp({account: await api.createMember('newcomer')});
    await app.setOffline(true);
    await submitDrawing(app, {title: 'Fern'});
    await expect(app.getText(WAITING_TEXT)).toBeVisible();
  });

  test('counts for Thursday after a reconnect on Friday', async ({
    api,
    app,
  }) => {
    await app.setClock('2027-01-22T09:00:00Z');
    await app.setOffline(false);

    await expect(app.getText('Counted for Thursday 21 January.')).toBeVisible();
    await app.pressButton('Done');
    await expect(app.getText('Saved for Thursday 21 January')).toBeHidden();
    await expectDrawings(api, [{title: 'Fern', localDate: '2027-01-21'}]);
  });

  test('celebrates its achievement once the open form has closed', async ({
    api,
    app,
  }) => {
    await app.openTab('Challenges');
    await app.pressButton('New challenge');
    await app.setOffline(false);
    await expectDrawings(api, [{title: 'Fern'}]);

    await app.pressButton('Close');

    await expect(app.getText('First drawing')).toBeVisible();
  });

  // A reload revokes the object URLs of the picker's and the cropper's files.
  test("survives a restart and the loss of the picker's file", async ({
    api,
    app,
  }) => {
    await api.setClock('2027-01-22T09:00:00Z');
    await app.launchApp();
    await app.setOffline(false);

    await expectDrawings(api, [{title: 'Fern', localDate: '2027-01-21'}]);
  });

  test('holds the theme option until midnight', async ({app, page}) => {
    await app.openTab('Post');
    await expect(
      page.getByRole('checkbox', {name: 'Posted today'}),
    ).toBeDisabled();

    await app.setClock('2027-01-22T08:00:00Z');

    await expect(
      page.getByRole('checkbox', {name: 'keeps your streak'}),
    ).toBeChecked();
  });

  test('is refused on Monday, kept, and can be posted for that day', async ({
    api,
    app,
  }) => {
    await app.setClock('2027-01-25T09:00:00Z');
    await app.setOffline(false);
    await expect(app.getText('21 January has closed')).toBeVisible();

    await app.pressButton('Edit');
    await app.pressButton('Post');

    await app.pressButton('Done');
    await expect(app.getButton('Edit')).toBeHidden();
    await expectDrawings(api, [{title: 'Fern', localDate: '2027-01-25'}]);
  });

  test('waits for its owner while another account is signed in', async ({
    api,
    app,
  }) => {
    await app.launchApp({account: await api.createMember('flatmate')});
    await app.openTab('Today');
    await expect(app.getText(WAITING_TEXT)).toBeHidden();
    await app.setOffline(false);

    await app.launchApp({account: await api.signIn('newcomer@example.com')});

    await expectDrawings(api, [{title: 'Fern'}]);
    const {items} = await api.sendRequest('GET', '/users/flatmate/drawings');
    expect(items).toEqual([]);
  });

  test('is dropped by a confirmed Discard', async ({app}) => {
    await app.pressButton('Options for this upload');
    await app.pressButton('Discard');
    await app.pressButton('Discard drawing');

    await expect(app.getText(WAITING_TEXT)).toBeHidden();
  });

  test('warns three hours before its date expires', async ({app, page}) => {
    await setPermission(app, 'notifications', 'granted');
    await app.launchApp();

    await expect
      .poll(() =>
        page.evaluate(() => window.preview.getScheduledNotifications()),
      )
      .toMatchObject([{triggerTime: '2027-01-22T21:00:00.000Z'}]);
  });
});

test('two lost responses leave one drawing, counted once', async ({
  api,
  app,
  page,
}) => {
  const account = await api.createMember('newcomer');
  const {id} = await createChallenge(api, account, {name: '100 heads'});
  await app.launchApp({account});
  const statuses = await dropUploadResponses(page, api.url, 2);

  await submitDrawing(app, {title: 'Fern', challengeNames: ['100 heads']});

  await expect(app.getText('First drawing')).toBeVisible();
  expect(statuses).toEqual([201, 200, 200]);
  await expectDrawings(api, [{title: 'Fern'}]);
  expect(
    await api.sendRequest('GET', `/challenges/${id}`, {account}),
  ).toMatchObject({progress: 1});
});
