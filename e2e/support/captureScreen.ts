import {expect, type Page} from '@playwright/test';
import {findAxeViolations, findSmallTargets} from './accessibilityChecks';
import {writeContactSheet} from './contactSheet';

const PHONE_VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LAYOUT_DELAY_MS = 400;

/**
 * Writes screenshots/`name`.png, which shows the current screen in each of
 * `viewports` and both color schemes. Checks contrast and labels in the first
 * viewport, and target sizes in the last.
 */
export async function captureScreen(
  page: Page,
  name: string,
  viewports = PHONE_VIEWPORTS,
) {
  const screenshots = [];
  const problems = [];
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      screenshots.push(await page.screenshot());
      if (viewport === viewports[0]) {
        problems.push(...(await findAxeViolations(page)));
      }
    }
  }
  problems.push(...(await findSmallTargets(page)));
  await page.setViewportSize(viewports[0]);
  await page.emulateMedia({colorScheme: 'light'});
  await writeContactSheet(page, screenshots, {path: `screenshots/${name}.png`});
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}
