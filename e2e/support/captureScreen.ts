import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const LAYOUT_DELAY_MS = 400;
const MIN_TOUCH_SIZE = 44;
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'nested-interactive',
];

async function findAxeViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .include('#root')
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-80)}`),
  );
}

/** Seven calendar days share a phone's width, so their cells are exempt. */
function findSmallTargets(page: Page) {
  return page.getByRole('button').evaluateAll(
    (buttons, minimumSize) =>
      buttons
        .filter(button => !button.closest('[data-testid=calendar]'))
        .filter(
          button =>
            Math.min(button.offsetWidth, button.offsetHeight) < minimumSize,
        )
        .map(
          button => `small target: ${button.ariaLabel ?? button.textContent}`,
        ),
    MIN_TOUCH_SIZE,
  );
}

async function writeContactSheet(
  page: Page,
  name: string,
  screenshots: Buffer[],
) {
  const sheet = await page.context().browser()!.newPage();
  const images = screenshots.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<main style="display:inline-flex;align-items:start;gap:12px;padding:12px;background:#94a3b8">${images.join('')}</main>`,
  );
  await sheet.locator('main').screenshot({path: `screenshots/${name}.png`});
  await sheet.close();
}

/**
 * Writes screenshots/`name`.png, which shows the current screen in both sizes
 * and color schemes, and checks its contrast, labels and target sizes.
 */
export async function captureScreen(page: Page, name: string) {
  const screenshots = [];
  const problems = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      screenshots.push(await page.screenshot());
      const findProblems =
        viewport === VIEWPORTS[0] ? findAxeViolations : findSmallTargets;
      problems.push(...(await findProblems(page)));
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({colorScheme: 'light'});
  await writeContactSheet(page, name, screenshots);
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}
