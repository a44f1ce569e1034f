import { limitAsync } from 'es-toolkit';

export type InTurn = (work: () => Promise<void>) => Promise<void>;

/**
 * Runs one piece of work at a time, in order. An event that arrives during a fetch is then applied
 * to the fetch's result, and its number says whether that result holds it already.
 */
export const takingTurns = (): InTurn => limitAsync((work: () => Promise<void>) => work(), 1);
