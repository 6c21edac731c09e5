import { defineConfig } from 'vite';
import { createReactNativePlugin } from './reactNativePlugin.mts';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// gifted-charts imports names that its dependencies export only as types.
const libraryOptions = {
  shimMissingExports: true,
  moduleTypes: { '.js': 'jsx' },
} as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createReactNativePlugin()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    rolldownOptions: {
      ...libraryOptions,
      resolve: { extensions },
      plugins: [createReactNativePlugin()],
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      ...libraryOptions,
      input: ['index.html', 'app.html'].map(
        name => `${import.meta.dirname}/${name}`,
      ),
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORELIGHT_PORT ?? 8000}`,
        rewrite: (path: string) => path.replace(/^\/api/, ''),
      },
    },
  },
}));
