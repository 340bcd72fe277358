import {setDeviceTimeZone} from './support/deviceSteps';
import {expect, test} from './support/fixtures';
import {selectImage, submitDrawing} from './support/postingSteps';
import {openSettings, selectTimeZone} from './support/settingsSteps';

test.use({isSeeded: false, timezoneId: 'Europe/Berlin'});

/** Opens Today for a Berlin member who posted at noon on each of `januaryDays`. */
async function launchInBerlin(api, app, januaryDays, currentTime) {
  await api.setClock('2027-01-04T08:00:00Z');
  const account = await api.createMember('fern', 'Europe/Berlin');
  for (const day of januaryDays) {
    await api.setClock(`2027-01-${day}T11:00:00Z`);
    await api.postDrawing(account);
  }
  await api.setClock(currentTime);
  await app.launchApp({account, link: 'sketchtally://today'});
  return () => api.sendRequest('GET', '/me/today', {account});
}

test('after travelling west, a post counts for the local day', async ({
  api,
  app,
}) => {
  const days = ['04', '05', '06', '07', '08', '11'];
  const fetchToday = await launchInBerlin(
    api,
    app,
    days,
    '2027-01-12T21:00:00Z',
  );
  await setDeviceTimeZone(app, 'America/Los_Angeles');
  await app.pressButton('Switch');
  await expect(
    app.getText('Your days now follow Los Angeles time.'),
  ).toBeVisible();
  await app.setClock('2027-01-13T02:00:00Z');
  await submitDrawing(app);
  await app.pressButton('Done');

  expect(await fetchToday()).toMatchObject({
    currentStreak: 7,
    recentPostDates: [...days, '12'].map(day => `2027-01-${day}`),
  });
});

test("a change that would end an unposted weekday asks for that day's drawing first", async ({
  api,
  app,
  page,
}) => {
  const fetchToday = await launchInBerlin(
    api,
    app,
    ['11'],
    '2027-01-12T18:00:00Z',
  );
  await setDeviceTimeZone(app, 'Asia/Tokyo');
  await app.pressButton('Switch');
  await page
    .getByRole('alertdialog', {name: 'Keep your streak'})
    .getByRole('button', {name: 'Post drawing'})
    .click();
  await selectImage(app);
  await app.pressButton('Post');
  await app.pressButton('Done');
  await app.pressButton('Switch');

  await expect(app.getText('Wednesday 13 January')).toBeVisible();
  expect(await fetchToday()).toMatchObject({currentStreak: 2});
});

test('a declined offer leaves Today and stays in Settings', async ({
  api,
  app,
}) => {
  await launchInBerlin(api, app, [], '2027-01-12T10:00:00Z');
  await setDeviceTimeZone(app, 'Asia/Tokyo');
  await app.pressButton('No thanks');
  await expect(app.getButton('Switch')).toBeHidden();
  await openSettings(app);
  await app.pressButton(/^Switch to Tokyo time/);

  await expect(app.getButton(/^Time zone/)).toContainText('Tokyo');
});

test('a zone is found by its country', async ({api, app}) => {
  await launchInBerlin(api, app, [], '2027-01-12T10:00:00Z');
  await openSettings(app);
  await selectTimeZone(app, ' INDIA');

  await expect(app.getButton(/^Time zone/)).toContainText('Kolkata');
});
