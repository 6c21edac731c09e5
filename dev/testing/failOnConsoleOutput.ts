import { format } from 'node:util';

/**
 * Fails the test during which console.warn or console.error is called. A test
 * that expects a message replaces the method with jest.spyOn.
 */
export function failOnConsoleOutput() {
  const messages = [];
  for (const method of ['warn', 'error']) {
    console[method] = (...values) => {
      const { stack } = new Error(format(...values));
      messages.push(`console.${method}: ${stack}`);
    };
  }

  function throwRecordedMessages() {
    if (messages.length > 0) {
      throw new Error(messages.splice(0).join('\n\n'));
    }
  }
  afterEach(throwRecordedMessages);
  afterAll(throwRecordedMessages);
}
