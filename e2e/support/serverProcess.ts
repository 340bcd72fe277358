import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

function isResponding(url: string) {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/** Starts a server, waits until `readyUrl` responds, and returns a function that stops it. */
export async function startServerProcess(
  [command, ...args]: string[],
  readyUrl: string,
  options: SpawnOptions = {},
) {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));

  while (!(await isResponding(readyUrl))) {
    if (child.exitCode !== null) {
      throw new Error(
        `${command} exited with code=${child.exitCode}:\n${errorOutput}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }

  return async function stopServerProcess() {
    child.kill('SIGKILL');
    await exit;
  };
}
