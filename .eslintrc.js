const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const featuresDirectory = path.join(__dirname, 'src/features');
const featureNames = existsSync(featuresDirectory)
  ? readdirSync(featuresDirectory)
  : [];

const importZones = [
  {
    target: './src/domain',
    from: './src',
    except: ['./domain'],
    message: 'src/domain is pure TypeScript and imports no other layer.',
  },
  {
    target: './src/components',
    from: ['./src/api', './src/app', './src/services', './src/store'],
    message: 'Shared components receive data through props.',
  },
  {
    target: './src/!(app|navigation|features)/**',
    from: './src/features/**',
    message: 'Shared code must not import a feature.',
  },
  ...featureNames.map(featureName => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`],
    message: 'A feature must not import another feature.',
  })),
  {
    target: [
      './src/!(app|platform)/**',
      './src/platform/*',
      './src/app/!(createDeviceDependencies.ts)',
    ],
    from: './src/platform/native/**',
    message: 'Only createDeviceDependencies imports src/platform/native.',
  },
  {
    target: ['./src/**/!(*.test.ts|*.test.tsx)', './index.js'],
    from: './dev/**',
    message: 'Release code must not import dev/.',
  },
];

const barrelImports = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake; import the individual module.',
}));

const zodImport = {
  name: 'zod',
  message: "Import zod/v3; the root entry point bundles all of zod's locales.",
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'server', 'build', '*.generated.ts'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      excludedFiles: ['*.test.ts', '*.test.tsx', 'e2e/**', 'dev/testing/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [...barrelImports, zodImport] },
        ],
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'document',
          'localStorage',
          'structuredClone',
          'TextDecoder',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          { object: 'AbortSignal', property: 'timeout' },
          { object: 'Object', property: 'groupBy' },
          { property: 'toSorted' },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[regex.flags=/v/]',
            message: 'Hermes does not support the regular expression v flag.',
          },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-native*', '@react-*', 'zustand*'] },
        ],
      },
    },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    { files: ['e2e/**'], rules: { 'jest/valid-expect': 'off' } },
  ],
};
