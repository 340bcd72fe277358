import {MEMBER_EMAIL} from './support/ApiDriver';
import {
  chooseChallengeOption,
  confirmDate,
  createChallenge,
  openChallenge,
  openChallengesTab,
} from './support/challengeSteps';
import {expect, test} from './support/fixtures';
import {selectImage, submitDrawing} from './support/postingSteps';

test('three drawings complete a challenge of three and earn the achievement', async ({
  api,
  app,
}) => {
  await openChallengesTab(app, await api.createMember('newcomer'));
  await app.pressButton('New challenge');
  await app.selectToggle('Custom');
  await app.getField('Name').fill('Three hands');
  await app.getField('Target').fill('3');
  await app.pressButton('Start challenge');
  await app.pressButton('Back');

  for (const title of ['Left hand', 'Right hand']) {
    await submitDrawing(app, {title, challengeNames: ['Three hands']});
    await app.pressButton('Done');
  }
  await submitDrawing(app, {challengeNames: ['Three hands']});

  await expect(app.getText('Challenge completed')).toBeVisible();
  await app.pressButton('Done');
  await app.openTab('Challenges');
  await app.selectToggle('Completed');
  await expect(
    app.getButton('Three hands, 3 of 3 drawings, completed'),
  ).toBeVisible();
});

test('a challenge that ended short can be extended', async ({api, app}) => {
  const account = await api.createMember('newcomer');
  await createChallenge(api, account, {type: 'daily', endDate: '2027-01-20'});
  await openChallengesTab(app, account);
  await expect(app.getText('Ended')).toBeVisible();

  await app.pressButton('Extend');
  await confirmDate(app, 'New end date');

  await expect(app.getText('Daily · ends 30 January')).toBeVisible();
});

test('a challenge started from a draft is ticked in that draft', async ({
  api,
  app,
  page,
}) => {
  const account = await api.createMember('newcomer');
  await api.postDrawing(account);
  await app.launchApp({account});
  await app.openTab('Post');
  await selectImage(app);

  await app.pressButton(/^Start a challenge/);
  await app.pressButton('Start challenge');

  await expect(page.getByRole('checkbox', {name: '100 heads'})).toBeChecked();
});

test.describe('with challenges in progress', () => {
  test.beforeEach(async ({api, app}) => {
    await openChallengesTab(app, await api.signIn(MEMBER_EMAIL));
    await app.getText('100 heads').waitFor();
  });

  test('an offline post counts for the theme and two challenges', async ({
    api,
    app,
  }) => {
    await app.setOffline(true);
    await submitDrawing(app, {
      title: 'Inked head',
      challengeNames: ['100 heads', '31-day ink'],
    });
    await app.getText('Waiting for connection').waitFor();

    await app.openTab('Challenges');
    await app.setOffline(false);

    await expect(app.getButton(/^100 heads, 38 of 100/)).toBeVisible();
    await expect(app.getButton(/^31-day ink, 13 of 31/)).toBeVisible();
    const {items} = await api.sendRequest('GET', '/feed?filter=month');
    expect(items[0].title).toBe('Inked head');
  });

  test('posting from a challenge ticks it', async ({app, page}) => {
    await openChallenge(app, '100 heads');

    await app.pressButton('Post drawing');
    await selectImage(app);

    await expect(page.getByRole('checkbox', {name: '100 heads'})).toBeChecked();
  });

  test('the list shows a challenge that was paused', async ({app}) => {
    await openChallenge(app, '100 heads');

    await chooseChallengeOption(app, 'Pause');
    await app.pressButton('Back');

    await expect(app.getButton(/^100 heads, .*, paused$/)).toBeVisible();
  });

  test('a resumed challenge takes drawings again', async ({app}) => {
    await openChallenge(app, 'Places I have lived');

    await app.pressButton('Resume');

    await expect(app.getButton('Post drawing')).toBeVisible();
  });

  test('an archived challenge moves to Archived', async ({app}) => {
    await openChallenge(app, '31-day ink');

    await chooseChallengeOption(app, 'Archive');
    await app.pressButton('Back');

    await expect(app.getText('31-day ink')).toBeHidden();
    await app.selectToggle('Archived');
    await expect(app.getText('31-day ink')).toBeVisible();
  });

  test('a restored challenge takes drawings again', async ({app}) => {
    await app.selectToggle('Archived');
    await openChallenge(app, 'Market stall');

    await app.pressButton('Restore from archive');

    await expect(app.getButton('Post drawing')).toBeVisible();
  });

  test('a deleted challenge leaves the list', async ({app}) => {
    await openChallenge(app, '31-day ink');

    await chooseChallengeOption(app, 'Delete challenge');
    await app.pressButton('Delete');

    await expect(app.getText('100 heads')).toBeVisible();
    await expect(app.getText('31-day ink')).toBeHidden();
  });

  test('lowering the target to the progress is celebrated', async ({app}) => {
    await openChallenge(app, '100 heads');
    await chooseChallengeOption(app, 'Edit challenge');

    await app.getField('Target').fill('37');
    await app.pressButton('Save');

    await expect(app.getText('You did it')).toBeVisible();
  });

  test('a date error scrolls into view on a small phone', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await app.pressButton('New challenge');
    await app.selectToggle('31-day ink');

    await app.pressButton('Increase target');
    await app.pressButton('Start challenge');

    await expect(app.getText(/cover only 31 days/)).toBeInViewport();
  });

  test('closing the form asks before typed text is lost', async ({app}) => {
    await app.pressButton('New challenge');
    await app.getField('Name').fill('Fifty birds');

    await app.pressButton('Close');
    await app.pressButton('Keep editing');

    await expect(app.getField('Name')).toHaveValue('Fifty birds');
  });
});
