import { can, type Role } from '@allone/domain/permissions';
import type { Access } from '@allone/domain/wire';
import { companyColumns, companyFacts, type CompanyFacts } from '../companies';
import { prepareRemembered, type Db } from '../database';
import { accessRefused, forbidden } from '../errors';
import type { SessionKey } from './tokens';

export interface Actor {
  id: string;
  role: Role;
  departmentId: string;
  mustChangePassword: boolean;
  sessionId: string;
  deviceId: string | null;
  inBrowser: boolean;
}

export interface Caller {
  actor: Actor;
  company: CompanyFacts;
}

const findCaller = prepareRemembered((db, key: SessionKey) =>
  db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .leftJoin('sessions', (join) =>
      join.on('sessions.id', '=', key.sessionId).onRef('sessions.userId', '=', 'users.id'),
    )
    .select(companyColumns)
    .select(['role', 'status', 'departmentId', 'temporaryUntil', 'deviceId', 'inBrowser'])
    .where('users.id', '=', key.userId),
);

/** Who a token stands for at this moment, or the reason why it no longer stands for anyone. */
export async function identify(db: Db, key: SessionKey): Promise<Caller> {
  const [row] = await findCaller(db, key);
  if (row?.contractStatus === 'suspended') throw accessRefused('company_suspended');
  if (row?.status === 'disabled') throw accessRefused('account_disabled');
  if (!row || row.inBrowser === null) throw accessRefused('unauthenticated');
  return {
    company: companyFacts(row),
    actor: {
      id: key.userId,
      role: row.role,
      departmentId: row.departmentId,
      mustChangePassword: row.temporaryUntil !== null,
      sessionId: key.sessionId,
      deviceId: row.deviceId,
      inBrowser: row.inBrowser,
    },
  };
}

export function authorise(actor: Actor, access: Access | undefined) {
  if (access === 'public' || access === 'beforePasswordChange') return;
  if (actor.mustChangePassword) throw accessRefused('password_change_required');
  if (access && !can(actor, access)) throw forbidden();
}
