import { HOUR, SECOND, type Instant } from '@allone/domain/calendar';
import type { Services } from '#platform/services';
import { readDayNews } from './day-news';
import { createKeptFigures } from './kept-figures';
import { createRegister } from './register';

const KEPT_UNUSED_FOR = 12 * HOUR;
/** A whole morning of the largest company's check-ins, unread. */
const MOST_UNHEEDED_NEWS = 50_000;

export type Memory = ReturnType<typeof createMemory>;
export type Memories = ReturnType<typeof createMemories>;

function createMemory(usedAt: Instant) {
  return { usedAt, changes: 0, register: createRegister(), kept: createKeptFigures() };
}

/**
 * What this process remembers of the companies whose dashboard was opened lately. Fetched and
 * pushed figures both come from here. A change only marks things outdated, and computes nothing.
 */
export function createMemories({ realtime, clock }: Services) {
  const memories = new Map<string, Memory>();

  realtime.onGap(() => memories.clear());
  realtime.onStale((companyId, paths) => {
    const memory = memories.get(companyId);
    if (!memory) return;
    for (const path of paths) {
      const news = readDayNews(path);
      if (news) memory.register.hear(news);
      if (path.startsWith('/users')) memory.register.hearOfStaff();
      if (memory.kept.outdate(path) || news) memory.changes += 1;
    }
    if (memory.register.backlog() > MOST_UNHEEDED_NEWS) memories.delete(companyId);
  });

  return {
    of(company: { id: string }): Memory {
      const now = clock.now();
      const known = memories.get(company.id);
      // A clock that was set back would find people absent whose shift has not begun.
      const memory = known && now > known.usedAt - SECOND ? known : createMemory(now);
      memory.usedAt = now;
      memories.set(company.id, memory);
      return memory;
    },

    forgetUnused() {
      for (const [companyId, { usedAt }] of memories) {
        if (clock.now() > usedAt + KEPT_UNUSED_FOR) memories.delete(companyId);
      }
    },
  };
}
