/** Writes server/openapi.yaml and the app's API types; --check only compares. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  exitWithError,
  PROJECT_DIRECTORY,
  runServerCommand,
} from './serverProcess';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'porelight-api-'));
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }));

const schemaPath = path.join(temporaryDirectory, 'openapi.yaml');
runServerCommand([
  'python',
  'manage.py',
  'spectacular',
  '--validate',
  '--fail-on-warn',
  '--file',
  schemaPath,
]);

const contentsByPath = {
  'server/openapi.yaml': readFileSync(schemaPath, 'utf8'),
  'src/api/schema.generated.ts': execFileSync(
    'npx',
    ['openapi-typescript', schemaPath],
    { encoding: 'utf8' },
  ),
};

for (const [relativePath, content] of Object.entries(contentsByPath)) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    exitWithError(`${relativePath} is stale. Run: npm run generate:api`);
  }
}
