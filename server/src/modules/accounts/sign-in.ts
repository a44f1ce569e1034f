import { findUserByLogin, loginKey } from '#modules/staff/index';
import { findCredential } from '#platform/auth/index';
import { lockRows } from '#platform/database/index';
import { accessRefused } from '#platform/errors';
import type { Input, Visit } from '#platform/features/index';
import { accountLimit, addressLimit } from './check-password';
import { presentAccount } from './present-account';
import { FIRST_GENERATION, handOutTokens, startSession } from './start-session';

export async function signIn(visit: Visit, { body, address }: Input<'POST /auth/login'>) {
  const { services } = visit;
  const company = await services.companies.withCode(body.companyCode);
  if (!company) throw accessRefused('company_not_found');
  if (company.contractStatus === 'suspended') throw accessRefused('company_suspended');

  const scope = services.unattended(company);
  const user = await findUserByLogin(scope.db, body.login);
  const credential = user && (await findCredential(scope.db, user.id));
  const limits = [
    accountLimit(company.id, user?.id ?? loginKey(body.login), credential),
    addressLimit(company.id, address),
  ];
  const right = await services.throttle.guess(limits, () =>
    services.passwords.matches(body.password, credential),
  );
  if (!right || !user || !credential) throw accessRefused('wrong_credentials');
  if (user.status === 'disabled') throw accessRefused('account_disabled');
  if (credential.temporaryUntil !== null && credential.temporaryUntil <= scope.now) {
    throw accessRefused('temporary_password_expired');
  }

  const asCookie = body.cookie === true;
  const inBrowser = visit.fromBrowser || asCookie || body.device?.platform === 'web';
  const key = await scope.write(async (change) => {
    // A reset that landed while the hash was being checked must win.
    await lockRows(change.db, 'users', [user.id]);
    const current = await findCredential(change.db, user.id);
    if (current?.passwordHash !== credential.passwordHash) throw accessRefused('wrong_credentials');
    change.markStale([user.id], '/sessions');
    return startSession(change, { userId: user.id, device: body.device, inBrowser });
  });

  const account = await presentAccount(scope, user.id);
  return { ...handOutTokens(visit, key, FIRST_GENERATION, asCookie), ...account };
}
