import { act, screen } from '@testing-library/react-native';
import { preparePhoto, takePhoto } from '../../../../dev/testing/cameraActions';
import {
  createErrorResponse,
  createJsonResponse,
  waitForAbort,
} from '../../../../dev/testing/fakeServer';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { SLOW_READING_MS } from '../components/ReadingView';

const LABEL_ROUTE = 'POST /labels/read';
const respondWithCream = () =>
  createJsonResponse({ ingredients: ['Aqua', 'Dimethicone', 'Parfum'] });

async function renderReader(handler, conditions = {}) {
  const app = await renderApp({
    handlers: { [LABEL_ROUTE]: handler },
    conditions,
  });
  return { ...app, camera: app.dependencies.camera };
}

describe('label reading', () => {
  test('opens the result of a read label', async () => {
    const { camera, readStores } = await renderReader(respondWithCream);

    await takePhoto(camera);

    expect(await screen.findByText('Scanned label')).toBeOnTheScreen();
    expect(readStores().products.records.getAll()).toMatchObject([
      { category: 'skincare', ingredients: ['Aqua', 'Dimethicone', 'Parfum'] },
    ]);
  });

  test('discards the photo after reading it', async () => {
    const { camera } = await renderReader(respondWithCream);
    const photo = await takePhoto(camera);
    await screen.findByText('Scanned label');
    expect(photo.discard).toHaveBeenCalledTimes(1);
  });

  test('reads a gallery photo when the camera is denied', async () => {
    const { camera } = await renderReader(respondWithCream, {
      cameraPermission: 'denied',
    });
    await preparePhoto(camera);
    await pressButton('Choose a photo');
    expect(await screen.findByText('Scanned label')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel is pressed', () => pressButton('Cancel')],
    ['the user leaves the tab', () => openTab('Log')],
  ])(
    'aborts the upload and discards the photo when %s',
    async (_title, cancel) => {
      const { camera, server } = await renderReader(waitForAbort);
      const photo = await takePhoto(camera);
      await screen.findByText('Reading ingredients…');

      await cancel();

      expect(server.getRequests(LABEL_ROUTE)[0].signal.aborted).toBe(true);
      expect(photo.discard).toHaveBeenCalledTimes(1);
    },
  );

  test('discards a photo that arrives after the user leaves the tab', async () => {
    const { camera, server } = await renderReader(respondWithCream);
    const photo = await preparePhoto(camera);
    let finishCapture;
    await act(async () =>
      camera.scene.setState({
        takePhoto: () => new Promise(resolve => (finishCapture = resolve)),
      }),
    );
    await pressButton('Take photo');
    await openTab('Log');

    await act(async () => finishCapture(photo));

    expect(photo.discard).toHaveBeenCalledTimes(1);
    expect(server.getRequests(LABEL_ROUTE)).toHaveLength(0);
  });

  test('ignores the failure of an abandoned capture during the next scan', async () => {
    const { camera } = await renderReader(waitForAbort);
    let failCapture;
    await act(async () =>
      camera.scene.setState({
        takePhoto: () =>
          new Promise((_resolve, reject) => (failCapture = reject)),
      }),
    );
    await pressButton('Take photo');
    await openTab('Log');
    await openTab('Scan');
    await takePhoto(camera);

    await act(async () => failCapture(new Error('Capture aborted')));

    expect(screen.getByText('Reading ingredients…')).toBeOnTheScreen();
  });

  test('says when reading is slow', async () => {
    const { camera } = await renderReader(waitForAbort);
    await takePhoto(camera);
    await advanceTime(SLOW_READING_MS);
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  test('offers a retry after a timeout', async () => {
    const { camera } = await renderReader(waitForAbort);
    await takePhoto(camera);
    await advanceTime(30_000);
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('keeps the photo for a retry while offline', async () => {
    const { camera, conditions } = await renderReader(respondWithCream, {
      isOnline: false,
    });
    const photo = await takePhoto(camera);
    await screen.findByText('No connection');
    expect(photo.discard).not.toHaveBeenCalled();

    await act(async () => conditions.setState({ isOnline: true }));
    await pressButton('Try again');

    expect(await screen.findByText('Scanned label')).toBeOnTheScreen();
  });

  test('offers manual entry when the server refuses the photo', async () => {
    const { camera } = await renderReader(() =>
      createErrorResponse(400, 'invalid_photo'),
    );
    await takePhoto(camera);
    await screen.findByText('That scan didn’t work');

    await pressButton('Type ingredients');

    expect(await screen.findByText('Add product')).toBeOnTheScreen();
  });

  test('offers the gallery in place of a retake when there is no camera', async () => {
    const { camera } = await renderReader(
      () => createErrorResponse(422, 'blurred'),
      { cameraPermission: 'unavailable' },
    );
    await preparePhoto(camera);
    await pressButton('Choose a photo');
    expect(
      await screen.findByRole('button', { name: 'Choose another photo' }),
    ).toBeOnTheScreen();
  });

  test('reports a camera that fails to take the photo', async () => {
    await renderReader(respondWithCream);
    await pressButton('Take photo');
    expect(
      await screen.findByText('Couldn’t take the photo'),
    ).toBeOnTheScreen();
  });
});
