import { findCredential, type Credential, type GuessLimit } from '#platform/auth/index';
import { invalid } from '#platform/errors';
import type { Reading } from '#platform/features/index';

/** Guesses count against one password, so a reset also lets somebody in who is locked out. */
export function accountLimit(
  companyId: string,
  account: string,
  credential?: Credential,
): GuessLimit {
  const name = `account ${companyId} ${account} ${credential?.passwordHash ?? ''}`;
  return { name, guesses: 10, resetBySuccess: true };
}

/** Generous, since everyone at a factory signs in from one address. */
export function addressLimit(companyId: string, address: string): GuessLimit {
  return { name: `address ${companyId} ${address}`, guesses: 1000, resetBySuccess: false };
}

/** For somebody who is signed in. A typing mistake is a 400, so that it never signs them out. */
export async function checkOwnPassword(context: Reading, field: string, password: string) {
  const { db, actor, company, services } = context;
  const credential = await findCredential(db, actor.id);
  const right = await services.throttle.guess(
    [accountLimit(company.id, actor.id, credential)],
    () => services.passwords.matches(password, credential),
  );
  if (!right || !credential) throw invalid(field, 'Wrong password');
  return credential;
}
