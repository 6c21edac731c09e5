import { randomUUID } from 'node:crypto';

export function createJsonResponse(body, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function createErrorResponse(status, code) {
  return createJsonResponse({ code, detail: code }, status);
}

/** Never responds; rejects when the request is aborted. */
export function waitForAbort(request) {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () =>
      reject(new Error('Aborted')),
    ),
  );
}

/**
 * An in-memory API. Replace a handler to change a route; its key is the method
 * and the path, with `:id` for a product id.
 */
export function createFakeServer(handlerOverrides = {}) {
  const requests = [];
  const createEmptyResponse = () => new Response(null, { status: 204 });
  const handlers = {
    'POST /auth/anonymous': () =>
      createJsonResponse({ token: randomUUID(), userId: randomUUID() }),
    'GET /products': () => createErrorResponse(404, 'not_found'),
    'GET /products/search': () =>
      createJsonResponse({
        results: [],
        correctedQuery: null,
        nextOffset: null,
      }),
    'GET /products/:id/alternatives': () => createJsonResponse({ results: [] }),
    'PUT /products/:id/override': async request =>
      createJsonResponse(await request.json()),
    'DELETE /products/:id/override': createEmptyResponse,
    'POST /labels/read': () => createJsonResponse({ ingredients: [] }),
    'DELETE /me': createEmptyResponse,
    ...handlerOverrides,
  };
  return {
    handlers,
    getRequests: route =>
      requests
        .filter(entry => entry.route === route)
        .map(entry => entry.request),
    async fetch(request) {
      const path = new URL(request.url).pathname.replace(
        /^\/products\/[^/]+\//,
        '/products/:id/',
      );
      const route = `${request.method} ${path}`;
      requests.push({ route, request: request.clone() });
      return handlers[route](request);
    },
  };
}
