import {expect, test} from './support/fixtures';
import {submitDrawing} from './support/postingSteps';
import {
  createMemberWithPosts,
  getCalendarDay,
  getStreakHeading,
  openToday,
} from './support/todaySteps';

const MONDAY = '2027-01-11';
const MONDAY_TO_FRIDAY = [11, 12, 13, 14, 15].map(day => `2027-01-${day}`);

test.use({isSeeded: false});

function deleteCachedResponses() {
  Object.keys(localStorage)
    .filter(key => key.startsWith('cache:'))
    .forEach(key => localStorage.removeItem(key));
}

test('a Monday post after a skipped weekend makes the streak 6', async ({
  api,
  app,
}) => {
  const {account} = await createMemberWithPosts(api, MONDAY_TO_FRIDAY);
  await api.setClock('2027-01-18T12:00Z');
  await openToday(app, account);

  await submitDrawing(app);

  await expect(getStreakHeading(app)).toHaveAccessibleName('6 day streak');
  await app.pressButton('Done');
  await expect(getStreakHeading(app)).toHaveAccessibleName(
    '6 day streak, best 6',
  );
});

test('a skipped Tuesday is marked missed and keeps the best streak', async ({
  api,
  app,
}) => {
  const {account} = await createMemberWithPosts(api, [MONDAY]);
  await api.setClock('2027-01-13T09:00Z');

  await openToday(app, account);

  await expect(getStreakHeading(app)).toHaveAccessibleName(
    '0 day streak, best 1',
  );
  await expect(getCalendarDay(app, 'Tuesday 12 January, missed')).toBeVisible();
});

test('resuming offline on the next morning opens that day', async ({
  api,
  app,
  page,
}) => {
  const {account} = await createMemberWithPosts(api, [MONDAY]);
  await openToday(app, account);
  await app.setOffline(true);

  await app.setClock('2027-01-12T08:00Z');

  await expect(app.getText('Tuesday 12 January')).toBeVisible();
  await app.pressButton('Post drawing');
  await expect(page.getByRole('checkbox', {name: /Free draw/})).toBeEnabled();
});

for (const [name, currentTime] of [
  ['the next weekday', '2027-01-29T08:00Z'],
  ['a weekend after a missed day', '2027-01-30T08:00Z'],
  ['the first day of the next month', '2027-02-01T08:00Z'],
  ['the month after next', '2027-03-10T08:00Z'],
]) {
  test(`the offline rollover to ${name} shows what the server then sends`, async ({
    api,
    app,
    page,
  }) => {
    const {account} = await createMemberWithPosts(api, [
      '2027-01-27',
      '2027-01-28',
    ]);
    await openToday(app, account);
    await app.setOffline(true);
    await app.setClock(currentTime);
    await app.getButton('Post drawing').waitFor();
    const readScreen = () => page.locator('#root').ariaSnapshot();
    const rolledOverScreen = await readScreen();

    await app.setOffline(false);
    await page.addInitScript(deleteCachedResponses);
    await openToday(app, await api.signIn(account.profile.email));
    await app.setOffline(true);

    await expect.poll(readScreen).toBe(rolledOverScreen);
  });
}

test('a queued drawing holds the streak past midnight', async ({api, app}) => {
  const {account} = await createMemberWithPosts(api, [MONDAY]);
  await api.setClock('2027-01-12T22:00Z');
  await openToday(app, account);
  await app.setOffline(true);
  await submitDrawing(app);
  await getCalendarDay(app, 'Tuesday 12 January, waiting to upload').waitFor();

  await app.setClock('2027-01-13T08:00Z');

  await expect(app.getText('Wednesday 13 January')).toBeVisible();
  await expect(getStreakHeading(app)).toHaveAccessibleName(
    '1 day streak, best 1',
  );
});

test('a posted day of an earlier month opens its drawing', async ({
  api,
  app,
}) => {
  const {account} = await createMemberWithPosts(api, [
    '2026-12-31',
    '2027-01-01',
  ]);
  await openToday(app, account);

  await app.pressButton('Previous month');
  await app.pressButton('Thursday 31 December, posted');

  await expect(app.getText('Study of pears')).toBeVisible();
});

test('with motion, the number counts up and the stroke is drawn', async ({
  api,
  app,
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});
  const {account} = await createMemberWithPosts(
    api,
    MONDAY_TO_FRIDAY.slice(0, 3),
  );
  await api.setClock('2027-01-14T12:00Z');
  await openToday(app, account);

  await submitDrawing(app);

  await expect(getStreakHeading(app)).toHaveText('4day streak');
  await expect(page.locator('path[stroke-dasharray]')).toHaveAttribute(
    'stroke-dashoffset',
    '0',
  );
});

test('a visitor is invited to join', async ({app}) => {
  await app.launchApp();
  await app.openTab('Today');

  await app.pressButton('Join');

  await expect(app.getField('Email')).toBeVisible();
});
