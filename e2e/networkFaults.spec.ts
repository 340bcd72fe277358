import {openChallengesTab} from './support/challengeSteps';
import {expect, test} from './support/communityFixtures';
import {launchAtDrawing, sendComment} from './support/communitySteps';
import {launchAtOwnGallery} from './support/gallerySteps';
import {
  dropNextRequest,
  dropNextResponse,
  pauseNextRequest,
} from './support/networkFaults';
import {signInWithCode} from './support/signInSteps';

test('a comment that is sent again after a lost response is stored once', async ({
  api,
  app,
  drawing,
  member,
  page,
}) => {
  await launchAtDrawing(app, drawing, member);
  await dropNextResponse(page, 'POST', /\/comments$/);
  await sendComment(app, 'nice lines');
  await app.getText(/Check your connection/).waitFor();

  await app.pressButton('Send comment');

  await expect(app.getField('Comment')).toBeEmpty();
  const {items} = await api.sendRequest(
    'GET',
    `/drawings/${drawing.id}/comments`,
  );
  expect(items).toHaveLength(1);
});

test('a challenge that is sent again after a lost response is stored once', async ({
  api,
  app,
  member,
  page,
}) => {
  await openChallengesTab(app, member);
  await dropNextResponse(page, 'POST', /\/challenges$/);
  await app.pressButton('New challenge');
  await app.pressButton('Start challenge');
  await app.getText(/Check your connection/).waitFor();

  await app.pressButton('Start challenge');

  await app.getButton('Challenge options').waitFor();
  const {items} = await api.sendRequest('GET', '/challenges', {
    account: member,
  });
  expect(items).toHaveLength(1);
});

test('"Try again" completes a sign-in whose code was already accepted', async ({
  api,
  app,
  member,
  page,
}) => {
  await app.launchApp();
  await app.pressButton('Join');
  await dropNextRequest(page, 'GET', /\/me$/);
  await signInWithCode(app, api, member.profile.email);

  await app.pressButton('Try again');

  await expect(app.getButton('Activity')).toBeVisible();
});

test('a slow save closes the question about discarding it', async ({
  app,
  member,
  page,
}) => {
  await launchAtOwnGallery(app, member);
  const resumeRequest = await pauseNextRequest(page, 'PATCH', /\/me$/);
  await app.pressButton('Edit profile');
  await app.getField('Bio').fill('Ferns and fungi');
  await app.pressButton('Save');
  await app.pressButton('Close');
  await page.getByRole('alertdialog').waitFor();

  resumeRequest();

  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(app.getText('Ferns and fungi')).toBeVisible();
});
