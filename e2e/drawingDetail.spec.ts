import type {Page} from '@playwright/test';
import {expect, test} from './support/communityFixtures';
import {launchAtDrawing} from './support/communitySteps';

function getImage(page: Page) {
  return page.getByRole('img', {name: 'After the rain by moss_ink'});
}

async function getImageWidth(page: Page) {
  return (await getImage(page).boundingBox())!.width;
}

/** Moves two touch points apart from the image's center, and leaves them down. */
async function startPinch(page: Page) {
  const {x, y, width, height} = (await getImage(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step < 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(direction => ({
        x: x + width / 2 + direction * (30 + step * 12),
        y: y + height / 2,
      })),
    });
  }
}

test('the artist edits the title and caption', async ({
  app,
  artist,
  drawing,
}) => {
  await launchAtDrawing(app, drawing, artist);
  await app.pressButton('Drawing options');
  await app.pressButton('Edit caption and title');

  await app.getField('Title').fill('Fly agarics');
  await app.getField('Caption').fill('Two layers of red.');
  await app.pressButton('Save');

  await expect(app.getText('Fly agarics')).toBeVisible();
  await expect(app.getText('Two layers of red.')).toBeVisible();
});

test('deleting a drawing returns to a feed without it', async ({
  app,
  artist,
  drawing,
}) => {
  await launchAtDrawing(app, drawing, artist);

  await app.pressButton('Drawing options');
  await app.pressButton('Delete');
  await app.confirmDialog('Delete');

  await expect(app.getButton('Activity')).toBeVisible();
  await expect(app.getButton(/^After the rain/)).toBeHidden();
});

test('a double tap zooms the image in the viewer', async ({
  app,
  drawing,
  page,
}) => {
  await launchAtDrawing(app, drawing);
  await app.pressButton('View full screen');
  const initialWidth = await getImageWidth(page);

  await getImage(page).dblclick();

  await expect.poll(() => getImageWidth(page)).toBeGreaterThan(initialWidth);
});

test('a pinch zooms the image in place', async ({app, drawing, page}) => {
  await launchAtDrawing(app, drawing);
  const initialWidth = await getImageWidth(page);

  await startPinch(page);

  await expect.poll(() => getImageWidth(page)).toBeGreaterThan(initialWidth);
});
