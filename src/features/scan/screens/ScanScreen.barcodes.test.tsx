import { act, screen } from '@testing-library/react-native';
import { showBarcode, takePhoto } from '../../../../dev/testing/cameraActions';
import {
  createCatalogueProduct,
  createProductDraft,
} from '../../../../dev/testing/factories';
import {
  createErrorResponse,
  createJsonResponse,
  waitForAbort,
} from '../../../../dev/testing/fakeServer';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { BARCODE_RESET_MS } from '../hooks/useBarcodeDetection';

const BARCODE = '5012345678900';
const shake = createCatalogueProduct({
  name: 'Protein Shake',
  barcode: `0${BARCODE}`,
});

async function renderScanner({ handlers = {}, ...options } = {}) {
  const { dependencies, server } = await renderApp({
    handlers: { 'GET /products': () => createJsonResponse(shake), ...handlers },
    ...options,
  });
  await screen.findByRole('button', { name: 'Take photo' });
  return {
    camera: dependencies.camera,
    server,
    getLookupCount: () => server.getRequests('GET /products').length,
  };
}

async function renderAfterFirstScan() {
  const scanner = await renderScanner();
  await showBarcode(scanner.camera, BARCODE);
  await screen.findByText('Protein Shake');
  await pressButton('Back');
  return scanner;
}

describe('barcode scanning', () => {
  it('makes one lookup for twenty frames and one misread', async () => {
    const { camera, getLookupCount } = await renderScanner();

    await showBarcode(camera, '5012345678901');
    await showBarcode(camera, BARCODE, 20);

    expect(
      await screen.findAllByText('Protein Shake', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
    expect(getLookupCount()).toBe(1);
  });

  it('ignores a QR code that is not a GS1 link', async () => {
    const { camera, getLookupCount } = await renderScanner();
    await showBarcode(camera, 'https://example.com/win');
    expect(getLookupCount()).toBe(0);
  });

  it('does not reopen a result while its barcode stays in view', async () => {
    const { camera, getLookupCount } = await renderAfterFirstScan();

    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
      await act(() => jest.advanceTimersByTimeAsync(BARCODE_RESET_MS / 2));
      await showBarcode(camera, BARCODE);
    }

    expect(getLookupCount()).toBe(1);
  });

  it('reopens a result when the user accepts the offer', async () => {
    const { camera } = await renderAfterFirstScan();
    await showBarcode(camera, BARCODE);
    await pressButton('Look it up');
    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  it('scans a barcode again after it has left the view', async () => {
    const { camera } = await renderAfterFirstScan();
    await act(() => jest.advanceTimersByTimeAsync(BARCODE_RESET_MS));
    await showBarcode(camera, BARCODE);
    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  it('scans a different barcode immediately after a result', async () => {
    const { camera, getLookupCount } = await renderAfterFirstScan();
    await showBarcode(camera, '2000000000015');
    await screen.findByText('Protein Shake');
    expect(getLookupCount()).toBe(2);
  });

  it('only offers a barcode during a label retake', async () => {
    const { camera, getLookupCount } = await renderScanner();
    await takePhoto(camera);
    await pressButton('Retake');

    await showBarcode(camera, BARCODE, 5);

    expect(screen.getByText('Barcode in view')).toBeOnTheScreen();
    expect(getLookupCount()).toBe(0);
  });

  it('cancels a lookup when the shutter is pressed', async () => {
    const { camera, server } = await renderScanner({
      handlers: { 'GET /products': waitForAbort },
    });
    await showBarcode(camera, BARCODE);

    await takePhoto(camera);

    expect(
      await screen.findByText("Couldn't read the label."),
    ).toBeOnTheScreen();
    expect(server.getRequests('GET /products')[0].signal.aborted).toBe(true);
  });

  it('opens the user’s own product without a request', async () => {
    const { camera, getLookupCount } = await renderScanner({
      seed: ({ products }) =>
        products.createProduct(
          createProductDraft({ name: 'My Cola', barcode: '042100005264' }),
        ),
    });

    await showBarcode(camera, '04252614');

    expect(await screen.findByText('My Cola')).toBeOnTheScreen();
    expect(getLookupCount()).toBe(0);
  });

  it('opens a stored catalogue product while offline', async () => {
    const { camera } = await renderScanner({
      conditions: { isOnline: false },
      seed: ({ products }) =>
        products.recordView(products.convertCatalogueProduct(shake)),
    });
    await showBarcode(camera, BARCODE);
    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  it('retries a failed lookup without another scan', async () => {
    const { camera, server } = await renderScanner({
      handlers: { 'GET /products': () => createErrorResponse(500, 'error') },
    });
    await showBarcode(camera, BARCODE);
    await screen.findByText('A problem on our side');

    server.handlers['GET /products'] = () => createJsonResponse(shake);
    await pressButton('Try again');

    expect(await screen.findByText('Protein Shake')).toBeOnTheScreen();
  });

  it('keeps the barcode for manual entry after a failed lookup', async () => {
    const { camera } = await renderScanner({ conditions: { isOnline: false } });
    await showBarcode(camera, BARCODE);
    await pressButton('Type ingredients');
    expect(await screen.findByText(`Barcode ${BARCODE}`)).toBeOnTheScreen();
  });
});
