import { useState } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from './app.json';
import { AppRoot } from './src/app/AppRoot';
import { createDeviceDependencies } from './src/app/createDeviceDependencies';

/** The native projects pass `apiBaseUrl`, and fail to build unless it is https. */
function ReleaseApp({ apiBaseUrl }) {
  const [dependencies] = useState(() => createDeviceDependencies(apiBaseUrl));
  return <AppRoot dependencies={dependencies} />;
}

AppRegistry.registerComponent(appConfig.name, () => ReleaseApp);
