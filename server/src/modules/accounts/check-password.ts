import { findCredential, type GuessLimit } from '#platform/auth/index';
import { invalid } from '#platform/errors';
import type { Reading } from '#platform/features/index';

export function accountLimit(companyId: string, account: string): GuessLimit {
  return { name: `account ${companyId} ${account}`, guesses: 10, resetBySuccess: true };
}

/** Generous, since everyone at a factory signs in from one address. */
export function addressLimit(companyId: string, address: string): GuessLimit {
  return { name: `address ${companyId} ${address}`, guesses: 1000, resetBySuccess: false };
}

/** For somebody who is signed in. A typing mistake is a 400, so that it never signs them out. */
export async function checkOwnPassword(context: Reading, field: string, password: string) {
  const { db, actor, company, services } = context;
  const credential = await findCredential(db, actor.id);
  const right = await services.throttle.guess([accountLimit(company.id, actor.id)], () =>
    services.passwords.matches(password, credential),
  );
  if (!right || !credential) throw invalid(field, 'Wrong password');
  return credential;
}
