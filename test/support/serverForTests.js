// Gives a Jest file one server, with its clock set back to Monday morning before each test.
import { MONDAY_MORNING, startTestServer } from './server.js';

/** The returned object is filled in before the first test runs. */
export function serverForTests(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.clock.set(MONDAY_MORNING));
  afterAll(() => server.close?.());
  return server;
}
