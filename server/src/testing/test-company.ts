import { dateIn } from '@allone/domain/calendar';
import type { Sent } from '@allone/domain/contract';
import type { User } from '@allone/domain/staff';
import { FIRST_GENERATION, startSession } from '#modules/accounts/index';
import { createCompany, setContractStatus } from '#modules/company/index';
import { saveCredentials, type Credential } from '#platform/auth/index';
import type { CompanyFacts } from '#platform/companies';
import type { Services } from '#platform/services';
import { createApiClient } from './api-client';
import type { TestSocket } from './socket-client';

const PASSWORD = 'correct horse battery';

/** One hash serves every test person, since argon2 is slow on purpose. */
let credential: Promise<Credential> | undefined;

/** A restart replaces the server's parts, so they are looked up at each use. */
export interface Host {
  url: string;
  services: Services;
  connect(token?: string): Promise<TestSocket>;
}

export type TestCompany = Awaited<ReturnType<typeof enterCompany>>;
export type TestPerson = Awaited<ReturnType<typeof signedIn>>;

export async function createTestCompany(host: Host, code: string, timezone: string) {
  const { company, admin } = await createCompany(host.services, {
    code,
    name: `${code} Ltd`,
    timezone,
    adminEmail: `hr@${code.toLowerCase()}.example`,
    adminName: 'Hana Reyes',
  });
  return enterCompany(host, company, admin);
}

/** Signs in an HR admin of a company that is already there. */
export async function enterCompany(host: Host, company: CompanyFacts, admin: User) {
  const hr = await signedIn(host, company, admin);
  const setStatus = (status: 'active' | 'suspended') =>
    host.services.unattended(company).write((change) => setContractStatus(change, status));
  let hired = 0;

  return {
    id: company.id,
    code: company.code,
    zone: company.zone,
    today: () => dateIn(company.zone, host.services.clock.now()),
    hr,
    /** Reads the company's tables, for what the API does not show. */
    db: () => host.services.readerOf(company.id),
    suspend: () => setStatus('suspended'),
    resume: () => setStatus('active'),

    /** Somebody who has set their password and is signed in on a phone. */
    async hire(fields: Partial<Sent<'POST /users', 'body'>> = {}) {
      const body = { fullName: `Person ${++hired}`, ...fields };
      return signedIn(host, company, await hr.call('POST /users', { body }));
    },
  };
}

async function signedIn(host: Host, company: CompanyFacts, user: User) {
  const password = await (credential ??= host.services.passwords.permanent(PASSWORD));
  const key = await host.services.unattended(company).write(async (change) => {
    await saveCredentials(change.db, [{ ...password, userId: user.id }]);
    const device = { id: `phone-${user.id}`, name: 'Test phone', platform: 'android' } as const;
    return startSession(change, { userId: user.id, device, inBrowser: false });
  });
  // Made anew for each call, so that moving the clock does not sign anybody out.
  const token = () => host.services.tokens.issue(key, FIRST_GENERATION).accessToken;

  return {
    id: user.id,
    fullName: user.fullName,
    departmentId: user.departmentId,
    /** The body of `POST /auth/login`. */
    credentials: { companyCode: company.code, login: user.employeeCode, password: PASSWORD },
    token,
    ...createApiClient(() => host.url, token),
    connect: () => host.connect(token()),
  };
}
