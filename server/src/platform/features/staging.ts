import type { Caller } from '../auth/caller';
import type { Services } from '../services';
import type { Staging } from './context';
import { runOnce, type Repeatable } from './idempotency';

/** The context of one request or socket event. */
export function stagingFor(services: Services, caller: Caller, repeatable?: Repeatable): Staging {
  const { actor, company } = caller;
  const write: Staging['write'] = (work) =>
    services.transact({ company, actorId: actor.id }, (change) => work({ actor, ...change }));
  return {
    db: services.readerOf(company.id),
    company,
    now: services.clock.now(),
    services,
    actor,
    write,
    writeOnce: repeatable ? (work) => write((change) => runOnce(change, repeatable, work)) : write,
  };
}
