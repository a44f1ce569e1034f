import { tooManyRequests } from './errors';

const MAX_WAITING = 5000;

interface Lane {
  used: number;
  waiting: { cost: number; begin(): void }[];
}

/**
 * Bounds how much of one company's work is under way at once. The rest waits in that company's own
 * line, so a flood from one never stands in front of another at a shared pool.
 */
export function createTurns(capacity: number) {
  const lanes = new Map<string, Lane>();
  const fits = (lane: Lane, cost: number) => lane.used === 0 || lane.used + cost <= capacity;

  function release(companyId: string, lane: Lane, cost: number) {
    lane.used -= cost;
    for (let next = lane.waiting[0]; next && fits(lane, next.cost); next = lane.waiting[0]) {
      lane.waiting.shift();
      lane.used += next.cost;
      next.begin();
    }
    if (lane.used === 0) lanes.delete(companyId);
  }

  return async <Result>(companyId: string, work: () => Promise<Result>, cost = 1) => {
    const lane = lanes.get(companyId) ?? { used: 0, waiting: [] };
    lanes.set(companyId, lane);
    if (lane.waiting.length >= MAX_WAITING) throw tooManyRequests();
    if (lane.waiting.length === 0 && fits(lane, cost)) lane.used += cost;
    else await new Promise<void>((begin) => lane.waiting.push({ cost, begin }));

    try {
      return await work();
    } finally {
      release(companyId, lane, cost);
    }
  };
}

export function createCompanyTurns() {
  return {
    calls: createTurns(128),
    /** Checking a password keeps one of Node's four pool threads busy. */
    signIns: createTurns(4),
    /** JSON bodies that are arriving or being answered, which take several times their size. */
    bodyBytes: createTurns(16 * 1024 * 1024),
    /** Counted in bytes, since an upload is held in memory. */
    uploadBytes: createTurns(256 * 1024 * 1024),
    /** Uploads that have arrived, which share a few threads to be decoded in. */
    decoding: createTurns(4),
  };
}
