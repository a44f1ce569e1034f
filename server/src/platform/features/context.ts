import type { Instant } from '@allone/domain/calendar';
import type { ServerEvent, ServerEventName } from '@allone/domain/contract';
import type { Actor } from '../auth';
import type { CompanyFacts } from '../companies';
import type { Db } from '../database';
import type { Audience } from '../realtime/rooms';
import type { Services } from '../services';

/** One company at one moment. */
export interface Scope {
  db: Db;
  company: CompanyFacts;
  now: Instant;
  services: Services;
}

/** A scope inside a transaction. What it announces goes out only after the commit. */
export interface Change extends Scope {
  /** Null for the operator and for timed work. */
  actorId: string | null;
  publish<Name extends ServerEventName>(to: Audience, name: Name, payload: ServerEvent<Name>): void;
  /** Makes these people's apps fetch again whatever they hold from below these API paths. */
  markStale(to: Audience, ...paths: `/${string}`[]): void;
  afterCommit(action: () => void | Promise<void>): void;
}

export interface Reading extends Scope {
  actor: Actor;
}

export interface Writing extends Change {
  actor: Actor;
}

/** For slow work, such as hashing or decoding, which must come before the transaction. */
export interface Staging extends Reading {
  write<Result>(work: (change: Writing) => Promise<Result>): Promise<Result>;
  /**
   * Like `write`, but a repeat of the request with the same `Idempotency-Key` gets the first
   * result. That result is stored, so it must be plain JSON and hold no secret.
   */
  writeOnce<Result>(work: (change: Writing) => Promise<Result>): Promise<Result>;
}

/** For timed work and commands, where nobody is signed in. */
export interface Unattended extends Scope {
  write<Result>(work: (change: Change) => Promise<Result>): Promise<Result>;
}
