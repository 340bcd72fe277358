import type {LocatorScreenshotOptions, Page} from '@playwright/test';

const DEFAULT_CSS = 'main {gap: 12px; padding: 12px; background: #94a3b8}';

/** Writes `screenshots` side by side as one image. `css` styles its `main` and `img` elements. */
export async function writeContactSheet(
  page: Page,
  screenshots: Buffer[],
  {
    css = DEFAULT_CSS,
    ...screenshotOptions
  }: LocatorScreenshotOptions & {css?: string},
) {
  const sheet = await page.context().browser()!.newPage({deviceScaleFactor: 1});
  const images = screenshots.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<style>${css}</style><main style="display:inline-flex;align-items:start">${images.join('')}</main>`,
  );
  await sheet.locator('main').screenshot(screenshotOptions);
  await sheet.close();
}
