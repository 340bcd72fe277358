import type {AppDriver} from './AppDriver';

export function getCards(app: AppDriver) {
  return app.page.getByRole('article');
}

export function getCard(app: AppDriver, title: string) {
  return getCards(app).filter({
    has: app.page.getByRole('button', {name: title}),
  });
}

/** Returns the label of the top-left card. A recycling list's DOM order is arbitrary. */
export function getFirstCardLabel(app: AppDriver) {
  return getCards(app).evaluateAll(cards => {
    const [firstCard] = cards
      .map(card => ({card, bounds: card.getBoundingClientRect()}))
      .sort(
        (first, second) =>
          first.bounds.y - second.bounds.y || first.bounds.x - second.bounds.x,
      );
    return firstCard?.card.querySelector('button')?.ariaLabel;
  });
}

/** Scrolls the current screen to the end of what it has loaded. */
export async function scrollToEnd({page}: AppDriver) {
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 100_000);
}
