import { createHmac, randomBytes } from 'node:crypto';
import { createPasswords, type Passwords } from './auth/passwords';
import { createThrottle, type Throttle } from './auth/throttle';
import { createTokens, type Tokens } from './auth/tokens';
import type { Clock } from './clock';
import { createCompanies, type Companies, type CompanyFacts } from './companies';
import type { Config, Limits } from './config';
import type { Db } from './database';
import type { Database } from './database/database';
import type { Change, Unattended } from './features';
import type { Provision } from './features/extension-points';
import { transact } from './features/transact';
import type { Log } from './log';
import { createFolderStore, type MediaStore } from './media';
import { createS3Store } from './media/s3-store';
import type { Metrics } from './metrics';
import { createRateLimiter, type RateLimiter } from './rate-limiter';
import { createRealtime, type Realtime } from './realtime/realtime';
import { storedSetting } from './stored-settings';
import { createCompanyTurns } from './turns';

/** What the platform offers to features. None of it reads across companies' data. */
export interface Services {
  clock: Clock;
  log: Log;
  /** Null unless the operator collects them. */
  metrics: Metrics | null;
  limits: Limits;
  companies: Companies;
  tokens: Tokens;
  passwords: Passwords;
  throttle: Throttle;
  rateLimiter: RateLimiter;
  turns: ReturnType<typeof createCompanyTurns>;
  realtime: Realtime;
  media: MediaStore;
  provisions: Provision[];
  /** A secret of this server for one purpose, the same in every process. */
  secretFor(purpose: string): string;
  readerOf(companyId: string): Db;
  transact<Result>(
    by: { company: CompanyFacts; actorId: string | null },
    work: (change: Change) => Promise<Result>,
  ): Promise<Result>;
  unattended(company: CompanyFacts): Unattended;
}

export interface Foundations {
  config: Config;
  clock: Clock;
  log: Log;
  database: Database;
}

export async function createServices({ config, clock, log, database }: Foundations) {
  const secret = await storedSetting(database, 'secret', randomBytes(32).toString('hex'));
  const secretFor = (purpose: string) => createHmac('sha256', secret).update(purpose).digest('hex');
  const realtime = createRealtime();

  const services: Services = {
    clock,
    log,
    metrics: config.metricsToken ? (await import('./metrics')).createMetrics(realtime) : null,
    limits: config.limits,
    companies: createCompanies(database),
    tokens: createTokens(secretFor('tokens'), clock),
    passwords: createPasswords(),
    throttle: createThrottle(database, clock, config.rateLimitScale),
    rateLimiter: createRateLimiter(clock, config.rateLimitScale),
    turns: createCompanyTurns(),
    realtime,
    media: config.bucket ? createS3Store(config.bucket) : createFolderStore(config.dataDir),
    provisions: [],
    secretFor,
    readerOf: (companyId) => database.forCompany(companyId),
    transact: (by, work) => transact(database, services, by, work),
    unattended: (company) => ({
      db: database.forCompany(company.id),
      company,
      now: clock.now(),
      services,
      write: (work) => services.transact({ company, actorId: null }, work),
    }),
  };
  return services;
}
