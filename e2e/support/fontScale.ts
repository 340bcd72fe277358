import type {Page} from '@playwright/test';

/** Runs in the page. Scales each new text element as a phone does, within its component's cap. */
function observeTextElements(fontScale: number) {
  const visitedElements = new WeakSet<Element>();

  /** react-native-web drops the scaling props, so they are read from the React fiber. */
  function getElementScale(element: Element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = fiberKey && Reflect.get(element, fiberKey).return;
    while (fiber && typeof fiber.type !== 'string') {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
      fiber = fiber.return;
    }
    return fontScale;
  }

  function scaleNewElements() {
    // Every size is read before any is written, because nested text inherits its size.
    const updates = [
      ...document.querySelectorAll<HTMLElement>(
        '#root :is([class*=css-text], input, textarea)',
      ),
    ]
      .filter(element => !visitedElements.has(element))
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontSize, lineHeight};
      });
    for (const {element, fontSize, lineHeight} of updates) {
      const scale = getElementScale(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      visitedElements.add(element);
    }
  }

  new MutationObserver(scaleNewElements).observe(document, {
    childList: true,
    subtree: true,
  });
}

/** Emulates the phone's text size setting. Call it before launching the app. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(observeTextElements, fontScale);
  // react-native-web's `Dimensions` reports a constant `fontScale`.
  await page.route(/\/index\.bundle/, async route => {
    const response = await route.fetch();
    const bundle = await response.text();
    await route.fulfill({
      response,
      body: bundle.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`),
    });
  });
}
