import fc, { type Arbitrary } from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const AWKWARD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e\u200b', '𝕏👨‍👩‍👧', 'İßǅ', 'Đặng', '中文', '\r\nx: y'],
  ...["'; drop table users; --", '%', '_', '\\', '"', '=1+1', '<script>', '{{x}}', '../..', '@'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', '-1', '1e999', '0x10', 'true'],
];
const AWKWARD_NUMBERS = [0, -0, 1, -1, 0.5, 1e-320, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308];
const DATES = ['1900-01-01', '2199-12-31', '2027-01-11', '2027-01-12', '2027-01-13', '2028-02-29'];
const TIMES = ['00:00', '08:00', '12:00', '23:59'];
const INSTANTS = [
  ...DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.999999-23:59`]),
  ...['2027-01-12T00:59:00Z', '2027-01-11T01:00:00Z', '2027-01-11T10:00:00Z'],
];
const MONTHS = ['1900-01', '2199-12', '2026-12', '2027-01', '2027-02'];

const oneOf = <Value>(values: readonly Value[]) => fc.constantFrom(...values);

/** Values of any type that parsers and databases tend to trip over. */
const junk: Arbitrary<unknown> = fc.oneof(
  oneOf([...AWKWARD_TEXTS, 'x'.repeat(5000), '2027-02-30', '0000-01-01', '9999-12-31', '24:00']),
  oneOf([...AWKWARD_NUMBERS, null, true, [], {}, [null], [[]], { length: 1e9 }]),
  fc.jsonValue({ maxDepth: 2 }),
);

const cursors = fc
  .array(oneOf([...AWKWARD_NUMBERS, '', 'a', '\ud800']), { minLength: 1, maxLength: 4 })
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

function textFor({ format, pattern, minLength = 0, maxLength = 100 }: Schema, ids: string[]) {
  if (format === 'uuid') return fc.oneof({ weight: 5, arbitrary: oneOf(ids) }, fc.uuid());
  if (format === 'email') return fc.emailAddress();
  if (pattern) {
    const shaped = [...DATES, ...TIMES, ...INSTANTS, ...MONTHS, ...ids, ...AWKWARD_TEXTS, 'a'];
    const fitting = shaped.filter((text) => new RegExp(pattern).test(text));
    if (fitting.length > 0) return oneOf(fitting);
  }
  // Unrepeated characters, which an index cannot compress, and one that grows when it is folded.
  const longest = Array.from({ length: Math.min(maxLength, 20_000) }, (_, index) =>
    String.fromCodePoint(0x4e00 + ((index * 7919) % 20_000)),
  ).join('');
  return fc.oneof(
    oneOf([...AWKWARD_TEXTS, longest, 'ﷺ'.repeat(longest.length)]),
    fc.string({ unit: 'grapheme', minLength: Math.min(minLength, 20), maxLength: 20 }),
  );
}

function numberFor({ type, minimum = -1e9, maximum = 1e9 }: Schema) {
  const within = fc.double({ min: minimum, max: maximum, noNaN: true });
  const edges = [minimum, maximum, ...AWKWARD_NUMBERS].filter((n) => n >= minimum && n <= maximum);
  return fc.oneof(oneOf(edges), within).map((n) => (type === 'integer' ? Math.trunc(n) : n));
}

/** Values that mostly fit the schema, so that they get past validation and reach the handler. */
function valueFor(schema: Schema, ids: string[]): Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => valueFor(choice, ids)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return oneOf(schema.enum);

  switch (schema.type) {
    case 'string':
      return textFor(schema, ids);
    case 'integer':
    case 'number':
      return numberFor(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array': {
      const items = fc.array(valueFor((schema.items ?? {}) as Schema, ids), { maxLength: 3 });
      return fc.oneof(
        items,
        items.map((some) => [...some, ...some]),
      );
    }
    case 'object':
      return fc.record(fieldsOf(schema, ids), { requiredKeys: schema.required ?? [] });
    default:
      return junk;
  }
}

function fieldsOf({ properties = {} }: Schema, ids: string[]) {
  const fields: Record<string, Arbitrary<unknown>> = {};
  for (const [name, field] of Object.entries(properties)) {
    const values = valueFor(field as Schema, ids);
    fields[name] = name === 'cursor' ? fc.oneof(cursors, values) : values;
  }
  return fields;
}

/** The working input with a few fields changed, or one made up whole. `ids` are real records'. */
export function inputsLike(working: unknown, definition: z.ZodType | undefined, ids: string[]) {
  if (!definition) return fc.constant(working);
  const schema = z.toJSONSchema(definition, { io: 'input', unrepresentable: 'any' });
  const changes = Object.entries(fieldsOf(schema, ids)).map(([name, values]) =>
    fc.tuple(fc.constant(name), fc.oneof({ weight: 5, arbitrary: values }, junk)),
  );
  if (changes.length === 0) return fc.oneof(valueFor(schema, ids), junk);

  const changed = fc
    .array(fc.oneof(...changes), { maxLength: 3 })
    .map((fields) => ({ ...(working as object), ...Object.fromEntries(fields) }));
  return fc.oneof(
    { weight: 7, arbitrary: changed },
    { weight: 2, arbitrary: valueFor(schema, ids) },
    junk,
  );
}

export function paramsLike(working: Record<string, string>, ids: string[]) {
  const others = oneOf([
    ...ids,
    ...DATES,
    ...MONTHS,
    '0',
    'a'.repeat(100),
    '%00',
    '%zz',
    '__proto__',
  ]);
  const params = Object.entries(working).map(
    ([name, value]) =>
      [name, fc.oneof({ weight: 4, arbitrary: fc.constant(value) }, others)] as const,
  );
  return fc.record(Object.fromEntries(params));
}

/** The working file cut short or with bytes changed, or noise under its name. */
export function filesLike(working: { name: string; bytes: Uint8Array | string }) {
  const bytes = Buffer.from(working.bytes);
  const position = fc.nat(bytes.length - 1);
  const spoilt = fc.array(fc.tuple(position, fc.nat(255)), { maxLength: 8 }).map((changes) => {
    const copy = Buffer.from(bytes);
    for (const [at, value] of changes) copy[at] = value;
    return copy;
  });
  return fc.record({
    name: fc.oneof(fc.constant(working.name), oneOf(AWKWARD_TEXTS)),
    bytes: fc.oneof(
      spoilt,
      position.map((end) => bytes.subarray(0, end)),
      fc.uint8Array(),
    ),
  });
}
