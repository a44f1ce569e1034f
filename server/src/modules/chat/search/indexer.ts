import { MINUTE, SECOND } from '@allone/domain/calendar';
import type { CompanyFacts } from '#platform/companies';
import type { Scope } from '#platform/features/index';
import type { Services } from '#platform/services';
import { indexStep, MESSAGES_PER_STEP, selectBehind } from './index-messages';

const GATHERING_TIME = SECOND;
const SHORT_PAUSE = 5;
const PAUSE_IN_A_RUSH = 250;
/** Looking for what is behind reads every conversation, and seldom finds any. */
const LOOK_EVERY = 10 * MINUTE;

export type Indexer = ReturnType<typeof createIndexer>;

/**
 * Fills the word index after the commit, in short steps that give way to delivery. How far each
 * conversation has got is stored, so the sweep finds whatever a crash left undone.
 */
export function createIndexer(services: Services) {
  const waiting = new Map<string, { company: CompanyFacts; ids: Set<string> }>();
  const lookedAt = new Map<string, number>();
  let arrivals = 0;
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();
  let stopped = false;

  function enlist(company: CompanyFacts, conversationId: string) {
    const backlog = waiting.get(company.id) ?? { company, ids: new Set() };
    waiting.set(company.id, backlog);
    backlog.ids.add(conversationId);
    if (!timer) schedule(GATHERING_TIME);
  }

  function schedule(delay: number) {
    if (stopped) return;
    timer = setTimeout(() => void (running = step()), delay).unref();
  }

  async function step() {
    const [backlog] = waiting.values();
    if (!backlog) return void (timer = undefined);
    const { company } = backlog;
    // Taken out and put back, so that companies take turns and a new message enlists again.
    waiting.delete(company.id);
    const ids = [...backlog.ids];
    const some = ids.slice(0, MESSAGES_PER_STEP);
    try {
      const finished = await services.unattended(company).write(({ db }) => indexStep(db, some));
      for (const id of ids.slice(finished.length)) enlist(company, id);
    } catch (error) {
      services.log.error({ err: error }, 'indexing messages failed');
    }
    schedule(arrivals > MESSAGES_PER_STEP ? PAUSE_IN_A_RUSH : SHORT_PAUSE);
    arrivals = 0;
  }

  return {
    expect(company: CompanyFacts, conversationId: string) {
      arrivals += 1;
      enlist(company, conversationId);
    },

    async resumeIndexing({ db, company, now }: Scope) {
      if (now < (lookedAt.get(company.id) ?? -Infinity) + LOOK_EVERY) return;
      lookedAt.set(company.id, now);
      for (const { id } of await selectBehind(db).execute()) enlist(company, id);
    },

    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
