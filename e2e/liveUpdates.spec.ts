import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/communityFixtures';
import {
  launchAtDrawing,
  sendComment,
  waitForLiveSocket,
} from './support/communitySteps';

test('a comment made in one browser appears in a second', async ({
  api,
  app,
  browser,
  drawing,
  member,
  page,
}) => {
  await Promise.all([waitForLiveSocket(page), launchAtDrawing(app, drawing)]);
  const authorApp = new AppDriver(await browser.newPage(), api);
  await launchAtDrawing(authorApp, drawing, member);

  await sendComment(authorApp, 'nice lines');

  await expect(app.getText('nice lines')).toBeVisible();
  await expect(app.getButton('Comment, 1 comment')).toBeVisible();
  await authorApp.page.close();
});

test("a like updates the artist's feed card and bell", async ({
  api,
  app,
  artist,
  drawing,
  member,
  page,
}) => {
  await Promise.all([
    waitForLiveSocket(page),
    app.launchApp({account: artist}),
  ]);
  await app.getButton('Like, 0 likes').waitFor();

  await api.sendRequest('POST', `/drawings/${drawing.id}/like`, {
    account: member,
  });

  await expect(app.getButton('Like, 1 like')).toBeVisible();
  await expect(app.getButton('Activity, unread')).toBeVisible();
});

test('a new drawing waits behind "New drawings"', async ({
  api,
  app,
  drawing,
  member,
  page,
}) => {
  await Promise.all([waitForLiveSocket(page), app.launchApp()]);
  await app.getButton(new RegExp(`^${drawing.title}`)).waitFor();

  await api.postDrawing(member, {title: 'Two lemons', image: 'lemons'});

  await expect(app.getButton('New drawings')).toBeVisible();
  await expect(app.getButton(/^Two lemons/)).toBeHidden();
  await app.pressButton('New drawings');
  await expect(app.getButton(/^Two lemons/)).toBeVisible();
});

test('commenting works without the socket', async ({
  app,
  drawing,
  member,
  page,
}) => {
  await page.routeWebSocket(/\/live$/, socket => socket.close());
  await launchAtDrawing(app, drawing, member);

  await sendComment(app, 'nice lines');

  await expect(app.getButton('Comment, 1 comment')).toBeVisible();
  await expect(app.getText('nice lines')).toBeVisible();
});
