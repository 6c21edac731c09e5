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
import { deleteLocalData } from './userDataDeletion';

afterEach(() => jest.clearAllTimers());

async function startServicesWithData(options) {
  const services = createTestServices(options);
  const stopSync = services.startBackgroundSync();
  const product = services.stores.products.createProduct(createProductDraft());
  services.stores.diary.addEntry(product, new Date());
  await jest.advanceTimersByTimeAsync(100);
  return {
    ...services,
    stopSync,
    initialSession: services.stores.session.getState(),
    deleteData: () =>
      deleteLocalData(services.dependencies.storage, services.stores),
  };
}

function getDeletionHeaders(server) {
  return server
    .getRequests('DELETE /me')
    .map(request => request.headers.get('Authorization'));
}

test('keeps only the old token until the server confirms', async () => {
  const { deleteData, dependencies, conditions } =
    await startServicesWithData();
  conditions.setState({ isOnline: false });

  deleteData();
  await jest.advanceTimersByTimeAsync(5000);

  expect(dependencies.storage.getAllKeys()).toEqual(['pendingDeletionTokens']);
});

test('finishes an offline deletion after a restart', async () => {
  const { deleteData, dependencies, server, stopSync, initialSession } =
    await startServicesWithData();
  stopSync();
  deleteData();

  createServices(dependencies).startBackgroundSync();
  await jest.advanceTimersByTimeAsync(100);

  expect(getDeletionHeaders(server)).toEqual([
    `Bearer ${initialSession.credentials.token}`,
  ]);
});

test('signs in with a new deviceId afterwards', async () => {
  const { deleteData, stores, initialSession } = await startServicesWithData();

  deleteData();
  await jest.advanceTimersByTimeAsync(100);

  expect(stores.session.getState().deviceId).not.toBe(initialSession.deviceId);
});

test('treats a 401 from DELETE /me as already deleted', async () => {
  const { deleteData, stores } = await startServicesWithData({
    handlers: {
      'DELETE /me': () => createErrorResponse(401, 'authentication_failed'),
    },
  });

  deleteData();
  await jest.advanceTimersByTimeAsync(100);

  expect(stores.pendingDeletionTokens.getState()).toEqual([]);
});

test('does not repeat an upload in flight as the new user', async () => {
  const upload = createDeferredHandler();
  const { deleteData, server } = await startServicesWithData({
    handlers: { 'PUT /products/:id/override': upload.handle },
  });

  deleteData();
  upload.respond(createErrorResponse(401, 'authentication_failed'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getRequests('PUT /products/:id/override')).toHaveLength(1);
});

test('deletes the user of a sign-in that was in flight', async () => {
  const signIn = createDeferredHandler();
  const { deleteData, server } = await startServicesWithData({
    handlers: {
      'POST /auth/anonymous': jest
        .fn(() => createJsonResponse({ token: 'new', userId: 'new' }))
        .mockImplementationOnce(signIn.handle),
    },
  });

  deleteData();
  signIn.respond(createJsonResponse({ token: 'old', userId: 'old' }));
  await jest.advanceTimersByTimeAsync(100);

  expect(getDeletionHeaders(server)).toEqual(['Bearer old']);
});
