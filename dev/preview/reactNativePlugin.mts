import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets|keyboard-controller|draggable-flatlist)\/.*\.[jt]sx?$/;
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const WORKLET_CODE_PATTERN =
  /worklet|reanimated|Gesture|useAnimated|useDerivedValue/i;
const FLOW_LIBRARY_PATTERN =
  /node_modules\/react-native-linear-gradient\/.*\.js$/;

function selectBabelPlugins(path: string, code: string): string[] {
  if (FLOW_LIBRARY_PATTERN.test(path)) {
    return ['@babel/plugin-transform-flow-strip-types'];
  }
  const canContainWorklets =
    WORKLET_LIBRARY_PATTERN.test(path) || APP_SOURCE_PATTERN.test(path);
  return canContainWorklets && WORKLET_CODE_PATTERN.test(code)
    ? ['react-native-worklets/plugin']
    : [];
}

/** Applies the Babel transforms that Metro applies and Vite lacks. */
export function createReactNativePlugin(): Plugin {
  return {
    name: 'react-native-babel',
    enforce: 'pre',
    async transform(code, id) {
      const path = id.replace(/\?.*/, '');
      const plugins = selectBabelPlugins(path, code);
      if (plugins.length === 0) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: path,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins,
        parserOpts: {
          plugins: [
            ...(/\.tsx?$/.test(path) ? ['typescript' as const] : []),
            ...(path.endsWith('.ts') ? [] : ['jsx' as const]),
          ],
        },
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}
