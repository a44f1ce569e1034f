import { perStatement, type Row } from '#platform/database/index';
import { extensionPoint, type Change, type Scope } from '#platform/features/index';
import { giveWay } from '#platform/jobs/give-way';

/** A notice, and some of the people whom it is for. */
type Part = Omit<Row<'queuedNotices'>, 'companyId'>;

export async function deliver(change: Change, parts: Part[]) {
  const rows = parts.flatMap(({ id, kind, subjectId, actorId, createdAt, userIds }) => {
    change.publish(userIds, 'notification:new', { id });
    return userIds.map((userId) => ({ userId, id, kind, subjectId, actorId, createdAt }));
  });
  for (const some of perStatement(rows)) {
    await change.db.insertInto('notifications').values(some).execute();
  }
}

/** Called after the commit that queued them. */
export const noticesQueued = extensionPoint<(scope: Scope) => Promise<void>>();

export async function enqueue(change: Change, parts: Part[]) {
  const rows = parts.map((part) => ({ ...part, userIds: JSON.stringify(part.userIds) }));
  for (const some of perStatement(rows)) {
    await change.db.insertInto('queuedNotices').values(some).execute();
  }
  for (const react of noticesQueued.providers(change)) change.afterCommit(() => react(change));
}

const firstQueued = ({ db }: Scope) =>
  db.selectFrom('queuedNotices').select(['id', 'part']).orderBy('id').orderBy('part').limit(1);

/** Of two processes that find the same part, only one deletes it, and so delivers it. */
async function deliverPart(change: Change, key: Pick<Part, 'id' | 'part'>) {
  const taken = change.db.deleteFrom('queuedNotices').where((row) => row.and(key));
  await deliver(change, await taken.returningAll().execute());
}

/** Empties companies' queues, a short transaction at a time. */
export function createCourier() {
  const rounds = new Map<string, Promise<void>>();
  let stopped = false;

  async function emptyQueue({ services, company }: Scope) {
    const context = services.unattended(company);
    while (!stopped) {
      const key = await firstQueued(context).executeTakeFirst();
      if (!key) return;
      await context.write((change) => deliverPart(change, key));
      await giveWay();
    }
  }

  return {
    /** As a sweep, it finishes after a restart. */
    deliverQueuedNotices(scope: Scope) {
      const begin = () => emptyQueue(scope);
      const round = rounds.get(scope.company.id)?.then(begin, begin) ?? begin();
      rounds.set(scope.company.id, round);
      return round;
    },

    async stop() {
      stopped = true;
      await Promise.allSettled(rounds.values());
    },
  };
}
