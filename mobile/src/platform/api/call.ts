import type { RouteName, Routes } from '@allone/domain/contract';

import { currentAccessToken, renewAccessToken } from '../session/access-token';
import { endSessionIfRefused } from '../session/lifecycle';
import { currentSessionNumber } from '../session/store';
import { hasCode } from './api-error';
import type { AnyInput, Arguments, Reply } from './route';
import { send, type CallOptions } from './send';

export type DownloadRoute = {
  [Name in RouteName]: Routes[Name] extends { reply: 'file' } ? Name : never;
}[RouteName];

export type JsonRoute = Exclude<RouteName, DownloadRoute>;

/** Calls the server as the signed-in person: `api('PATCH /sites/:id', { params, body })`. */
export function api<Name extends JsonRoute>(
  route: Name,
  ...[input, options]: Arguments<Name, CallOptions>
): Promise<Reply<Name>> {
  return call(route, input ?? {}, options);
}

/** `api` for the routes that reply with a file. */
export function download<Name extends DownloadRoute>(
  route: Name,
  ...[input, options]: Arguments<Name, CallOptions>
): Promise<Reply<Name>> {
  return call(route, input ?? {}, { ...options, download: true });
}

export async function call<Name extends RouteName>(
  route: Name,
  input: AnyInput,
  options?: CallOptions & { download?: boolean },
): Promise<Reply<Name>> {
  const session = currentSessionNumber();
  // A late reply must not be retried as, or sign out, whoever has signed in since.
  const isSameSession = () => session === currentSessionNumber();

  try {
    const accessToken = await currentAccessToken();
    return await send(route, input, { ...options, accessToken }).catch(async (error: unknown) => {
      if (!hasCode(error, 'unauthenticated') || !isSameSession()) throw error;
      return send(route, input, { ...options, accessToken: await renewAccessToken(accessToken) });
    });
  } catch (error) {
    if (isSameSession()) await endSessionIfRefused(error);
    throw error;
  }
}
