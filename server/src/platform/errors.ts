import { accessRefusals, type AccessRefusal } from '@allone/domain/accounts';
import type { ErrorReply } from '@allone/domain/wire';
import type { ZodError } from 'zod';

/** A request that is turned down. Its message is shown to the user, so it says what to do. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Stops a command with one line for the operator, and no stack trace. */
export class OperatorError extends Error {}

export function invalid(field: string, message: string) {
  return new Refusal(400, 'invalid', `${field}: ${message}`, { [field]: message });
}

export function invalidInput({ issues }: ZodError) {
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, 20)) {
    const field = issue.path.join('.') || 'request';
    if (!fields.has(field)) fields.set(field, issue.message);
  }
  const message = [...fields].map(([field, problem]) => `${field}: ${problem}`).join('; ');
  return new Refusal(400, 'invalid', message, Object.fromEntries(fields));
}

export function forbidden(message = 'You are not allowed to do this') {
  return new Refusal(403, 'forbidden', message);
}

/** Also the answer for what belongs to another company, or is not the caller's to know of. */
export function notFound(what: string) {
  return new Refusal(404, 'not_found', `${what} not found`);
}

export function conflict(code: string, message: string, field?: string) {
  return new Refusal(409, code, message, field ? { [field]: message } : undefined);
}

export function tooLarge(message: string) {
  return new Refusal(413, 'too_large', message);
}

export function tooManyRequests(message = 'Too many requests. Wait a minute and try again') {
  return new Refusal(429, 'too_many_requests', message);
}

export function accessRefused(code: AccessRefusal) {
  const { status, message } = accessRefusals[code];
  return new Refusal(status, code, message);
}
