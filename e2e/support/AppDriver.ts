import type {Page} from '@playwright/test';
import type {Account, ApiDriver} from './ApiDriver';

/** Drives one installation of the app in the browser preview. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly api: ApiDriver,
  ) {}

  /** Cold-starts the app, signed in as `account` and opened by `link` if given. */
  async launchApp({account, link}: {account?: Account; link?: string} = {}) {
    const origin = process.env.PREVIEW_ORIGIN;
    if (account) {
      await this.page.goto(`${origin}/logo.svg`);
      await this.page.evaluate(
        session => localStorage.setItem('secure:session.v1', session),
        JSON.stringify(account),
      );
    }
    const query = new URLSearchParams({api: this.api.url, ...(link && {link})});
    await this.page.goto(`${origin}/?${query}`);
    await this.page.locator('[role=tablist]').waitFor({state: 'attached'});
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async confirmDialog(buttonName: string) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', {name: buttonName})
      .click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  async selectToggle(name: string | RegExp) {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  /** Moves the server's clock and the app's. */
  async setClock(currentTime: string) {
    await this.api.setClock(currentTime);
    await this.page.evaluate(() => window.preview.syncClock());
  }

  /** Disconnects the device. The preview can still reload and follow the clock. */
  async setOffline(isOffline: boolean) {
    const apiPattern = new RegExp(`^${this.api.url}/(?!dev/)`);
    if (isOffline) {
      await this.page.route(apiPattern, route => route.abort());
    } else {
      await this.page.unroute(apiPattern);
    }
    await this.page.evaluate(
      value => window.preview.setOffline(value),
      isOffline,
    );
  }
}
