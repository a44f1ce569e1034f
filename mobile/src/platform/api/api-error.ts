import { t } from '@/text';

/** After `offline` and `timeout` nobody knows whether the server acted. `refused` is its answer. */
export type ApiErrorKind = 'offline' | 'timeout' | 'refused';

interface Details {
  message: string;
  status?: number;
  code?: string;
  fields?: Record<string, string>;
}

/** Every failed call. Its message is fit to show. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string;
  /** A message for each invalid field, keyed by its dotted path. */
  readonly fields: Record<string, string>;

  constructor(kind: ApiErrorKind, { message, status, code, fields }: Details) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status ?? null;
    this.code = code ?? kind;
    this.fields = fields ?? {};
  }
}

export function hasCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request may succeed later. A retry must then reuse its idempotency key. */
export function isTemporary(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || [426, 429].includes(error.status) || error.status >= 500;
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : t('connection.unexpected');
}
