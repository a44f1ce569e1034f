import { z } from 'zod';
import { daysBetween, type DateRange } from '../../calendar';
import { date, id, instant, requiredText } from '../../wire';

export const shiftView = z.object({
  date,
  name: z.string(),
  templateId: id,
  siteId: id,
  siteName: z.string(),
  startsAt: instant,
  endsAt: instant,
  breakStartsAt: instant.nullable(),
  breakEndsAt: instant.nullable(),
  source: z.enum(['slot', 'pattern']),
  slotId: id.nullable(),
});
export type ShiftView = z.infer<typeof shiftView>;

export const obstacle = z.object({ code: z.string(), message: z.string() });

export const REASON_LENGTH = 500;

export const removalFields = z.object({
  reason: requiredText(REASON_LENGTH),
  replacementId: id.nullish(),
});

const capacityMessage = 'Use a whole number from 1 to 10,000';
export const capacity = z.int(capacityMessage).min(1, capacityMessage).max(10_000, capacityMessage);

/** The outcome of an action on many rows: how many it did, and why it could not do the others. */
export const bulkOutcome = z.object({
  done: z.number(),
  failed: z.array(
    obstacle.extend({ userId: id, fullName: z.string(), date, shiftName: z.string() }),
  ),
});
export type BulkOutcome = z.infer<typeof bulkOutcome>;

/** A check that `from` and `to`, where both are given, are in order and not too far apart. */
export function spanOfAtMost(maxDays: number) {
  return ({ from, to }: Partial<DateRange>, context: z.RefinementCtx) => {
    if (!from || !to) return;
    const refuse = (message: string) => context.addIssue({ code: 'custom', path: ['to'], message });
    if (to < from) refuse('The last date cannot be before the first');
    else if (daysBetween(from, to) >= maxDays) refuse(`Choose at most ${maxDays} days`);
  };
}
