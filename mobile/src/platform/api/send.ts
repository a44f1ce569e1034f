import { SECOND, MINUTE } from '@allone/domain/calendar';
import type { RouteName } from '@allone/domain/contract';
import { APP_VERSION_HEADER } from '@allone/domain/operations';
import type { ErrorReply } from '@allone/domain/wire';
import { AxiosError, create, isAxiosError, isCancel, type AxiosResponse } from 'axios';

import { t } from '@/text';

import { appVersion, noteIfTooOld } from '../app-version';
import { reportReachable } from '../connectivity';
import { serverAddress } from '../device/server-address';
import { ApiError } from './api-error';
import { resolveRoute, type AnyInput, type Reply } from './route';

const TIMEOUT = 15 * SECOND;
// A timeout spans the whole call, and 50 MB take this long on a slow link.
const TRANSFER_TIMEOUT = 10 * MINUTE;

const GATEWAY_DOWN = [502, 503, 504];

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** How much of an upload has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface SendOptions extends CallOptions {
  accessToken?: string;
  download?: boolean;
}

// The server sets no XSRF cookie, and a browser stops the page while axios looks for one.
const http = create({ validateStatus: null, withXSRFToken: false });

/** One HTTP exchange, which knows nothing of the session. Features call `api` instead. */
export async function send<Name extends RouteName>(
  route: Name,
  input: AnyInput,
  { accessToken, idempotencyKey, signal, onProgress, download }: SendOptions = {},
): Promise<Reply<Name>> {
  const { method, path } = resolveRoute(route, input);
  const response = await http
    .request<Reply<Name>>({
      method,
      url: `${serverAddress()}/api${path}`,
      params: input.query,
      // A repeated key, which is how the server reads a list.
      paramsSerializer: { indexes: null },
      data: input.file
        ? multipart(input.file)
        : (input.body ?? (method === 'GET' ? undefined : {})),
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Idempotency-Key': idempotencyKey,
        [APP_VERSION_HEADER]: appVersion,
      },
      responseType: download ? 'arraybuffer' : 'json',
      timeout: input.file || download ? TRANSFER_TIMEOUT : TIMEOUT,
      signal,
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    })
    .catch(failWithoutReply);

  reportReachable(!GATEWAY_DOWN.includes(response.status));
  if (response.status < 300) return response.data;
  const refusal = refusalOf(response);
  noteIfTooOld(refusal);
  throw refusal;
}

function multipart(file: unknown) {
  const form = new FormData();
  // React Native's FormData takes `{uri, name, type}` where the browser's takes a Blob.
  form.append('file', file as Blob);
  return form;
}

function failWithoutReply(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) {
    throw new ApiError('timeout', { message: t('connection.timeout') });
  }
  reportReachable(false);
  throw new ApiError('offline', { message: t('connection.unreachable') });
}

function refusalOf({ status, data, headers }: AxiosResponse<unknown>) {
  // A proxy in front of the server answers with a page of its own.
  const isJson = String(headers['content-type']).includes('json');
  const body: unknown =
    isJson && data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
  const reply = isJson ? (body as Partial<ErrorReply> | null) : null;
  return new ApiError('refused', {
    status,
    code: reply?.code,
    message: reply?.message ?? t('connection.serverFault'),
    fields: reply?.fields,
  });
}
