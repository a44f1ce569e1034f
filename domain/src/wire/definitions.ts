import type { z } from 'zod';
import type { Ability } from '../permissions';

/** Who may call. Left out, it means anyone who is signed in and has set their own password. */
export type Access = 'public' | 'beforePasswordChange' | Ability;

export interface RouteDefinition {
  summary: string;
  access?: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with one part named `file`. */
  upload?: { maxBytes: number };
  /** Left out, the reply is an empty 204. */
  reply?: z.ZodType | 'file';
  /** Calls a minute for one person, where the general limit is too generous. */
  perMinute?: number;
}

export interface ClientEventDefinition {
  summary: string;
  access?: Ability;
  payload: z.ZodType;
  perMinute?: number;
}

export interface ServerEventDefinition {
  summary: string;
  payload: z.ZodType;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Routes are keyed by their method and their path below `/api`, such as `GET /sites/:id`. */
export type RouteTable = Record<`${Method} /${string}`, RouteDefinition>;
export type ClientEventTable = Record<string, ClientEventDefinition>;
export type ServerEventTable = Record<string, ServerEventDefinition>;
