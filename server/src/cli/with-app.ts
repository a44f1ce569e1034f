import { openApp, type App } from '#app/open-app';
import { readConfig } from '#platform/config';
import { OperatorError } from '#platform/errors';

/** Opens the store for one command. A server may be running on it meanwhile. */
export async function withApp(work: (app: App) => Promise<void>) {
  const app = await openApp(readConfig(process.env));
  try {
    await work(app);
  } finally {
    await app.close();
  }
}

export async function requireCompany({ services }: App, code: string) {
  const company = await services.companies.withCode(code);
  if (!company) throw new OperatorError(`There is no company ${code}`);
  return company;
}
