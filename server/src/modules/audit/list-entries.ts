import type { AuditEntry } from '@allone/domain/audit';
import { endOfDay, startOfDay, toIso } from '@allone/domain/calendar';
import { pick, uniq } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import { fetchPage, wholeList, type Db, type Row } from '#platform/database/index';
import type { Input, Scope } from '#platform/features/index';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const idsIn = ({ before, after }: Row<'auditEntries'>): string[] =>
  JSON.stringify([before, after]).match(UUID) ?? [];

export async function listEntries({ db, company }: Scope, { query }: Input<'GET /audit'>) {
  const { action, actorId, subjectId, from, to } = query;
  let entries = db.selectFrom('auditEntries').selectAll();
  if (action) entries = entries.where('action', '=', action);
  if (actorId) entries = entries.where('actorId', '=', actorId);
  if (subjectId) entries = entries.where('subjectId', '=', subjectId);
  if (from) entries = entries.where('at', '>=', startOfDay(company.zone, from));
  if (to) entries = entries.where('at', '<', endOfDay(company.zone, to));

  const { rows, nextCursor } = await fetchPage(entries, query, {
    by: [
      ['at', 'number'],
      ['id', 'string'],
    ],
    direction: 'desc',
    keyOf: (row) => [row.at, row.id],
  });
  const mentioned = uniq(rows.flatMap(idsIn));
  const people = await peopleByIds(db, [...mentioned, ...rows.map((row) => row.actorId)]);
  const names = await loggedNames(
    db,
    mentioned.filter((id) => !people.has(id)),
  );
  for (const { id, fullName } of people.values()) names[id] = fullName;

  const items = rows.map((row): AuditEntry => ({
    ...pick(row, ['id', 'action', 'before', 'after']),
    at: toIso(row.at),
    actor: people.get(row.actorId ?? '') ?? null,
    subject: { id: row.subjectId, name: row.subjectName },
    names: pick(names, idsIn(row)),
  }));
  return { items, nextCursor };
}

/** The log itself knows the latest name of whatever was set up, in any feature, removed or not. */
async function loggedNames(db: Db, ids: string[]): Promise<Record<string, string>> {
  const latest = db
    .selectFrom('auditEntries')
    .select(({ fn }) => fn.max('id').as('id'))
    .where('subjectId', 'in', ids)
    .groupBy('subjectId');
  const rows = await db
    .selectFrom('auditEntries')
    .select(['subjectId', 'subjectName'])
    .where('id', 'in', latest)
    .execute();
  return Object.fromEntries(rows.map((row) => [row.subjectId, row.subjectName]));
}

/** Hops from each action to the next in the index, where `distinct` would read the whole log. */
export async function listActions({ db }: Scope) {
  const first = db.selectFrom('auditEntries').select('action').orderBy('action').limit(1);
  const rows = await db
    .withRecursive('found(action)', (query) =>
      query.selectNoFrom(first.as('action')).unionAll(
        query
          .selectFrom('found')
          .select(({ ref }) =>
            first.where('auditEntries.action', '>', ref('found.action')).as('action'),
          )
          .where('found.action', 'is not', null),
      ),
    )
    .selectFrom('found')
    .select('action')
    .execute();
  return wholeList(rows.flatMap(({ action }) => action ?? []));
}
