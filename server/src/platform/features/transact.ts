import type { CompanyFacts } from '../companies';
import type { Database } from '../database/database';
import type { Services } from '../services';
import type { Change } from './context';

type Action = () => void | Promise<void>;

/** The one way to write: a transaction, and once it is durable, what it announced. */
export async function transact<Result>(
  database: Database,
  services: Services,
  { company, actorId }: { company: CompanyFacts; actorId: string | null },
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const { realtime, clock, log } = services;

  const { result, actions } = await database.transaction(async (handles) => {
    const actions: Action[] = [];
    const afterCommit = (action: Action) => void actions.push(action);
    const result = await work({
      db: handles.forCompany(company.id),
      company,
      now: clock.now(),
      services,
      actorId,
      afterCommit,
      publish: (to, name, payload) =>
        afterCommit(() => realtime.publish(company.id, to, name, payload)),
      markStale: (to, ...paths) => afterCommit(() => realtime.markStale(company.id, to, paths)),
    });
    return { result, actions };
  });

  // The change is stored, so a failure from here on must not be reported as its failure.
  const report = (error: unknown) => log.error({ err: error }, 'work after a commit failed');
  for (const action of actions) {
    try {
      action()?.catch(report);
    } catch (error) {
      report(error);
    }
  }
  return result;
}
