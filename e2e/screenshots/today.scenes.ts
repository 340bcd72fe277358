import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {createChallenge} from '../support/challengeSteps';
import {setDeviceTimeZone} from '../support/deviceSteps';
import {test} from '../support/fixtures';
import {setLongestThemeTexts} from '../support/longestTexts';
import {submitDrawing} from '../support/postingSteps';
import {createMemberWithPosts, openToday} from '../support/todaySteps';

async function capturePosted(app, name, options = {}) {
  await submitDrawing(app, options);
  await app.getButton('Done').waitFor();
  await captureScreen(app.page, name);
  await app.pressButton('Done');
}

test('today with a running streak', async ({api, app, page}) => {
  const account = await api.signIn(MEMBER_EMAIL);
  await openToday(app, account);
  await setDeviceTimeZone(app, account.profile.timeZone);
  await captureScreen(page, 'today');

  await capturePosted(app, 'posted');
  await captureScreen(page, 'today-posted');

  await app.pressButton('Previous month');
  await captureScreen(page, 'today-earlier-month');

  await app.setOffline(true);
  await app.pressButton('Previous month');
  await captureScreen(page, 'today-earlier-month-offline');
});

test('today with a missed day, a kept credit and a queued drawing', async ({
  api,
  app,
  page,
}) => {
  const {account, drawings} = await createMemberWithPosts(
    api,
    [13, 14, 16, 18, 19, 20].map(day => `2027-01-${day}`),
  );
  await api.sendRequest('DELETE', `/drawings/${drawings[1].id}`, {account});
  await api.setClock('2027-01-21T15:00Z');
  await openToday(app, account);
  await app.setOffline(true);
  await submitDrawing(app);
  await app.getText('Waiting for connection').waitFor();
  await captureScreen(page, 'today-queued');
});

test('a new member posts with challenges', async ({api, app, page}) => {
  const account = await api.createMember('daily_ink');
  await createChallenge(api, account, {name: 'One brave start', target: 1});
  await createChallenge(api, account, {name: '100 heads', target: 100});
  const paused = await createChallenge(api, account, {
    name: 'Every window on the street where I live',
  });
  await openToday(app, account);
  await captureScreen(page, 'today-new-member');

  await capturePosted(app, 'posted-achievements', {
    challengeNames: ['One brave start'],
  });
  await captureScreen(page, 'today-after-first-post');

  await api.sendRequest('PATCH', `/challenges/${paused.id}`, {
    account,
    body: {status: 'paused'},
  });
  await capturePosted(app, 'posted-challenge-only', {
    challengeNames: ['100 heads', paused.name],
  });
});

test('today on a weekend, with the longest idea', async ({api, app, page}) => {
  await setLongestThemeTexts(api);
  const {account} = await createMemberWithPosts(api, [
    '2027-01-21',
    '2027-01-22',
  ]);
  await api.setClock('2027-01-23T15:00Z');
  await openToday(app, account);
  await captureScreen(page, 'today-weekend');

  await capturePosted(app, 'posted-weekend');
});

test('today while loading and after an error', async ({api, app, page}) => {
  const pendingRoutes = [];
  await page.route('**/me/today', route => pendingRoutes.push(route));
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.openTab('Today');
  await captureScreen(page, 'today-loading');

  await app.setOffline(true);
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await app.getButton('Try again').waitFor();
  await captureScreen(page, 'today-error');
});

test('today for a visitor', async ({app, page}) => {
  await app.launchApp();
  await app.openTab('Today');
  await captureScreen(page, 'today-visitor');
});
