import path from 'node:path';
import { findChromium } from './findChromium';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const API_PORT = 8765;
const PREVIEW_PORT = 5765;

// E2E_BASE_URL points the tests at a running preview, such as `npm run dev`'s.
const externalBaseUrl = process.env.E2E_BASE_URL;
const env = { PORELIGHT_PORT: `${API_PORT}` };

/** `mode` is the preview's build mode; only development has React's warnings. */
export function createBaseConfig(mode) {
  return {
    fullyParallel: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 20_000 },
    forbidOnly: !!process.env.CI,
    reporter: 'list',
    use: {
      baseURL: externalBaseUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium() },
    },
    webServer: externalBaseUrl
      ? []
      : [
          {
            command: 'npx tsx scripts/startTestServer.ts',
            url: `http://127.0.0.1:${API_PORT}/health`,
            cwd: PROJECT_DIRECTORY,
            env,
            timeout: 180_000,
            stderr: process.env.DEBUG ? 'pipe' : 'ignore',
          },
          {
            command: `npx vite build dev/preview --mode ${mode} --minify false --logLevel error && npx vite preview dev/preview --port ${PREVIEW_PORT}`,
            url: `http://127.0.0.1:${PREVIEW_PORT}`,
            cwd: PROJECT_DIRECTORY,
            env: { ...env, NODE_ENV: mode },
            timeout: 300_000,
          },
        ],
  };
}
