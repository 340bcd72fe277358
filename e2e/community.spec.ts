import {expect, test} from './support/communityFixtures';
import {
  createComment,
  launchAtDrawing,
  sendComment,
} from './support/communitySteps';
import {signInWithCode} from './support/signInSteps';

test('a visitor who taps Like is asked to join, and no like is recorded', async ({
  api,
  app,
  drawing,
}) => {
  await app.launchApp();

  await app.pressButton('Like, 0 likes');

  await expect(app.getButton('Send me a code')).toBeVisible();
  const {likeCount} = await api.sendRequest('GET', `/drawings/${drawing.id}`);
  expect(likeCount).toBe(0);
});

test('a visitor returns to the drawing after signing in', async ({
  api,
  app,
  drawing,
  member,
}) => {
  await launchAtDrawing(app, drawing);

  await app.pressButton('Join to comment');
  await signInWithCode(app, api, member.profile.email);

  await expect(app.getText('After the rain')).toBeVisible();
  await expect(app.getField('Comment')).toBeEditable();
});

test('a like agrees between the feed and the drawing', async ({
  app,
  drawing,
  member,
}) => {
  await app.launchApp({account: member});

  await app.pressButton('Like, 0 likes');
  await app.pressButton(new RegExp(`^${drawing.title}`));
  await app.pressButton('Unlike, 1 like');
  await app.pressButton('Back');

  await expect(app.getButton('Like, 0 likes')).toBeVisible();
});

test('a comment appears and the count increments', async ({
  app,
  drawing,
  member,
}) => {
  await launchAtDrawing(app, drawing, member);

  await sendComment(app, 'nice lines');

  await expect(app.getField('Comment')).toBeEmpty();
  await expect(app.getText('nice lines')).toBeVisible();
  await expect(app.getButton('Comment, 1 comment')).toBeVisible();
});

test('an empty comment is rejected', async ({app, drawing, member}) => {
  await launchAtDrawing(app, drawing, member);

  await sendComment(app, '  ');

  await expect(app.getText('Write a comment first.')).toBeVisible();
  await expect(app.getButton('Comment, 0 comments')).toBeVisible();
});

for (const commentCount of [12, 65]) {
  test(`a comment sent after ${commentCount} others scrolls into view`, async ({
    api,
    app,
    artist,
    drawing,
    member,
  }) => {
    for (let index = 1; index <= commentCount; index += 1) {
      await createComment(api, artist, drawing, `Comment ${index}`);
    }
    await launchAtDrawing(app, drawing, member);
    await app.getText('Comment 1').waitFor();

    await sendComment(app, 'nice lines');

    await expect(app.getField('Comment')).toBeEmpty();
    await expect(app.getText('nice lines')).toBeInViewport({ratio: 1});
  });
}

test('scrolling loads later comments', async ({
  api,
  app,
  artist,
  drawing,
  page,
}) => {
  for (let index = 1; index <= 45; index += 1) {
    await createComment(api, artist, drawing, `Comment ${index}`);
  }
  await launchAtDrawing(app, drawing);
  await app.getText('Comment 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getText('Comment 45').isVisible()).toBe(true);
  }).toPass();
});

test('leaving with an unsent comment asks first', async ({
  app,
  drawing,
  member,
}) => {
  await launchAtDrawing(app, drawing, member);
  await app.getField('Comment').fill('nice li');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await expect(app.getField('Comment')).toHaveValue('nice li');
});

test("the artist deletes another member's comment", async ({
  api,
  app,
  artist,
  drawing,
  member,
}) => {
  await createComment(api, member, drawing, 'nice lines');
  await launchAtDrawing(app, drawing, artist);

  await app.pressButton("Options for bluewash's comment");
  await app.pressButton('Delete');
  await app.confirmDialog('Delete');

  await expect(app.getButton('Comment, 0 comments')).toBeVisible();
  await expect(app.getText('nice lines')).toBeHidden();
});

test('blocking the artist returns to a feed without their drawing', async ({
  app,
  drawing,
  member,
}) => {
  await launchAtDrawing(app, drawing, member);

  await app.pressButton('Drawing options');
  await app.pressButton('Block moss_ink');
  await app.confirmDialog('Block');

  await expect(app.getButton('Activity')).toBeVisible();
  await expect(app.getButton(/^After the rain/)).toBeHidden();
});

test.describe('with an unread comment, in Activity', () => {
  test.beforeEach(async ({api, app, artist, drawing, member}) => {
    await createComment(api, member, drawing, 'nice lines');
    await app.launchApp({account: artist});
    await app.pressButton('Activity, unread');
  });

  test('the notice opens its drawing', async ({app}) => {
    await app.pressButton(/^Unread, bluewash commented/);

    await expect(app.getButton('Comment, 1 comment')).toBeVisible();
  });

  test("the visit clears the bell's mark", async ({app}) => {
    await app.getText('nice lines').waitFor();

    await app.pressButton('Back');

    await expect(app.getButton('Activity')).toBeVisible();
  });
});
