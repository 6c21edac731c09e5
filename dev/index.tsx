/** The entry point of debug builds: the real device, with fake billing. */
import { type ReactElement, useEffect, useState } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import appConfig from '../app.json';
import { AppRoot } from '../src/app/AppRoot';
import { createDeviceDependencies } from '../src/app/createDeviceDependencies';
import { createStorage } from '../src/platform/native/storage';
import { DevControlsModal } from './device/DevControlsModal';
import { getDevServerUrl } from './device/getDevServerUrl';
import { createFakeBilling } from './fakeBilling';

const billing = createFakeBilling(createStorage('fake-app-store'));

/** `apiBaseUrl` is empty unless PORELIGHT_API_URL was set for the build. */
function DebugApp({ apiBaseUrl }: { apiBaseUrl: string }): ReactElement {
  const [dependencies] = useState(() => ({
    ...createDeviceDependencies(apiBaseUrl || getDevServerUrl()),
    billing,
  }));
  const [areControlsOpen, setAreControlsOpen] = useState(false);
  useEffect(
    () =>
      DevSettings.addMenuItem('Billing and scenarios', () =>
        setAreControlsOpen(true),
      ),
    [],
  );

  return (
    <>
      <AppRoot dependencies={dependencies} />
      {areControlsOpen && (
        <DevControlsModal
          billing={billing}
          storage={dependencies.storage}
          onClose={() => setAreControlsOpen(false)}
        />
      )}
    </>
  );
}

AppRegistry.registerComponent(appConfig.name, () => DebugApp);
