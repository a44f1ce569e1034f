import { z } from 'zod';

// The web app's content security policy forbids the code that zod would otherwise generate.
if ('document' in globalThis) z.config({ jitless: true });

export const id = z.uuid();

// PostgreSQL cannot store U+0000, and half a surrogate pair has no UTF-8 form.
const storable = /^[^\0\p{Surrogate}]*$/u;

/** Text that may be empty. Outer spaces are dropped. */
export function text(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => `Use at most ${maxLength.toLocaleString('en')} characters` })
    .refine((value) => storable.test(value), 'Remove the characters that are not text');
}

export function requiredText(maxLength: number) {
  return text(maxLength).min(1, 'Required');
}

/** A field that a form may leave empty: `''` and `null` both clear it. */
export function clearable<Schema extends z.ZodType>(schema: Schema) {
  const nothing = z.literal('').transform(() => null);
  return z.union([nothing, schema], { error: (issue) => innerMessage(issue) }).nullish();
}

function innerMessage(issue: { errors: { message: string }[][] }) {
  return issue.errors[1]?.[0]?.message;
}

const inSupportedYears = (value: string) => value >= '1900' && value < '2200';
const yearMessage = 'Use a year from 1900 to 2199';

/** An instant in a reply. */
export const instant = z.iso.datetime();

/** An instant in a request. Handlers get it as epoch milliseconds. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .refine(inSupportedYears, yearMessage)
  .transform(Date.parse);

export const date = z.iso
  .date('Use a date such as 2027-01-31')
  .refine(inSupportedYears, yearMessage);

export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-01')
  .refine(inSupportedYears, yearMessage);

export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 08:30');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** `true` or `false` in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** For invalid input, a message for each field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
