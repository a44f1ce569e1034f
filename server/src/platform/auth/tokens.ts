import { MINUTE, SECOND } from '@allone/domain/calendar';
import { attempt } from 'es-toolkit';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

/** A token only points at a session. What it may do is looked up at every use. */
export interface SessionKey {
  companyId: string;
  userId: string;
  sessionId: string;
}

interface Claims extends SessionKey {
  use: 'access' | 'refresh';
  exp?: number;
  generation?: number;
}

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(key: string, clock: Clock) {
  const sign = createSigner({ key, noTimestamp: true });
  // Expiry is checked below, against the injected clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache<string, Claims>({ max: 20_000 });

  function claimsOf(token: string | undefined, use: Claims['use']) {
    if (!token) return null;
    const claims = verified.get(token) ?? attempt(() => verify(token) as Claims)[1];
    if (claims?.use !== use) return null;
    verified.set(token, claims);
    return claims;
  }

  return {
    /** The refresh token of one generation is always the same, so a lost reply can be repeated. */
    issue({ companyId, userId, sessionId }: SessionKey, generation: number) {
      const session = { companyId, userId, sessionId };
      const exp = Math.floor((clock.now() + ACCESS_TOKEN_LIFE) / SECOND);
      return {
        accessToken: sign({ ...session, use: 'access', exp }),
        refreshToken: sign({ ...session, use: 'refresh', generation }),
      };
    },

    readAccess(token: string | undefined): SessionKey | null {
      const claims = claimsOf(token, 'access');
      return claims?.exp && clock.now() < claims.exp * SECOND ? claims : null;
    },

    readRefresh(token: string | undefined): (SessionKey & { generation: number }) | null {
      const claims = claimsOf(token, 'refresh');
      return claims && { ...claims, generation: claims.generation ?? 0 };
    },
  };
}
