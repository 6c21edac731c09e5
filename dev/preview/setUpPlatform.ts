import { Platform } from 'react-native';

// From React Native 0.87 on, gifted-charts does not load linear-gradient, which
// has no browser build.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});
