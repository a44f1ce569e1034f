import { deepStrictEqual } from 'node:assert';
import { routes, type ReplyOf, type RouteName } from '@allone/domain/contract';
import { errorReply, type ErrorReply, type RouteDefinition } from '@allone/domain/wire';

/** Untyped on purpose: tests also send what the contract forbids. */
export interface TestRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: { name: string; bytes: Uint8Array | string };
  headers?: Record<string, string>;
}

export type TestRefusal = ErrorReply & { status: number };

export function createApiClient(serverUrl: () => string, token: () => string | undefined) {
  function send(
    name: RouteName,
    { params = {}, query = {}, body, file, headers }: TestRequest = {},
  ) {
    const [method, path = ''] = name.split(' ');
    const url = new URL(
      `/api${path.replace(/:(\w+)/g, (_, key: string) => params[key] ?? '')}`,
      serverUrl(),
    );
    for (const [key, value] of Object.entries(query)) {
      for (const item of [value ?? []].flat()) url.searchParams.append(key, String(item as string));
    }
    const bearer = token();
    return fetch(url, {
      method,
      body: file ? asForm(file) : JSON.stringify(body),
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  return {
    /** The raw response. */
    send,

    /** The reply of a call that must succeed. It must hold all that the contract says, and no more. */
    async call<Name extends RouteName>(name: Name, request?: TestRequest) {
      const response = await send(name, request);
      if (!response.ok) throw new Error(`${name}: ${response.status} ${await response.text()}`);
      return (await readReply(name, response)) as ReplyOf<Name, Buffer>;
    },

    /** The refusal of a call that must fail. */
    async refusal(name: RouteName, request?: TestRequest): Promise<TestRefusal> {
      const response = await send(name, request);
      if (response.ok) throw new Error(`${name} was not refused: ${await response.text()}`);
      return { status: response.status, ...errorReply.parse(await response.json()) };
    },
  };
}

async function readReply(name: RouteName, response: Response): Promise<unknown> {
  const { reply }: RouteDefinition = routes[name];
  if (!reply) return undefined;
  if (reply === 'file') return Buffer.from(await response.arrayBuffer());
  const json: unknown = await response.json();
  deepStrictEqual(json, reply.parse(json), `${name} replied with fields that its contract lacks`);
  return json;
}

function asForm({ name, bytes }: NonNullable<TestRequest['file']>) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(bytes)]), name);
  return form;
}
