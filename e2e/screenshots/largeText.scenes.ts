import {launchAtAdmin} from '../support/adminSteps';
import {MEMBER_EMAIL} from '../support/ApiDriver';
import type {AppDriver} from '../support/AppDriver';
import {captureScreen} from '../support/captureScreen';
import {openChallenge, openChallengesTab} from '../support/challengeSteps';
import {getCards} from '../support/feedSteps';
import {test} from '../support/fixtures';
import {emulateFontScale} from '../support/fontScale';
import {launchAtOwnGallery} from '../support/gallerySteps';
import {submitDrawing} from '../support/postingSteps';
import {setDeviceTimeZone} from '../support/deviceSteps';
import {requestCode} from '../support/signInSteps';
import {openToday} from '../support/todaySteps';

const FONT_SCALE = 2;
// The narrow viewport is tall, to show the content that a small phone scrolls to.
const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 1400},
];

function captureLargeText(app: AppDriver, name: string) {
  return captureScreen(app.page, `large-text-${name}`, VIEWPORTS);
}

test.beforeEach(({page}) => emulateFontScale(page, FONT_SCALE));

test('joining with large text', async ({api, app}) => {
  await app.launchApp();
  await app.openTab('Today');
  await captureLargeText(app, 'visitor');

  await app.pressButton('Join');
  await captureLargeText(app, 'sign-in-email');

  await requestCode(app, 'new@example.com');
  await app.getField('Code').fill('482');
  await captureLargeText(app, 'sign-in-code');

  await app.getField('Code').fill(await api.getLastCode('new@example.com'));
  await app.getField('Handle').fill('new_leaf');
  await captureLargeText(app, 'sign-in-handle');
});

test('the community with large text', async ({api, app}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await getCards(app).first().waitFor();
  await captureLargeText(app, 'feed');

  await getCards(app).first().click();
  await captureLargeText(app, 'drawing');

  await app.pressButton('Drawing options');
  await app.pressButton('Report');
  await captureLargeText(app, 'report');

  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/^Activity/);
  await captureLargeText(app, 'activity');
});

test('posting with large text', async ({api, app}) => {
  await openToday(app, await api.signIn(MEMBER_EMAIL));
  await captureLargeText(app, 'today');

  await app.openTab('Post');
  await captureLargeText(app, 'post');

  await app.pressButton('Close');
  await setDeviceTimeZone(app, 'Europe/Berlin');
  await submitDrawing(app, {challengeNames: ['100 heads']});
  await app.getButton('Done').waitFor();
  await captureLargeText(app, 'posted');

  await app.pressButton('Done');
  await app.setOffline(true);
  await submitDrawing(app, {challengeNames: ['100 heads']});
  await app.getText('Waiting for connection').waitFor();
  await captureLargeText(app, 'today-queued');
});

test('challenges with large text', async ({api, app}) => {
  await openChallengesTab(app, await api.signIn(MEMBER_EMAIL));
  await captureLargeText(app, 'challenges');

  await openChallenge(app, '31-day ink');
  await captureLargeText(app, 'challenge');

  await app.pressButton('Back');
  await app.pressButton('New challenge');
  await app.selectToggle('31-day ink');
  await captureLargeText(app, 'challenge-form');
});

test('the gallery and settings with large text', async ({api, app}) => {
  await launchAtOwnGallery(app, await api.signIn(MEMBER_EMAIL));
  await captureLargeText(app, 'gallery');

  await app.pressButton('See all');
  await captureLargeText(app, 'achievements');

  await app.pressButton('Back');
  await app.pressButton('Settings');
  await captureLargeText(app, 'settings');

  await app.pressButton('Sign out');
  await captureLargeText(app, 'confirmation');
});

test('admin with large text', async ({api, app}) => {
  await launchAtAdmin(app, api);
  await captureLargeText(app, 'admin-themes');

  await app.selectToggle(/Reports/);
  await captureLargeText(app, 'admin-reports');

  await app.selectToggle('Draws');
  await captureLargeText(app, 'admin-draws');
});
