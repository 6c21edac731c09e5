/** Serves the API for the browser tests, on a database of their own. */
import { prepareDatabase } from './prepareDatabase';
import { createServerEnvironment, runServerCommand } from './serverProcess';

const env = createServerEnvironment();
env.DATABASE_URL = env.DATABASE_URL?.replace(/(\?|$)/, '_e2e$1');

prepareDatabase(env);
runServerCommand(
  [
    'python',
    'manage.py',
    'runserver',
    '--noreload',
    `127.0.0.1:${env.PORELIGHT_PORT}`,
  ],
  env,
);
