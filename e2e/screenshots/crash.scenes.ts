import {AppDriver} from '../support/AppDriver';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test.use({isSeeded: false});

// The `app` fixture would fail the test on the render error that it provokes.
test('crash screen', async ({api, page}) => {
  const app = new AppDriver(page, api);
  await page.route(/filter=all/, route =>
    route.fulfill({json: {items: [{id: 'malformed'}], nextCursor: null}}),
  );
  await app.launchApp();
  await app.selectToggle('All');
  await app.getButton('Back to the feed').waitFor();
  await captureScreen(page, 'crash');
});
