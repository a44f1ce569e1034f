import type { CalendarDate } from '@allone/domain/calendar';
import { Mutex } from 'es-toolkit';
import type { Scope } from '#platform/features/index';
import { nextStep } from '#platform/jobs/give-way';
import type { DayNews } from './day-news';
import { countsAlike, readMembers, type Member } from './members';
import { readEntries } from './read-entries';
import { createRoll, type Roll } from './roll';

/** A month of trends, and some other dates that are being looked at. */
const MOST_ROLLS = 45;
/** What one step computes, which bounds how long a check-in waits for the processor. */
const DAYS_PER_STEP = 500;
const ALL_DATES = { from: '0000-01-01', to: '9999-12-31' };

/** A company's attendance on the dates that were asked for. Only what changed is read again. */
export function createRegister() {
  /** The least recently used comes first. */
  const rolls = new Map<CalendarDate, Roll>();
  /** The dates of the reads under way, whose rolls must not be dropped half done. */
  const beingRead = new Set<{ dates: CalendarDate[] }>();
  const oneStepAtATime = new Mutex();
  /** News is applied between steps, so that a read which it overtook cannot hide it. */
  const unheeded: DayNews[] = [];
  let members = new Map<string, Member>();
  let membersByName: Member[] = [];
  let staffChangesHeard = 1;
  let staffChangesRead = 0;
  let computedInThisTurn = false;
  let stepsBegun = 0;

  async function heedNews({ db }: Scope) {
    if (staffChangesRead < staffChangesHeard) {
      const heard = staffChangesHeard;
      const latest = await readMembers(db);
      const people = [...latest.values()].filter((one) => !countsAlike(one, members.get(one.id)));
      unheeded.push({ people: people.map(({ id }) => id), ...ALL_DATES });
      [members, membersByName, staffChangesRead] = [latest, [...latest.values()], heard];
    }
    for (const { people, from, to } of unheeded.splice(0)) {
      for (const roll of rolls.values()) {
        if (roll.reach.to < from || roll.reach.from > to) continue;
        for (const id of people === 'everyone' ? members.keys() : people) roll.outdated.add(id);
      }
    }
  }

  function rollOn(date: CalendarDate) {
    const roll = rolls.get(date) ?? createRoll(date, [...members.keys()]);
    rolls.delete(date);
    rolls.set(date, roll);
    return roll;
  }

  function dropOldestRolls() {
    const needed = new Set([...beingRead].flatMap(({ dates }) => dates));
    for (const date of [...rolls.keys()].slice(0, -MOST_ROLLS)) {
      if (!needed.has(date)) rolls.delete(date);
    }
  }

  /** Recomputes some of what is outdated. Returns the rolls once none of it is left. */
  async function step(scope: Scope, dates: CalendarDate[], askedAfterStep: number) {
    // In a rush there is always news, so one step serves all who were waiting when it began.
    const wanted = dates.map(rollOn);
    if (wanted.every(({ wholeAtStep }) => wholeAtStep > askedAfterStep)) return wanted;

    // Readers queue for their steps, and would otherwise run them back to back.
    const days = computedInThisTurn ? await nextStep(DAYS_PER_STEP) : DAYS_PER_STEP;
    const thisStep = ++stepsBegun;
    await heedNews(scope);
    const now = scope.services.clock.now();
    for (const roll of wanted) roll.advanceTo(now);

    if (wanted.some(isBehind)) await recompute({ ...scope, now }, wanted, days);
    for (const roll of wanted) if (!isBehind(roll)) roll.wholeAtStep = thisStep;
    return wanted.some(isBehind) ? null : wanted;
  }

  /** About that many of the outdated days of these consecutive rolls. */
  async function recompute(scope: Scope, wanted: Roll[], days: number) {
    const span = wanted.slice(wanted.findIndex(isBehind), wanted.findLastIndex(isBehind) + 1);
    const userIds = someOutdated(span, Math.ceil(days / span.length));
    const range = { from: span[0]!.date, to: span.at(-1)!.date };
    const entryOf = await readEntries(scope, userIds, range, members);
    for (const roll of span) for (const id of userIds) roll.put(id, entryOf(id, roll.date));
    computedInThisTurn = true;
    setImmediate(() => (computedInThisTurn = false));
  }

  return {
    hear(news: DayNews) {
      unheeded.push(news);
    },

    hearOfStaff() {
      staffChangesHeard += 1;
    },

    /** How much news waits. A register that nobody reads is dropped before this grows large. */
    backlog: () => unheeded.length,

    /** The rolls of these consecutive dates, holding every change that was made before the call. */
    async read(scope: Scope, dates: CalendarDate[]) {
      const reading = { dates };
      const askedAfterStep = stepsBegun;
      beingRead.add(reading);
      try {
        for (;;) {
          await oneStepAtATime.acquire();
          const current = await step(scope, dates, askedAfterStep).finally(() =>
            oneStepAtATime.release(),
          );
          if (current) return { rolls: current, members: membersByName };
        }
      } finally {
        beingRead.delete(reading);
        dropOldestRolls();
      }
    },
  };
}

const isBehind = ({ outdated }: Roll) => outdated.size > 0;

function someOutdated(rolls: Roll[], limit: number) {
  const userIds = new Set<string>();
  for (const { outdated } of rolls) {
    for (const id of outdated) {
      if (userIds.size === limit) return [...userIds];
      userIds.add(id);
    }
  }
  return [...userIds];
}
