import {MEMBER_EMAIL} from './support/ApiDriver';
import {openChallengesTab} from './support/challengeSteps';
import {expect, test} from './support/fixtures';

// The preview has no keyboard. A shorter window shrinks a form in the same way.
const VIEWPORT_ABOVE_KEYBOARD = {width: 390, height: 320};

test('the focused field stays in view when the keyboard opens', async ({
  api,
  app,
  page,
}) => {
  await app.launchApp({account: await api.signIn(MEMBER_EMAIL)});
  await app.openTab('Post');
  await app.getField('Caption').focus();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(app.getField('Caption')).toBeInViewport({ratio: 1});
});

test("a field's error appears above the keyboard", async ({api, app, page}) => {
  await openChallengesTab(app, await api.signIn(MEMBER_EMAIL));
  await app.pressButton('New challenge');
  await app.getField('Target').fill('0');
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await app.pressButton('Start challenge');

  await expect(app.getText(/^Enter a whole number/)).toBeInViewport({ratio: 1});
});
