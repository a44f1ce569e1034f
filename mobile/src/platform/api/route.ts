import type { ParamsOf, ReplyOf, RouteName, Routes, Sent } from '@allone/domain/contract';

/** A browser's file, or where a phone keeps one. Android requires the `type`. */
export type Upload = File | { uri: string; name: string; type: string };

type Part<Key extends string, Value> = [Value] extends [undefined]
  ? Partial<Record<Key, never>>
  : Record<never, never> extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

/** What a call to the route must and may carry. */
export type Input<Name extends RouteName> = Part<'params', ParamsOf<Name>> &
  Part<'query', Sent<Name, 'query'>> &
  Part<'body', Sent<Name, 'body'>> &
  Part<'file', Routes[Name] extends { upload: object } ? Upload : undefined>;

export type Reply<Name extends RouteName> = ReplyOf<Name, ArrayBuffer>;

/** The arguments after a route's name. The input can be left out where nothing is required. */
export type Arguments<Name extends RouteName, Options> =
  Record<never, never> extends Input<Name>
    ? [input?: Input<Name>, options?: Options]
    : [input: Input<Name>, options?: Options];

/** Any route's input, for the code below the typed surface. */
export interface AnyInput {
  params?: object;
  query?: unknown;
  body?: unknown;
  file?: unknown;
}

export function resolveRoute(route: RouteName, { params }: AnyInput) {
  const [method, pattern = ''] = route.split(' ');
  const values = new Map<string, string>(Object.entries(params ?? {}));
  const path = pattern.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(values.get(name) ?? ''),
  );
  return { method, path };
}
