import type {
  ClientEventName,
  ParamsOf,
  Parsed,
  ParsedEvent,
  ReplyOf,
  RouteName,
  Routes,
  ServerEvent,
  ServerEventName,
} from '@allone/domain/contract';
import type { Refusal } from '../errors';
import type { MediaStream } from '../media';
import type { Services } from '../services';
import type { Staging, Unattended, Writing } from './context';
import type { Provision } from './extension-points';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface Download {
  name: string;
  contentType: string;
  bytes: Uint8Array | MediaStream;
  /** Any origin may read it, because its address is the only credential. */
  crossOrigin?: true;
}

/** A route's validated input. */
export interface Input<Name extends RouteName> {
  params: ParamsOf<Name>;
  query: Parsed<Name, 'query'>;
  body: Parsed<Name, 'body'>;
  file: Routes[Name] extends { upload: object } ? UploadedFile : undefined;
  /** The caller's IP address. */
  address: string;
}

export type Reply<Name extends RouteName> = ReplyOf<Name, Download>;

/** What a public route gets in place of a caller. */
export interface Visit {
  services: Services;
  bearerToken: string | undefined;
  /** A browser names the page's origin, which its scripts cannot hide. */
  fromBrowser: boolean;
  refreshCookie: string | undefined;
  setRefreshCookie(token: string | null): void;
}

export type Handler<Name extends RouteName> = (
  context: Routes[Name] extends { access: 'public' } ? Visit : Staging,
  input: Input<Name>,
) => Promise<Reply<Name>>;

/** The usual write: all of the handler runs in one transaction, once for each idempotency key. */
export function write<In, Out>(handler: (change: Writing, input: In) => Promise<Out>) {
  return (context: Staging, input: In) => context.writeOnce((change) => handler(change, input));
}

/** The socket that an event came from. */
export interface Sender {
  emit<Name extends ServerEventName>(name: Name, payload: ServerEvent<Name>): void;
  join(channel: string): void;
  leave(channel: string): void;
}

export interface EventHandler<Name extends ClientEventName> {
  handle(context: Staging, payload: ParsedEvent<Name>, sender: Sender): Promise<void> | void;
  /** Answers a refused event in place of the general `refused`. The payload is unvalidated. */
  refuse?(refusal: Refusal, payload: unknown, sender: Sender): void;
}

/** Timed work for one company. It must be safe to run late, twice or in two processes at once. */
export type Sweep = (context: Unattended) => Promise<void>;

export interface Feature {
  routes?: { [Name in RouteName]?: Handler<Name> };
  events?: { [Name in ClientEventName]?: EventHandler<Name> };
  sweeps?: Sweep[];
  provides?: Provision[];
  /** Ends what the feature started. */
  stop?(): Promise<void> | void;
}
