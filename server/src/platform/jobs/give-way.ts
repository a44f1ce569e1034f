import { setImmediate as nextTurn } from 'node:timers/promises';

/** A turn of the event loop that takes longer than this has served somebody. */
const QUIET_TURN_MS = 0.3;
/** Long work must move on even in a rush. */
const LONGEST_WAIT_MS = 8;
/** While nobody else is being served, steps are this many times as long. */
const STRIDE = 4;

/**
 * A pause in long work. A request needs several turns of the event loop and gets them all here, so
 * it waits for one step at most. An idle server loses no time. Returns whether it was busy.
 */
export async function giveWay() {
  const until = performance.now() + LONGEST_WAIT_MS;
  for (let wasBusy = false; ; wasBusy = true) {
    const before = performance.now();
    await nextTurn();
    const after = performance.now();
    if (after - before < QUIET_TURN_MS) return wasBusy;
    if (after > until) return true;
  }
}

/** Gives way, and says how much to do next. Choose a size that takes a few milliseconds. */
export async function nextStep(size: number) {
  return (await giveWay()) ? size : size * STRIDE;
}

/** The items, a step at a time. */
export async function* inSteps<Item>(items: Item[], size: number) {
  for (let start = 0; start < items.length;) {
    const end = start + (await nextStep(size));
    yield items.slice(start, end);
    start = end;
  }
}
