import type { Account } from '@allone/domain/accounts';
import { toIso } from '@allone/domain/calendar';
import { abilities, can } from '@allone/domain/permissions';
import { presentCompany } from '#modules/company/index';
import { presentUser, requireUser } from '#modules/staff/index';
import type { Scope } from '#platform/features/index';

export async function presentAccount(scope: Scope, userId: string): Promise<Account> {
  const user = presentUser(await requireUser(scope.db, userId));
  return {
    user,
    company: presentCompany(scope),
    abilities: abilities.filter((ability) => can(user, ability)),
    serverTime: toIso(scope.services.clock.now()),
  };
}
