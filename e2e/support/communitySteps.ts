import type {Page} from '@playwright/test';
import {type Account, ADMIN_EMAIL, type ApiDriver} from './ApiDriver';
import type {AppDriver} from './AppDriver';

export async function launchAtDrawing(
  app: AppDriver,
  drawing: {id: string},
  account?: Account,
) {
  await app.launchApp({account, link: `sketchtally://d/${drawing.id}`});
}

export async function sendComment(app: AppDriver, body: string) {
  await app.getField('Comment').fill(body);
  await app.pressButton('Send comment');
}

export function createComment(
  api: ApiDriver,
  account: Account,
  drawing: {id: string},
  body: string,
) {
  return api.sendRequest('POST', `/drawings/${drawing.id}/comments`, {
    account,
    body: {body},
  });
}

/** Has a new member report the target, and the admin remove it. */
export async function removeContent(
  api: ApiDriver,
  targetType: 'drawing' | 'comment',
  targetId: string,
) {
  const report = await api.sendRequest('POST', '/reports', {
    account: await api.createMember(`${targetType}_reporter`),
    body: {targetType, targetId, reason: 'Spam'},
  });
  await api.sendRequest('PATCH', `/admin/reports/${report.id}`, {
    account: await api.signIn(ADMIN_EMAIL),
    body: {status: 'actioned'},
  });
}

/** Call it before launching the app. It resolves once the server has accepted the socket. */
export async function waitForLiveSocket(page: Page) {
  const socket = await page.waitForEvent('websocket', candidate =>
    candidate.url().endsWith('/live'),
  );
  await socket.waitForEvent('framereceived');
}
