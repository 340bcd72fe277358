import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MIN_TOUCH_SIZE = 44;
const TARGET_ROLES = [
  'button',
  'checkbox',
  'radio',
  'switch',
  'tab',
  'textbox',
] as const;
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'nested-interactive',
];

export async function findAxeViolations(page: Page) {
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
export function findSmallTargets(page: Page) {
  const root = page.locator('#root');
  return TARGET_ROLES.map(role => root.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(
      (targets: HTMLElement[], minimumSize) =>
        targets
          .filter(target => !target.closest('[data-testid=calendar]'))
          .filter(
            target =>
              Math.min(target.offsetWidth, target.offsetHeight) < minimumSize,
          )
          .map(
            target => `small target: ${target.ariaLabel ?? target.textContent}`,
          ),
      MIN_TOUCH_SIZE,
    );
}
