import {MEMBER_EMAIL} from '../support/ApiDriver';
import {captureScreen} from '../support/captureScreen';
import {
  createComment,
  launchAtDrawing,
  removeContent,
} from '../support/communitySteps';
import {test} from '../support/fixtures';
import {buildLongestText, LONGEST_HANDLE} from '../support/longestTexts';

const COMMENTS_BY_EMAIL = {
  'bluewash@example.com': 'nice lines',
  'drybrush@example.com': 'The hatching under the cap is lovely.',
  'citrus@example.com': 'Which red is that?',
};

test('drawing of another member', async ({api, app, page}) => {
  const drawing = await api.postDrawing(await api.createMember('toadstool'), {
    title: 'After the rain',
    caption: 'Fineliner and a very wet brush.',
  });
  for (const [email, body] of Object.entries(COMMENTS_BY_EMAIL)) {
    await createComment(api, await api.signIn(email), drawing, body);
  }
  await launchAtDrawing(app, drawing, await api.signIn(MEMBER_EMAIL));
  await app.pressButton('Like, 0 likes');
  await captureScreen(page, 'drawing');

  await app.pressButton('Drawing options');
  await captureScreen(page, 'drawing-menu');

  await app.pressButton('Cancel');
  await app.pressButton('View full screen');
  await captureScreen(page, 'drawing-viewer');

  await app.pressButton('Close');
  await app.setOffline(true);
  await captureScreen(page, 'drawing-offline');
});

test('own drawing with the longest texts', async ({api, app, page}) => {
  const artist = await api.createMember(LONGEST_HANDLE);
  const drawing = await api.postDrawing(artist, {
    title: 'W'.repeat(60),
    caption: buildLongestText('caption'),
  });
  await createComment(api, artist, drawing, 'W'.repeat(60));
  await launchAtDrawing(app, drawing, artist);
  await app.pressButton('Drawing options');
  await app.pressButton('Edit caption and title');
  await captureScreen(page, 'drawing-edit');

  await app.pressButton('Close');
  await app.getField('Comment').fill(`${buildLongestText('comment')}!!`);
  await page.mouse.move(150, 250);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'drawing-longest-texts');
});

test('removed drawing', async ({api, app, page}) => {
  const artist = await api.createMember('toadstool');
  const drawing = await api.postDrawing(artist, {image: 'mountains'});
  const comment = await createComment(api, artist, drawing, 'Prints for sale');
  await removeContent(api, 'comment', comment.id);
  await launchAtDrawing(app, drawing);
  await app.getButton('Join to comment').waitFor();
  await captureScreen(page, 'drawing-visitor');

  await removeContent(api, 'drawing', drawing.id);
  await app.getText('Not found').waitFor();
  await captureScreen(page, 'drawing-not-found');

  await launchAtDrawing(app, drawing, artist);
  await app.getButton('Drawing options').waitFor();
  await captureScreen(page, 'drawing-removed');
});

test('drawing that is loading, then fails', async ({api, app, page}) => {
  await page.route(`${api.url}/drawings/*`, () => undefined);
  await launchAtDrawing(app, {id: 'slow'});
  await captureScreen(page, 'drawing-loading');

  await page.route(`${api.url}/drawings/*`, route =>
    route.fulfill({status: 500}),
  );
  await launchAtDrawing(app, {id: 'failing'});
  await app.getButton('Try again').waitFor();
  await captureScreen(page, 'drawing-error');
});
