import { createTestServices } from '../../dev/testing/createTestServices';
import {
  createErrorResponse,
  createJsonResponse,
  waitForAbort,
} from '../../dev/testing/fakeServer';

const SIGN_IN = 'POST /auth/anonymous';
const SEARCH = 'GET /products/search';
const EMPTY_PAGE = { results: [], correctedQuery: null, nextOffset: null };

function createServicesWithRejectedToken() {
  const services = createTestServices({
    handlers: {
      [SEARCH]: request =>
        request.headers.get('Authorization') === 'Bearer rejected'
          ? createErrorResponse(401, 'authentication_failed')
          : createJsonResponse(EMPTY_PAGE),
    },
  });
  services.stores.session.save({
    deviceId: 'device-1',
    credentials: { token: 'rejected', userId: 'user-1' },
  });
  return services;
}

test('sends the token from sign-in as a bearer header', async () => {
  const { api, server, stores } = createTestServices();

  await api.searchProducts({ q: 'oats' });

  const { token } = stores.session.getState().credentials;
  expect(server.getRequests(SEARCH)[0].headers.get('Authorization')).toBe(
    `Bearer ${token}`,
  );
});

test('shares one renewal between concurrent 401 responses', async () => {
  const { api, server } = createServicesWithRejectedToken();

  const pages = await Promise.all(
    ['oats', 'milk', 'rice'].map(q => api.searchProducts({ q })),
  );

  expect(pages).toEqual([EMPTY_PAGE, EMPTY_PAGE, EMPTY_PAGE]);
  expect(server.getRequests(SIGN_IN)).toHaveLength(1);
});

test('renews the token with the same deviceId', async () => {
  const { api, server } = createServicesWithRejectedToken();

  await api.searchProducts({ q: 'oats' });

  expect(await server.getRequests(SIGN_IN)[0].json()).toEqual({
    deviceId: 'device-1',
  });
});

test('fails when the renewed token is rejected too', async () => {
  const { api } = createTestServices({
    handlers: {
      [SEARCH]: () => createErrorResponse(401, 'authentication_failed'),
    },
  });

  await expect(api.searchProducts({ q: 'oats' })).rejects.toMatchObject({
    status: 401,
  });
});

test('times sign-in out after 10 seconds', async () => {
  const { api } = createTestServices({ handlers: { [SIGN_IN]: waitForAbort } });
  const onError = jest.fn();
  api.searchProducts({ q: 'oats' }).catch(onError);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'timeout' }),
  );
});

test('doubles the delay between failed sign-in attempts', async () => {
  const attemptTimesMs = [];
  const startTimeMs = Date.now();
  const { startBackgroundSync } = createTestServices({
    handlers: {
      [SIGN_IN]() {
        attemptTimesMs.push(Date.now() - startTimeMs);
        throw new TypeError('Network request failed');
      },
    },
  });

  const stopSync = startBackgroundSync();
  await jest.advanceTimersByTimeAsync(10_000);
  stopSync();

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000]);
});
