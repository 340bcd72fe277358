import getPort from 'get-port';
import {createDatasetName, deleteDataset, startApiServer} from './apiServer';
import {startServerProcess} from './serverProcess';

async function startPreview() {
  const port = await getPort();
  process.env.PREVIEW_ORIGIN = `http://localhost:${port}`;
  return startServerProcess(
    [
      'node_modules/.bin/metro',
      'serve',
      '--config=dev/metro.config.js',
      `--port=${port}`,
    ],
    process.env.PREVIEW_ORIGIN,
  );
}

/** A cold build takes longer than a test may wait. */
async function buildBundle() {
  const response = await fetch(
    `${process.env.PREVIEW_ORIGIN}/dev/index.bundle?platform=web&dev=true`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }
}

/** Starts the preview, unless PREVIEW_ORIGIN names one, and seeds the dataset that tests copy. */
export default async function setUpTestRun() {
  const stopPreview = process.env.PREVIEW_ORIGIN ? null : await startPreview();
  process.on('exit', () => stopPreview?.());
  await buildBundle();

  const seedName = createDatasetName();
  process.env.SEED_DATASET_NAME = seedName;
  const {stopServer} = await startApiServer(seedName, {shouldSeed: true});
  await stopServer();

  return () => deleteDataset(seedName);
}
