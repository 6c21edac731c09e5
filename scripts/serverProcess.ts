import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const BINARY_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns dev/server.env under the caller's variables, with the virtualenv on PATH. */
export function createServerEnvironment(): NodeJS.ProcessEnv {
  if (!existsSync(path.join(BINARY_DIRECTORY, 'django-admin'))) {
    exitWithError(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
  const devValues = parseEnv(
    readFileSync(path.join(PROJECT_DIRECTORY, 'dev/server.env'), 'utf8'),
  );
  return {
    ...devValues,
    ...process.env,
    PATH: BINARY_DIRECTORY + path.delimiter + process.env.PATH,
  };
}

/** Runs a command in server/, and exits with its status when it fails. */
export function runServerCommand(
  [command = '', ...args]: string[],
  env = createServerEnvironment(),
): void {
  const { status, error } = spawnSync(command, args, {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  if (error) {
    exitWithError(`Could not run "${command}": ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
