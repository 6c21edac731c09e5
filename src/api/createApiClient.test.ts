import { createTestServices } from '../../dev/testing/createTestServices';

function createApiWithHtmlResponse(status) {
  return createTestServices({
    handlers: {
      'GET /products': () =>
        new Response('<html>Wi-Fi login</html>', { status }),
    },
  }).api;
}

test('resolves with null for an unknown barcode', async () => {
  await expect(
    createTestServices().api.getProductByBarcode('5012345678900'),
  ).resolves.toBeNull();
});

test("does not take a proxy's 404 page for an unknown barcode", async () => {
  await expect(
    createApiWithHtmlResponse(404).getProductByBarcode('5012345678900'),
  ).rejects.toMatchObject({ status: 404, code: null });
});

test('reports an HTML page with status 200 as unreachable', async () => {
  await expect(
    createApiWithHtmlResponse(200).getProductByBarcode('5012345678900'),
  ).rejects.toMatchObject({ kind: 'unreachable' });
});

test('encodes reserved characters in the search query', async () => {
  const { api, server } = createTestServices();

  await api.searchProducts({ q: 'm&m 100% +#' });

  const [request] = server.getRequests('GET /products/search');
  expect(new URL(request.url).searchParams.get('q')).toBe('m&m 100% +#');
});
