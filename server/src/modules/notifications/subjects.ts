import type { NotificationKind, NotificationSubject } from '@allone/domain/notifications';
import { uniq } from 'es-toolkit';
import { extensionPoint, type Reading } from '#platform/features/index';
import type { Notice } from './notify';

/** Kinds whose subjects are the same sort of record. */
export interface SubjectSource {
  kinds: readonly NotificationKind[];
  /** Describes them as they are now, leaving out those that the actor may no longer see. */
  describe(context: Reading, subjectIds: string[]): Promise<Map<string, NotificationSubject>>;
}

export const notificationSubjects = extensionPoint<SubjectSource>();

/** Asks each source once, and returns a way to look up the subject of each notice. */
export async function describeSubjects(context: Reading, notices: Notice[]) {
  const byKind = new Map<NotificationKind, Map<string, NotificationSubject>>();
  for (const source of notificationSubjects.providers(context)) {
    const own = notices.filter(({ kind }) => source.kinds.includes(kind));
    if (own.length === 0) continue;
    const subjects = await source.describe(context, uniq(own.map(({ subjectId }) => subjectId)));
    for (const kind of source.kinds) byKind.set(kind, subjects);
  }
  return ({ kind, subjectId }: Notice) => byKind.get(kind)?.get(subjectId) ?? null;
}
