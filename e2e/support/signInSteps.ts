import type {ApiDriver} from './ApiDriver';
import type {AppDriver} from './AppDriver';

export async function requestCode(app: AppDriver, email: string) {
  await app.getField('Email').fill(email);
  await app.pressButton('Send me a code');
}

export async function signInWithCode(
  app: AppDriver,
  api: ApiDriver,
  email: string,
) {
  await requestCode(app, email);
  await app.getField('Code').waitFor();
  await app.getField('Code').fill(await api.getLastCode(email));
}
