import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const layouts = {
  regular: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  projects: ['light', 'dark'].flatMap(colorScheme =>
    Object.entries(layouts).map(([layoutName, layout]) => ({
      name: `${colorScheme}-${layoutName}`,
      use: { ...layout, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
