import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';

async function setAppState(status: AppStateStatus) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(status)));
}

async function renderCamera() {
  const { dependencies } = await renderApp();
  await screen.findByRole('button', { name: 'Take photo' });
  return dependencies.camera;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('camera permission', () => {
  test('explains before asking, and starts the camera when granted', async () => {
    const { dependencies } = await renderApp({
      conditions: { cameraPermission: 'undetermined' },
    });
    await screen.findByText('Scan any product');
    expect(dependencies.camera.session).toBeNull();

    await pressButton('Continue');

    expect(
      await screen.findByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });

  test('opens the system settings when denied', async () => {
    const { dependencies } = await renderApp({
      conditions: { cameraPermission: 'denied' },
    });
    await pressButton('Open Settings');
    expect(dependencies.systemLinks.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('starts the camera on return from the system settings', async () => {
    const { conditions } = await renderApp({
      conditions: { cameraPermission: 'denied' },
    });
    await screen.findByText('Camera access is off');

    await setAppState('background');
    conditions.setState({ cameraPermission: 'granted' });
    await setAppState('active');

    expect(
      await screen.findByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });
});

describe('camera session', () => {
  test('runs only while its tab is visible', async () => {
    const camera = await renderCamera();
    await openTab('Log');
    expect(camera.session).toBeNull();

    await openTab('Scan');
    expect(camera.session).not.toBeNull();
  });

  test('stops while the app is in the background', async () => {
    const camera = await renderCamera();
    await setAppState('background');
    expect(camera.session).toBeNull();
  });

  test('can be restarted after it fails', async () => {
    const camera = await renderCamera();
    await act(async () => camera.session.onUnavailable());
    expect(screen.getByText('No camera available')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(camera.session).not.toBeNull();
  });

  test('focuses at the tapped point', async () => {
    const camera = await renderCamera();
    await fireEvent.press(screen.getByTestId('camera-focus-area'), {
      nativeEvent: { pageX: 120, pageY: 300 },
    });
    expect(camera.focusPoint).toEqual({ x: 120, y: 300 });
  });
});

describe('torch', () => {
  test('turns on', async () => {
    const camera = await renderCamera();
    await pressButton('Turn torch on');
    expect(camera.session.isTorchOn).toBe(true);
  });

  test('is off after the user leaves the tab', async () => {
    const camera = await renderCamera();
    await pressButton('Turn torch on');
    await openTab('Log');
    await openTab('Scan');
    expect(camera.session.isTorchOn).toBe(false);
  });

  test('explains when the camera has none', async () => {
    const camera = await renderCamera();
    await pressButton('Turn torch on');

    await act(async () => camera.session.onTorchUnavailable());

    expect(camera.session.isTorchOn).toBe(false);
    expect(screen.getByText(/torch isn’t available/)).toBeOnTheScreen();
  });
});
