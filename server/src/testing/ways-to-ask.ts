import { routes, type RouteName } from '@allone/domain/contract';
import type { RouteDefinition } from '@allone/domain/wire';
import { pickBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

type Query = Record<string, unknown>;

export interface Way {
  /** The filters that it adds to what the route requires, such as `status=open`. */
  label: string;
  query: Query;
}

/** The values of a field that is a choice or a flag, other than its default. */
function choicesOf(field: z.ZodType): unknown[] {
  const schema = z.toJSONSchema(field, { io: 'input' });
  const isFlag = schema.anyOf?.some(({ type }) => type === 'boolean');
  return (schema.enum ?? (isFlag ? [true] : [])).filter((value) => value !== schema.default);
}

/**
 * A probe fills every filter, and so finds little. This asks the same route with no filter, with
 * each of the probe's alone, and with each choice that the contract offers.
 */
export function waysToAsk(name: RouteName, probed: Query = {}): Way[] {
  const { query: schema, reply }: RouteDefinition = routes[name];
  const fields: Record<string, z.ZodType> = schema?.shape ?? {};
  const required = pickBy(probed, (_, key) => !fields[key]?.safeParse(undefined).success);
  const bare = { label: '', query: required };
  // A file takes seconds to make, and its formats have scenarios of their own.
  if (reply === 'file') return [bare];

  const filtered = Object.entries(probed).map(([key, value]) => ({
    label: key,
    query: { ...required, [key]: value },
  }));
  // Beside a record's id, a required choice says what kind of record it is.
  const free = Object.entries(fields).filter(([key]) => !(name.includes(':') && key in required));
  const chosen = free.flatMap(([key, field]) =>
    choicesOf(field).map((value) => ({
      label: `${key}=${String(value)}`,
      query: { ...required, [key]: value },
    })),
  );
  const all = [bare, ...chosen, ...filtered, { label: 'all filters', query: probed }];
  return uniqBy(all, ({ query }) => JSON.stringify(Object.entries(query).sort()));
}
