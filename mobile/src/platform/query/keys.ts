import type { RouteName } from '@allone/domain/contract';

import type { JsonRoute } from '../api/call';
import { resolveRoute, type AnyInput, type Reply } from '../api/route';

export type ReadRoute = Extract<JsonRoute, `GET ${string}`>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type ListRoute = {
  [Name in ReadRoute]: Reply<Name> extends Page<unknown> ? Name : never;
}[ReadRoute];

export type ItemOf<Name extends ListRoute> = Reply<Name> extends Page<infer Item> ? Item : never;

/** The path comes first, because that is what the server names when something is stale. */
export function keyOf(shape: 'one' | 'pages', route: RouteName, input: AnyInput = {}) {
  return [resolveRoute(route, input).path, shape, input.query ?? {}] as const;
}
