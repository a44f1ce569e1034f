import { onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

export * from './index';

/** A server with one company, closed when the test ends. */
export async function setUp(options: TestServerOptions & { timezone?: string } = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  const company = await server.createCompany({ timezone: options.timezone });
  return { server, company, hr: company.hr, clock: server.clock };
}
