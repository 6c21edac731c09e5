import { runServerCommand } from './serverProcess';

/** Creates and migrates the database, and loads the starter and sample products. */
export function prepareDatabase(env: NodeJS.ProcessEnv): void {
  const runManagementCommand = (...args: string[]) =>
    runServerCommand(['python', 'manage.py', ...args, '--verbosity', '0'], env);

  runServerCommand(['python', '../dev/create_database.py'], env);
  runManagementCommand('migrate');
  runManagementCommand(
    'load_starter_catalogue',
    '--samples',
    '../dev/sample-products.csv',
  );
}
