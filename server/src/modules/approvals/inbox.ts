import type { ApprovalRequest } from '@allone/domain/approvals';
import { toIso } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import { sumBy } from 'es-toolkit';
import { mayDecideFor, peopleByIds, teamOf } from '#modules/staff/index';
import { fetchPage, wholeList } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { requestKinds } from './kinds';
import { ANY_ADMIN } from './requests';

// Wrapped in an object, since a query builder must not be the result of a promise.
async function waitingFor({ db, actor }: Reading, reach: 'mine' | 'all') {
  const isAdmin = can(actor, 'administer');
  const decidesOwn = isAdmin && (await mayDecideFor(db, actor, actor.id));
  const waiting = db
    .selectFrom('approvalRequests')
    .$if(!decidesOwn, (query) => query.where('userId', '!=', actor.id))
    .$if(reach === 'mine' && isAdmin, (query) =>
      // For a list, whose length it cannot know, SQLite would read every request.
      query.where((row) => row('approver', '=', actor.id).or('approver', '=', ANY_ADMIN)),
    )
    .$if(reach === 'mine' && !isAdmin, (query) => query.where('approver', '=', actor.id))
    .$if(reach === 'all' && !isAdmin, (query) => query.where('userId', 'in', teamOf(db, actor.id)));
  return { waiting };
}

export async function listRequests(context: Reading, { query }: Input<'GET /approvals'>) {
  const { waiting } = await waitingFor(context, query.reach);
  const { rows, nextCursor } = await fetchPage(
    waiting
      .select(['id', 'kind', 'userId', 'createdAt'])
      .$if(query.kind !== undefined, (all) => all.where('kind', '=', query.kind!)),
    query,
    {
      by: [
        ['createdAt', 'number'],
        ['id', 'string'],
      ],
      keyOf: (row) => [row.createdAt, row.id],
    },
  );
  const people = await peopleByIds(
    context.db,
    rows.map(({ userId }) => userId),
  );

  const described = new Map<string, ApprovalRequest>();
  for (const provider of requestKinds.providers(context)) {
    const own = rows.filter(({ kind }) => kind === provider.kind);
    if (own.length === 0) continue;
    const summaries = await provider.describe(
      context,
      own.map(({ id }) => id),
    );
    for (const { id, kind, userId, createdAt } of own) {
      const summary = summaries.get(id);
      if (!summary) continue;
      described.set(id, {
        id,
        kind,
        kindLabel: provider.label,
        person: people.get(userId)!,
        createdAt: toIso(createdAt),
        title: summary.title,
        from: summary.from,
        to: summary.to ?? summary.from,
        startsAt: toIso(summary.startsAt ?? null),
        endsAt: toIso(summary.endsAt ?? null),
        detail: summary.detail ?? null,
        reason: summary.reason ?? null,
        warning: summary.warning ?? null,
        path: summary.path ?? null,
      });
    }
  }
  return { items: rows.flatMap(({ id }) => described.get(id) ?? []), nextCursor };
}

export async function countByKind(context: Reading, reach: 'mine' | 'all') {
  const { waiting } = await waitingFor(context, reach);
  const counts = await waiting
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  const kinds = requestKinds.providers(context).map(({ kind, label }) => {
    return { kind, kindLabel: label, count: counts.find((row) => row.kind === kind)?.count ?? 0 };
  });
  return wholeList(kinds);
}

/** How many requests were sent to the actor, for Home. */
export async function countWaiting(context: Reading) {
  if (!can(context.actor, 'leadTeam')) return 0;
  return sumBy((await countByKind(context, 'mine')).items, ({ count }) => count);
}
