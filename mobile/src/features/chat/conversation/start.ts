import type { Entry } from './entries';
import type { Position } from './use-position';

/** The list's props that make it open at that position. */
export function startOf({ at }: Position, entries: Entry[]) {
  const index = entries.findIndex((entry) =>
    entry.kind === 'message' ? entry.message.seq === at : entry.kind === at,
  );
  if (index < 0) return { initialScrollAtEnd: true };
  return { initialScrollIndex: { index, viewPosition: at === 'unread' ? 0.1 : 0.4 } };
}
