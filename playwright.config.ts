import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const API_PORT = 8765;
const PREVIEW_PORT = 5765;

// E2E_BASE_URL points the tests at a running preview, such as `npm run dev`'s.
const externalBaseUrl = process.env.E2E_BASE_URL;
const env = { PORELIGHT_PORT: `${API_PORT}` };

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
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
          cwd: __dirname,
          env,
          timeout: 180_000,
          stderr: process.env.DEBUG ? 'pipe' : 'ignore',
        },
        {
          // Development mode keeps React's warnings, which fail a test.
          command: `npx vite build dev/preview --mode development && npx vite preview dev/preview --port ${PREVIEW_PORT}`,
          url: `http://127.0.0.1:${PREVIEW_PORT}`,
          cwd: __dirname,
          env: { ...env, NODE_ENV: 'development' },
          timeout: 300_000,
        },
      ],
});
