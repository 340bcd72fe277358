import {drawEveryEligibleMember} from '../support/adminSteps';
import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {createComment, removeContent} from '../support/communitySteps';
import {test} from '../support/fixtures';
import {LONGEST_HANDLE} from '../support/longestTexts';

const link = 'sketchtally://activity';

test('activity', async ({api, app, page}) => {
  const account = await api.signIn(MEMBER_EMAIL);
  await app.launchApp({account, link});
  await app.getButton(/liked/).first().waitFor();
  await captureScreen(page, 'activity');

  const drawing = await api.postDrawing(account, {title: 'W'.repeat(60)});
  const commenter = await api.createMember(LONGEST_HANDLE);
  await createComment(api, commenter, drawing, 'So lovely. '.repeat(45));
  const ownComment = await createComment(api, account, drawing, 'For sale!');
  await removeContent(api, 'comment', ownComment.id);
  await drawEveryEligibleMember(api);
  await app.getButton(/You won/).waitFor();
  await app.setOffline(true);
  await captureScreen(page, 'activity-offline-longest-texts');
});

test('activity of a new member', async ({api, app, page}) => {
  const account = await api.createMember('newcomer');
  await page.route(`${api.url}/me/notices`, () => undefined);
  await app.launchApp({account, link});
  await captureScreen(page, 'activity-loading');

  await page.route(`${api.url}/me/notices`, route =>
    route.fulfill({status: 500}),
  );
  await app.launchApp({link});
  await app.getButton('Try again').waitFor();
  await captureScreen(page, 'activity-error');

  await page.unrouteAll();
  await app.pressButton('Try again');
  await app.getText('All quiet for now').waitFor();
  await captureScreen(page, 'activity-empty');
});
