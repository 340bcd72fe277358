import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {
  chooseChallengeOption,
  createChallenge,
  openChallenge,
  openChallengesTab,
} from '../support/challengeSteps';
import {test} from '../support/fixtures';

const LIST_URL_PATTERN = /\/challenges\?/;
const LONGEST_NAME = 'W'.repeat(40);

test('challenges in progress', async ({api, app, page}) => {
  await openChallengesTab(app, await api.signIn(MEMBER_EMAIL));
  await app.getText('100 heads').waitFor();
  await captureScreen(page, 'challenges');

  await openChallenge(app, '31-day ink');
  await captureScreen(page, 'challenge');

  await app.pressButton('Challenge options');
  await captureScreen(page, 'challenge-menu');

  await app.pressButton('Edit challenge');
  await captureScreen(page, 'challenge-edit');

  await app.pressButton('Close');
  await chooseChallengeOption(app, 'Pause');
  await app.getButton('Resume').waitFor();
  await app.setOffline(true);
  await app.pressButton('Resume');
  await captureScreen(page, 'challenge-paused-error-toast');
});

test('completed challenge', async ({api, app, page}) => {
  await openChallengesTab(app, await api.signIn(MEMBER_EMAIL));
  await app.selectToggle('Completed');
  await app.getText('Six leaf studies').waitFor();
  await captureScreen(page, 'challenges-completed');

  await openChallenge(app, 'Six leaf studies');
  await captureScreen(page, 'challenge-completed');
});

test('ended, upcoming and longest challenges', async ({api, app, page}) => {
  const account = await api.signIn('citrus@example.com');
  await createChallenge(api, account, {startDate: '2027-02-01'});
  await createChallenge(api, account, {
    name: LONGEST_NAME,
    type: 'daily',
    target: 1000,
    endDate: '2029-09-30',
  });
  await openChallengesTab(app, account);
  await app.getText('Ended').waitFor();
  await captureScreen(page, 'challenges-states');

  await openChallenge(app, LONGEST_NAME);
  await captureScreen(page, 'challenge-longest-empty');

  await app.pressButton('Back');
  await app.setOffline(true);
  await openChallenge(app, 'A week of flowers');
  await captureScreen(page, 'challenge-ended-offline');
});

test.describe('without challenges', () => {
  test.use({isSeeded: false});

  test('visitor', async ({app, page}) => {
    await openChallengesTab(app);
    await captureScreen(page, 'challenges-visitor');
  });

  test('loading, error and empty list', async ({api, app, page}) => {
    await page.route(LIST_URL_PATTERN, () => undefined);
    await openChallengesTab(app, await api.createMember('newcomer'));
    await captureScreen(page, 'challenges-loading');

    await page.route(LIST_URL_PATTERN, route => route.fulfill({status: 500}));
    await app.selectToggle('Archived');
    await app.getButton('Try again').waitFor();
    await captureScreen(page, 'challenges-error');

    await page.unrouteAll();
    await openChallengesTab(app);
    await app.getButton('Start a challenge').waitFor();
    await captureScreen(page, 'challenges-empty');
  });

  test('form', async ({api, app, page}) => {
    await openChallengesTab(app, await api.createMember('newcomer'));
    await app.pressButton('New challenge');
    await captureScreen(page, 'challenge-form');

    await app.selectToggle('31-day ink');
    await app.getField('Target').fill('1000');
    await app.pressButton('Start challenge');
    await captureScreen(page, 'challenge-form-error');
  });
});
