import { act, fireEvent, screen } from '@testing-library/react-native';
import { takePhoto } from '../../../../dev/testing/cameraActions';
import {
  createCatalogueProduct,
  createProductDraft,
} from '../../../../dev/testing/factories';
import {
  createErrorResponse,
  createJsonResponse,
  waitForAbort,
} from '../../../../dev/testing/fakeServer';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { DWELL_MS } from '../aimTracker';
import { BARCODE_RESET_MS } from '../hooks/useBarcodeDetection';

const BARCODE = '5012345678900';
const VIEWFINDER_LAYOUT = { x: 40, y: 200, width: 300, height: 300 };
const CENTER = { x: 190, y: 350 };
const BELOW_CENTER = { x: 190, y: 450 };
const FRAME_INTERVAL_MS = 50;
const DWELL_FRAME_COUNT = DWELL_MS / FRAME_INTERVAL_MS + 1;
const shake = createCatalogueProduct({
  name: 'Protein Shake',
  barcode: `0${BARCODE}`,
});

async function showFrames(
  camera,
  value,
  { center = CENTER, frameCount = DWELL_FRAME_COUNT } = {},
) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await advanceTime(FRAME_INTERVAL_MS);
    await act(async () => camera.session?.onBarcodeDetected(value, center));
  }
}

async function renderScanner({ handlers = {}, ...options } = {}) {
  const { dependencies, server } = await renderApp({
    handlers: { 'GET /products': () => createJsonResponse(shake), ...handlers },
    ...options,
  });
  await screen.findByRole('button', { name: 'Take photo' });
  await fireEvent(
    screen.getByTestId('viewfinder', { includeHiddenElements: true }),
    'layout',
    { nativeEvent: { layout: VIEWFINDER_LAYOUT } },
  );
  return {
    camera: dependencies.camera,
    server,
    getLookupCount: () => server.getRequests('GET /products').length,
  };
}

async function renderAfterFirstScan() {
  const scanner = await renderScanner();
  await showFrames(scanner.camera, BARCODE);
  await screen.findByText('Protein Shake');
  await pressButton('Back');
  return scanner;
}

describe('barcode scanning', () => {
  test('makes one lookup for twenty frames and one misread', async () => {
    const { camera, getLookupCount } = await renderScanner();

    await showFrames(camera, '5012345678901', { frameCount: 1 });
    await showFrames(camera, BARCODE, { frameCount: 20 });

    expect(
      await screen.findAllByText('Protein Shake', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
    expect(getLookupCount()).toBe(1);
  });

  test.each([
    ['stays off-centre', { center: BELOW_CENTER, frameCount: 40 }],
    ['passes through the centre', { frameCount: DWELL_FRAME_COUNT - 1 }],
  ])('only offers a barcode that %s', async (_title, frameOptions) => {
    const { camera, getLookupCount } = await renderScanner();

    await showFrames(camera, BARCODE, frameOptions);
    await advanceTime(DWELL_MS);

    expect(screen.getByText('Barcode in view')).toBeOnTheScreen();
    expect(getLookupCount()).toBe(0);
  });

  test('opens an offered barcode when it moves to the centre', async () => {
    const { camera } = await renderScanner();
    await showFrames(camera, BARCODE, { center: BELOW_CENTER });

    await showFrames(camera, BARCODE);

    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  test('opens a barcode at once when its position is unknown', async () => {
    const { camera } = await renderScanner();

    await act(async () => camera.session.onBarcodeDetected(BARCODE));

    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  test('does not reopen a result that was opened from the offer', async () => {
    const { camera, getLookupCount } = await renderScanner();
    await showFrames(camera, BARCODE, { center: BELOW_CENTER });
    await pressButton('Look it up');
    await pressButton('Back');

    await showFrames(camera, BARCODE);

    expect(getLookupCount()).toBe(1);
  });

  test('ignores a QR code that is not a GS1 link', async () => {
    const { camera, getLookupCount } = await renderScanner();
    await showFrames(camera, 'https://example.com/win');
    expect(getLookupCount()).toBe(0);
  });

  test('does not reopen a result while its barcode stays in view', async () => {
    const { camera, getLookupCount } = await renderAfterFirstScan();

    for (let repeatIndex = 0; repeatIndex < 4; repeatIndex++) {
      await advanceTime(BARCODE_RESET_MS / 2);
      await showFrames(camera, BARCODE);
    }

    expect(getLookupCount()).toBe(1);
  });

  test('reopens a result when the user accepts the offer', async () => {
    const { camera } = await renderAfterFirstScan();
    await showFrames(camera, BARCODE);
    await pressButton('Look it up');
    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  test('scans a barcode again after it has left the view', async () => {
    const { camera } = await renderAfterFirstScan();
    await advanceTime(BARCODE_RESET_MS);
    await showFrames(camera, BARCODE);
    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  test('scans a different barcode immediately after a result', async () => {
    const { camera, getLookupCount } = await renderAfterFirstScan();
    await showFrames(camera, '2000000000015');
    await screen.findByText('Protein Shake');
    expect(getLookupCount()).toBe(2);
  });

  test('only offers a barcode during a label retake', async () => {
    const { camera, getLookupCount } = await renderScanner();
    await takePhoto(camera);
    await pressButton('Retake');

    await showFrames(camera, BARCODE);

    expect(screen.getByText('Barcode in view')).toBeOnTheScreen();
    expect(getLookupCount()).toBe(0);
  });

  test('cancels a lookup when the shutter is pressed', async () => {
    const { camera, server } = await renderScanner({
      handlers: { 'GET /products': waitForAbort },
    });
    await showFrames(camera, BARCODE);

    await takePhoto(camera);

    expect(
      await screen.findByText("Couldn't read the label."),
    ).toBeOnTheScreen();
    expect(server.getRequests('GET /products')[0].signal.aborted).toBe(true);
  });

  test('opens the user’s own product without a request', async () => {
    const { camera, getLookupCount } = await renderScanner({
      seed: ({ products }) =>
        products.createProduct(
          createProductDraft({ name: 'My Cola', barcode: '042100005264' }),
        ),
    });

    await showFrames(camera, '04252614');

    expect(await screen.findByText('My Cola')).toBeOnTheScreen();
    expect(getLookupCount()).toBe(0);
  });

  test('opens a stored catalogue product while offline', async () => {
    const { camera } = await renderScanner({
      conditions: { isOnline: false },
      seed: ({ products }) =>
        products.recordView(products.convertCatalogueProduct(shake)),
    });
    await showFrames(camera, BARCODE);
    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  test('retries a failed lookup without another scan', async () => {
    const { camera, server } = await renderScanner({
      handlers: { 'GET /products': () => createErrorResponse(500, 'error') },
    });
    await showFrames(camera, BARCODE);
    await screen.findByText('A problem on our side');

    server.handlers['GET /products'] = () => createJsonResponse(shake);
    await pressButton('Try again');

    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  test('keeps the barcode for manual entry after a failed lookup', async () => {
    const { camera } = await renderScanner({ conditions: { isOnline: false } });
    await showFrames(camera, BARCODE);
    await pressButton('Type ingredients');
    expect(await screen.findByText(`Barcode ${BARCODE}`)).toBeOnTheScreen();
  });
});
