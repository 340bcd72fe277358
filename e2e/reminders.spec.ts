import {getSystemCalls, setPermission} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {submitDrawing} from './support/postingSteps';
import {openSettings, selectTimeZone, signOut} from './support/settingsSteps';

// Each test starts on Thursday 2027-01-21 at 16:00 in Berlin.
test.use({isSeeded: false, timezoneId: 'Europe/Berlin'});

function getTriggerTimes(page, list = 'getScheduledNotifications') {
  return page.evaluate(
    method =>
      window.preview[method]()
        .filter(({id}) => id.startsWith('reminder-'))
        .map(({triggerTime}) => triggerTime.slice(0, 16))
        .sort(),
    list,
  );
}

async function expectNextReminder(page, expectedTime) {
  await expect
    .poll(async () => (await getTriggerTimes(page))[0])
    .toBe(expectedTime);
}

test.describe('without a reminder', () => {
  test.beforeEach(async ({api, app}) => {
    await app.launchApp({
      account: await api.createMember('fern', 'Europe/Berlin'),
    });
  });

  test('Settings turns it on at the chosen time', async ({app, page}) => {
    await openSettings(app);
    await page.getByRole('switch', {name: 'Weekday reminder'}).click();
    await app.pressButton(/^Reminder time/);
    await page.getByRole('dialog').locator('input').fill('20:15');
    await app.pressButton('Done');

    await expect(app.getButton(/^Reminder time/)).toContainText('20:15');
    await expectNextReminder(page, '2027-01-21T19:15');
  });

  test('turning it on offline fails visibly', async ({app, page}) => {
    await openSettings(app);
    await app.setOffline(true);
    await page.getByRole('switch').click();

    await expect(app.getText(/couldn't reach Sketchtally/)).toBeVisible();
    await expect(page.getByRole('switch')).not.toBeChecked();
  });

  test('accepting the offer after the first post turns it on', async ({
    app,
    page,
  }) => {
    await submitDrawing(app);
    await app.pressButton('Done');
    await app.pressButton('Remind me');

    await expectNextReminder(page, '2027-01-22T18:00');
    await expect(app.getButton('Remind me')).toBeHidden();
  });

  test('a declined offer does not return after a restart', async ({app}) => {
    await submitDrawing(app);
    await app.pressButton('Done');
    await app.pressButton('No thanks');
    await app.launchApp({link: 'sketchtally://today'});

    await expect(app.getText('Weekdays so far')).toBeVisible();
    await expect(app.getButton('Remind me')).toBeHidden();
  });
});

test.describe('with a reminder at 18:00', () => {
  test.beforeEach(async ({api, app, page}) => {
    const account = await api.createMember('fern', 'Europe/Berlin');
    await api.sendRequest('PATCH', '/me', {
      account,
      body: {reminderTime: '18:00'},
    });
    await app.launchApp({account});
    await setPermission(app, 'notifications', 'granted');
    await expectNextReminder(page, '2027-01-21T17:00');
  });

  test("after Friday's post and 8 days closed, only the following weekdays had one", async ({
    api,
    app,
    page,
  }) => {
    await app.setClock('2027-01-22T09:00:00Z');
    await submitDrawing(app);
    await app.pressButton('Done');
    await page.goto('about:blank');
    await api.setClock('2027-01-30T20:00:00Z');
    await app.launchApp();

    const displayedTimes = await getTriggerTimes(
      page,
      'getDisplayedNotifications',
    );
    expect(displayedTimes.filter(time => time > '2027-01-22')).toEqual(
      [25, 26, 27, 28, 29].map(day => `2027-01-${day}T17:00`),
    );
  });

  test("a queued theme post cancels the day's reminder", async ({
    app,
    page,
  }) => {
    await app.setOffline(true);
    await submitDrawing(app);

    await expectNextReminder(page, '2027-01-22T17:00');
  });

  test('after a change to Tokyo, every reminder is at 18:00 there', async ({
    app,
    page,
  }) => {
    await openSettings(app);
    await selectTimeZone(app, 'Tokyo');

    await expectNextReminder(page, '2027-01-22T09:00');
    const triggerTimes = await getTriggerTimes(page);
    expect(triggerTimes.filter(time => !time.endsWith('T09:00'))).toEqual([]);
  });

  test('pressing the reminder opens Post drawing', async ({app, page}) => {
    await app.setClock('2027-01-21T17:01:00Z');
    await page.evaluate(() =>
      window.preview.pressNotification('reminder-2027-01-21'),
    );

    await expect(app.getButton('Pick from library')).toBeVisible();
  });

  test('turning it off cancels every reminder', async ({app, page}) => {
    await openSettings(app);
    await page.getByRole('switch').click();

    await expect.poll(() => getTriggerTimes(page)).toEqual([]);
  });

  test('signing out cancels every reminder', async ({app, page}) => {
    await signOut(app);

    await expect.poll(() => getTriggerTimes(page)).toEqual([]);
  });

  test('with notifications denied, it is off and links to the system settings', async ({
    app,
    page,
  }) => {
    await openSettings(app);
    await setPermission(app, 'notifications', 'denied');
    await app.pressButton(/Open settings/);

    await expect(page.getByRole('switch')).not.toBeChecked();
    await expect(app.getButton(/^Reminder time/)).toBeDisabled();
    expect(await getSystemCalls(app)).toMatchObject([{type: 'openSettings'}]);
  });
});
