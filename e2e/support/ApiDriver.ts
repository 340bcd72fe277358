import fs from 'node:fs';
import path from 'node:path';
import {runServerCommand} from './serverCommands';

export const MEMBER_EMAIL = 'moss@example.com';
export const ADMIN_EMAIL = 'admin@example.com';

export interface Account {
  accessToken: string;
  refreshToken: string;
  profile: {id: string; email: string; handle: string};
}

export function getSampleImagePath(name = 'mushrooms') {
  return path.resolve(`server/dev/seed/images/${name}.jpg`);
}

/** Arranges and inspects server state through the public API. */
export class ApiDriver {
  constructor(
    readonly url: string,
    private readonly databaseUrl: string,
  ) {}

  /** Runs the `sketchtally` command against this server's database. */
  async runCommand(...args: string[]) {
    await runServerCommand(['sketchtally', ...args], {
      DATABASE_URL: this.databaseUrl,
    });
  }

  /** Returns the JSON body, and throws for an error status. */
  async sendRequest(
    method: string,
    route: string,
    {account, body}: {account?: Account; body?: object} = {},
  ) {
    let response = await this.fetchResponse(method, route, account, body);
    if (response.status === 401 && account) {
      // Moving the clock expires access tokens.
      Object.assign(account, await this.signIn(account.profile.email));
      response = await this.fetchResponse(method, route, account, body);
    }
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${route} returned status=${response.status}: ${text}`,
      );
    }
    return text ? JSON.parse(text) : undefined;
  }

  async getLastCode(email: string): Promise<string> {
    const {code} = await this.sendRequest(
      'GET',
      `/dev/mailbox?email=${encodeURIComponent(email)}`,
    );
    return code;
  }

  async signIn(email: string): Promise<Account> {
    await this.sendRequest('POST', '/auth/request-code', {body: {email}});
    const code = await this.getLastCode(email);
    const account = await this.sendRequest('POST', '/auth/verify', {
      body: {email, code},
    });
    return {
      ...account,
      profile: await this.sendRequest('GET', '/me', {account}),
    };
  }

  async createMember(
    handle: string,
    timeZone = 'Europe/Lisbon',
  ): Promise<Account> {
    const account = await this.signIn(`${handle}@example.com`);
    const profile = await this.sendRequest('POST', '/me/handle', {
      account,
      body: {handle, timeZone},
    });
    return {...account, profile};
  }

  /** Posts a sample drawing, by default for the theme on the member's today. */
  async postDrawing(
    account: Account,
    {image = 'mushrooms', ...overrides} = {},
  ) {
    const {localDate} = await this.sendRequest('GET', '/me/today', {account});
    const body = new FormData();
    body.append(
      'image',
      await fs.openAsBlob(getSampleImagePath(image)),
      'drawing.jpg',
    );
    for (const [name, values] of Object.entries({
      localDate,
      themeTicked: true,
      ...overrides,
    })) {
      [values].flat().forEach(value => body.append(name, String(value)));
    }
    return this.sendRequest('POST', '/drawings', {account, body});
  }

  async setClock(currentTime: string) {
    await this.sendRequest('PUT', '/dev/clock', {body: {currentTime}});
  }

  private fetchResponse(
    method: string,
    route: string,
    account?: Account,
    body?: object,
  ) {
    const isForm = body instanceof FormData;
    return fetch(`${this.url}${route}`, {
      method,
      headers: {
        ...(account && {Authorization: `Bearer ${account.accessToken}`}),
        ...(!isForm && {'Content-Type': 'application/json'}),
      },
      body: isForm ? body : JSON.stringify(body),
    });
  }
}
