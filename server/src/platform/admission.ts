import { isOlder, VERSION_PATTERN } from '@allone/domain/operations';
import type { Access } from '@allone/domain/wire';
import type { z } from 'zod';
import { authorise, identify, type Caller } from './auth/caller';
import type { SessionKey } from './auth/tokens';
import { accessRefused, invalidInput, Refusal, tooLarge } from './errors';
import { CALLS_PER_MINUTE } from './rate-limiter';
import type { Services } from './services';

const MAX_VALUES = 25_000;

/** The checks that every request and socket event passes before its handler runs. */
export async function admit(
  services: Services,
  key: SessionKey | null,
  name: string,
  { access, perMinute }: { access?: Access; perMinute?: number },
): Promise<Caller> {
  if (!key) throw accessRefused('unauthenticated');
  services.rateLimiter.count(key.userId, CALLS_PER_MINUTE);
  if (perMinute) services.rateLimiter.count(`${key.userId} ${name}`, perMinute);

  const caller = await identify(services.readerOf(key.companyId), key);
  authorise(caller.actor, access);
  return caller;
}

/** Only the app names its version. Other clients of the API follow it by themselves. */
export function requireCurrentApp({ limits }: Services, version: unknown) {
  const isVersion = typeof version === 'string' && VERSION_PATTERN.test(version);
  if (isVersion && isOlder(version, limits.oldestAppVersion)) {
    throw new Refusal(426, 'app_too_old', 'This version of AllOne is too old. Update the app');
  }
}

export function validate(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  refuseCountlessValues(input);
  const parsed = schema.safeParse(input ?? {});
  if (!parsed.success) throw invalidInput(parsed.error);
  return parsed.data;
}

/** zod describes every wrong item of a list before it looks at the length, at great cost. */
function refuseCountlessValues(input: unknown) {
  const values = [input];
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    const inner: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (values.length + inner.length > MAX_VALUES) {
      throw tooLarge(`The request holds more than ${MAX_VALUES.toLocaleString('en')} values`);
    }
    values.push(...inner);
  }
}
