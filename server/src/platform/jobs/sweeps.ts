import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CompanyFacts } from '../companies';
import type { Feature, Sweep } from '../features';
import { forgetOldReplies } from '../features/idempotency';
import type { Services } from '../services';
import { repeat } from './repeat';

const SWEEP_EVERY_MS = 30_000;

/** Starts the timed work. Returns a function that stops it. */
export function startSweeps(services: Services, features: Feature[]) {
  const stopping = new AbortController();
  const stop = repeat(SWEEP_EVERY_MS, services.log, () =>
    runSweeps(services, features, stopping.signal),
  );
  return () => {
    stopping.abort();
    return stop();
  };
}

/** Runs every sweep once for each active company. One that fails does not hold up the others. */
export async function runSweeps(services: Services, features: Feature[], stop?: AbortSignal) {
  const sweeps = [forgetOldReplies, ...features.flatMap((feature) => feature.sweeps ?? [])];
  for (const company of await services.companies.all()) {
    if (company.contractStatus !== 'active') continue;
    for (const sweep of sweeps) {
      if (stop?.aborted) return;
      await runSweep(services, sweep, company);
      await nextTurn();
    }
  }
  await services.throttle.forgetLapsed();
}

async function runSweep(services: Services, sweep: Sweep, company: CompanyFacts) {
  const startedAt = performance.now();
  let outcome = 'done';
  try {
    await sweep(services.unattended(company));
  } catch (error) {
    outcome = 'failed';
    services.log.error({ err: error, where: sweep.name, company: company.code }, 'sweep failed');
  }
  services.metrics?.sweep(sweep.name, outcome, performance.now() - startedAt);
}
