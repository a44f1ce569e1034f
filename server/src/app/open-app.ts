import { systemClock, type Clock } from '#platform/clock';
import type { Config } from '#platform/config';
import { openDatabase } from '#platform/database/database';
import { OperatorError } from '#platform/errors';
import { createLog, type Log } from '#platform/log';
import { createServices } from '#platform/services';
import { createFeatures } from './features';

export type App = Awaited<ReturnType<typeof openApp>>;

/** The store, the services and the features, put together but not yet on the network. */
export async function openApp(
  config: Config,
  { clock = systemClock, log = createLog(config.logLevel) }: { clock?: Clock; log?: Log } = {},
) {
  const database = await openDatabase(config.store, (error) =>
    log.warn({ err: error }, 'lost a database connection'),
  ).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof OperatorError) throw error;
    const setting = config.store.kind === 'postgres' ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(`Cannot open the store at ${setting}: ${error.message || error.code}`);
  });
  const services = await createServices({ config, clock, log, database });
  const features = createFeatures(services);
  services.provisions.push(...features.flatMap((feature) => feature.provides ?? []));

  return {
    config,
    database,
    services,
    features,
    async close() {
      for (const feature of features) await feature.stop?.();
      await database.close();
    },
  };
}
