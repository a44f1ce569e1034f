import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { DAY, type Instant } from '@allone/domain/calendar';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

const TEMPORARY_PASSWORD_LIFE = 14 * DAY;

// Read off a printed slip, so without the characters that look alike.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyzABCDEFGHJKMNPQRSTUVWXYZ23456789';

export interface Credential {
  passwordHash: string;
  temporaryUntil: Instant | null;
}

export function randomPassword() {
  return Array.from({ length: 12 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

// Keyboards differ in how they spell an accented letter.
const canonical = (password: string) => password.normalize('NFKC');

export type Passwords = ReturnType<typeof createPasswords>;

const keyedHash = (key: string, password: string) =>
  createHmac('sha256', key).update(password).digest();

export function createPasswords() {
  const decoyHash = once(() => hash(randomPassword()));

  return {
    /** argon2id. It takes tens of milliseconds, so never await it inside a transaction. */
    async permanent(password: string): Promise<Credential> {
      return { passwordHash: await hash(canonical(password)), temporaryUntil: null };
    },

    /** Random enough that a quick hash is safe, which lets an import make thousands. */
    temporary(now: Instant): { password: string; credential: Credential } {
      const password = randomPassword();
      // Each hash carries its own key, so it still works when its company moves to another server.
      const key = randomBytes(16).toString('hex');
      const passwordHash = `${key}:${keyedHash(key, password).toString('hex')}`;
      return {
        password,
        credential: { passwordHash, temporaryUntil: now + TEMPORARY_PASSWORD_LIFE },
      };
    },

    async matches(password: string, credential: Credential | undefined): Promise<boolean> {
      if (credential?.temporaryUntil === null) {
        return verify(credential.passwordHash, canonical(password));
      }
      const [key, stored] = credential?.passwordHash.split(':') ?? [];
      const typed = keyedHash(key ?? '', password.trim());
      if (stored && timingSafeEqual(Buffer.from(stored, 'hex'), typed)) return true;

      // Every wrong answer takes as long, so the time does not tell which accounts exist.
      await verify(await decoyHash(), password);
      return false;
    },
  };
}
