import { createServices } from '../../src/services/createServices';
import { createTestDependencies } from './createTestDependencies';

/** Creates the app's services on stand-ins, without rendering. */
export function createTestServices(options) {
  const testContext = createTestDependencies(options);
  return { ...testContext, ...createServices(testContext.dependencies) };
}

/** Returns a request handler that responds only after `respond(response)`. */
export function createDeferredHandler() {
  let respond;
  const responsePromise = new Promise(resolve => {
    respond = resolve;
  });
  return { handle: () => responsePromise, respond };
}
