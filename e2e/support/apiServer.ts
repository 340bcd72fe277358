import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import {getProgramPath} from './serverCommands';
import {startServerProcess} from './serverProcess';

/** Thursday. Every test's clock starts here, and the seed is relative to it. */
const START_TIME = '2027-01-21T15:00:00Z';

const MAINTENANCE_URL = getDatabaseUrl('postgres');

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getMediaDirectory(datasetName: string) {
  return path.join(os.tmpdir(), datasetName);
}

/** Stored images never change, so hard links serve as copies. */
function linkFiles(sourceDirectory: string, targetDirectory: string) {
  fs.mkdirSync(targetDirectory);
  for (const entry of fs.readdirSync(sourceDirectory, {withFileTypes: true})) {
    const linkEntry = entry.isDirectory() ? linkFiles : fs.linkSync;
    linkEntry(
      path.join(sourceDirectory, entry.name),
      path.join(targetDirectory, entry.name),
    );
  }
}

/** A dataset is a database and a media directory that share this name. */
export function createDatasetName() {
  return `sketchtally_e2e_${randomUUID().slice(0, 8)}`;
}

export function copyDataset(sourceName: string, targetName: string) {
  execFileSync('createdb', [
    '--maintenance-db',
    MAINTENANCE_URL,
    '--template',
    sourceName,
    targetName,
  ]);
  linkFiles(getMediaDirectory(sourceName), getMediaDirectory(targetName));
}

export function deleteDataset(datasetName: string) {
  execFileSync('dropdb', [
    '--maintenance-db',
    MAINTENANCE_URL,
    '--force',
    datasetName,
  ]);
  fs.rmSync(getMediaDirectory(datasetName), {recursive: true, force: true});
}

/** Starts the development server, which creates the dataset if it is absent. */
export async function startApiServer(
  datasetName: string,
  {shouldSeed = false} = {},
) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const command = [
    getProgramPath('python'),
    '-m',
    'dev',
    `--port=${port}`,
    `--start-time=${START_TIME}`,
  ];
  const stopServer = await startServerProcess(
    shouldSeed ? command : [...command, '--no-seed'],
    `${url}/health`,
    {
      cwd: 'server',
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(datasetName),
        MEDIA_DIRECTORY: getMediaDirectory(datasetName),
      },
    },
  );
  return {url, stopServer};
}
