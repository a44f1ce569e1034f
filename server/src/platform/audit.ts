import { isEqual, pick } from 'es-toolkit';
import { perStatement } from './database';
import type { Change } from './features';
import { newId } from './ids';

type Values = Record<string, unknown>;

/** Administrative changes and decisions only: never chat, leave details, positions or secrets. */
export interface AuditEntry {
  /** What kind of thing, and what happened to it, such as `site.created`. */
  action: `${string}.${string}`;
  subject: { id: string; name: string };
  before?: Values;
  after?: Values;
}

/** Stores the entries with the change. Of an edit, only the values that differ are kept. */
export async function audit({ db, actorId, now }: Change, ...entries: AuditEntry[]) {
  const rows = entries.flatMap(({ action, subject, ...values }) => {
    const kept = differences(values);
    if (!kept) return [];
    return {
      id: newId(),
      at: now,
      actorId,
      action,
      subjectId: subject.id,
      subjectName: subject.name,
      before: kept.before ? JSON.stringify(kept.before) : null,
      after: kept.after ? JSON.stringify(kept.after) : null,
    };
  });
  for (const some of perStatement(rows)) await db.insertInto('auditEntries').values(some).execute();
}

function differences({ before, after }: Pick<AuditEntry, 'before' | 'after'>) {
  if (!before || !after) return { before, after };
  const changed = Object.keys(after).filter((key) => !isEqual(before[key], after[key]));
  return changed.length > 0 ? { before: pick(before, changed), after: pick(after, changed) } : null;
}
