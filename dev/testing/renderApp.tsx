import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from '../../src/app/AppRoot';
import { applyScenarios } from '../devControls';
import { createTestDependencies, openStores } from './createTestDependencies';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

/**
 * Renders the whole app on stand-ins, inside a trial by default.
 * `seed(stores, dependencies)` runs before launch.
 */
export async function renderApp({ scenarios = [], seed, ...options } = {}) {
  const testContext = createTestDependencies(options);
  const { dependencies } = testContext;
  const { storage, billing, dialogs } = dependencies;
  applyScenarios(scenarios, storage, billing);
  seed?.(openStores(storage), dependencies);

  const launchApp = () =>
    render(
      <>
        <AppRoot dependencies={dependencies} />
        <dialogs.Host />
      </>,
    );
  await launchApp();
  return {
    ...testContext,
    readStores: () => openStores(storage),
    async restartApp() {
      await screen.unmount();
      await launchApp();
    },
  };
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
