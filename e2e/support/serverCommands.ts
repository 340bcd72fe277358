import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

/** Returns the path of a program in the server's virtual environment. */
export function getProgramPath(programName: string) {
  return path.resolve('server/.venv/bin', programName);
}

export function runServerCommand(
  [programName, ...args]: string[],
  environment = {},
) {
  return promisify(execFile)(getProgramPath(programName), args, {
    cwd: 'server',
    env: {...process.env, ...environment},
  });
}
