import { Refusal } from '#platform/errors';

/** A visitor may have booked or decided the same thing since, and the sample then gives way. */
export function unlessRefused(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
}
