import type { z } from 'zod';
import type { clientEvents, routes, serverEvents } from './tables';

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** The `:names` in a route's path. */
export type ParamsOf<Name extends RouteName> = Record<ParamNames<Name>, string>;

type Part = 'query' | 'body';

/** A request's query or body as a client writes it. */
export type Sent<Name extends RouteName, P extends Part> =
  Routes[Name] extends Record<P, infer Schema> ? z.input<Schema> : undefined;

/** A request's query or body after validation, as its handler gets it. */
export type Parsed<Name extends RouteName, P extends Part> =
  Routes[Name] extends Record<P, infer Schema> ? z.output<Schema> : undefined;

/** `File` stands for the body of a download, which has another form on each side. */
export type ReplyOf<Name extends RouteName, File = never> = Routes[Name] extends {
  reply: infer Reply;
}
  ? Reply extends z.ZodType
    ? z.output<Reply>
    : File
  : void;

export type ClientEventName = keyof typeof clientEvents;
type ClientEventSchema<Name extends ClientEventName> = (typeof clientEvents)[Name]['payload'];
export type SentEvent<Name extends ClientEventName> = z.input<ClientEventSchema<Name>>;
export type ParsedEvent<Name extends ClientEventName> = z.output<ClientEventSchema<Name>>;

export type ServerEventName = keyof typeof serverEvents;
export type ServerEvent<Name extends ServerEventName> = z.output<
  (typeof serverEvents)[Name]['payload']
>;
