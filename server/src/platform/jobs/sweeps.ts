import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Feature } from '../features';
import { forgetOldReplies } from '../features/idempotency';
import type { Services } from '../services';

export const SWEEP_EVERY_MS = 30_000;

/** Runs every sweep once for each active company. One that fails does not hold up the others. */
export async function runSweeps(services: Services, features: Feature[]) {
  const sweeps = [forgetOldReplies, ...features.flatMap((feature) => feature.sweeps ?? [])];
  await services.throttle.forgetLapsed();

  for (const company of await services.companies.all()) {
    if (company.contractStatus !== 'active') continue;
    for (const sweep of sweeps) {
      await sweep(services.unattended(company)).catch((error: unknown) =>
        services.log.error({ err: error, where: sweep.name, company: company.id }, 'sweep failed'),
      );
      await nextTurn();
    }
  }
}
