import { defineConfig } from '@playwright/test';
import { createBaseConfig } from './e2e/support/createBaseConfig';

export default defineConfig({
  ...createBaseConfig('development'),
  testDir: 'e2e',
  testIgnore: ['**/e2e/benchmarks/**', '**/e2e/screenshots/**'],
});
