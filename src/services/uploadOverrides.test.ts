import {
  createDeferredHandler,
  createTestServices,
} from '../../dev/testing/createTestServices';
import { createProductDraft } from '../../dev/testing/factories';
import {
  createErrorResponse,
  createJsonResponse,
} from '../../dev/testing/fakeServer';
import { createServices } from './createServices';

const PUT_OVERRIDE = 'PUT /products/:id/override';

afterEach(() => jest.clearAllTimers());

function startServices(options) {
  const services = createTestServices(options);
  services.startBackgroundSync();
  return { ...services, products: services.stores.products };
}

async function getUploadedNames(server) {
  const bodies = await Promise.all(
    server.getRequests(PUT_OVERRIDE).map(request => request.json()),
  );
  return bodies.map(body => body.name);
}

test('uploads an offline edit on reconnect', async () => {
  const { products, conditions, server } = startServices({
    conditions: { isOnline: false },
  });
  products.createProduct(createProductDraft({ name: 'Smoothie' }));
  await jest.advanceTimersByTimeAsync(100);

  conditions.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(100);

  expect(await getUploadedNames(server)).toEqual(['Smoothie']);
});

test('uploads a pending edit after a restart', async () => {
  const { stores, dependencies, server } = createTestServices();
  stores.products.createProduct(createProductDraft({ name: 'Smoothie' }));

  createServices(dependencies).startBackgroundSync();
  await jest.advanceTimersByTimeAsync(100);

  expect(await getUploadedNames(server)).toEqual(['Smoothie']);
});

test('uploads an edit made while the previous upload is in flight', async () => {
  const firstUpload = createDeferredHandler();
  const { products, server } = startServices({
    handlers: {
      [PUT_OVERRIDE]: jest
        .fn(() => createJsonResponse({}))
        .mockImplementationOnce(firstUpload.handle),
    },
  });
  const { id } = products.createProduct(createProductDraft({ name: 'First' }));
  await jest.advanceTimersByTimeAsync(100);

  products.updateProduct(id, { name: 'Second' });
  firstUpload.respond(createJsonResponse({}));
  await jest.advanceTimersByTimeAsync(100);

  expect(await getUploadedNames(server)).toEqual(['First', 'Second']);
});

test.each([400, 429, 500])(
  'keeps an edit queued after status %i',
  async status => {
    const { products } = startServices({
      handlers: { [PUT_OVERRIDE]: () => createErrorResponse(status, 'error') },
    });

    const { id } = products.createProduct(createProductDraft());
    await jest.advanceTimersByTimeAsync(5000);

    expect(products.pendingUploadIds.getState()).toEqual([id]);
  },
);

test('uploads later edits when an earlier one is refused', async () => {
  const { products } = startServices({
    handlers: {
      [PUT_OVERRIDE]: async request =>
        (await request.json()).name === 'Refused'
          ? createErrorResponse(400, 'invalid')
          : createJsonResponse({}),
    },
  });

  const refusedProduct = products.createProduct(
    createProductDraft({ name: 'Refused' }),
  );
  products.createProduct(createProductDraft({ name: 'Accepted' }));
  await jest.advanceTimersByTimeAsync(100);

  expect(products.pendingUploadIds.getState()).toEqual([refusedProduct.id]);
});

test("deletes the server's copy of a deleted product", async () => {
  const { products, server } = startServices();
  const { id } = products.createProduct(createProductDraft());
  await jest.advanceTimersByTimeAsync(100);

  products.deleteProduct(id);
  await jest.advanceTimersByTimeAsync(100);

  expect(server.getRequests('DELETE /products/:id/override')).toHaveLength(1);
});
