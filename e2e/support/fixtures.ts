import {expect, test as base} from '@playwright/test';
import {ApiDriver} from './ApiDriver';
import {
  copyDataset,
  createDatasetName,
  deleteDataset,
  getDatabaseUrl,
  startApiServer,
} from './apiServer';
import {AppDriver} from './AppDriver';

// Chromium logs these for every refused request, which many tests provoke.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection)/;

interface Fixtures {
  /** Set it to false with `test.use` for an empty community. */
  isSeeded: boolean;
  /** A server and a database of the test's own. */
  api: ApiDriver;
  /** Fails the test on an uncaught exception or a console error. */
  app: AppDriver;
}

export const test = base.extend<Fixtures>({
  isSeeded: [true, {option: true}],

  async api({isSeeded}, provideFixture) {
    const datasetName = createDatasetName();
    if (isSeeded) {
      copyDataset(process.env.SEED_DATASET_NAME!, datasetName);
    }
    const {url, stopServer} = await startApiServer(datasetName);
    await provideFixture(new ApiDriver(url, getDatabaseUrl(datasetName)));
    await stopServer();
    deleteDataset(datasetName);
  },

  async app({api, page}, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !NETWORK_LOG_PATTERN.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await provideFixture(new AppDriver(page, api));
    expect(errors).toEqual([]);
  },
});

export {expect};
