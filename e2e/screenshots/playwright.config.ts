import { defineConfig } from '@playwright/test';
import { createBaseConfig } from '../support/createBaseConfig';

const layouts = {
  regular: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 } },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

export default defineConfig({
  ...createBaseConfig('development'),
  projects: ['light', 'dark'].flatMap(colorScheme =>
    Object.entries(layouts).map(([layoutName, layout]) => ({
      name: `${colorScheme}-${layoutName}`,
      use: { ...layout, colorScheme, deviceScaleFactor: 2 },
    })),
  ),
});
