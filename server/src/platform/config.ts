import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { StoreLocation } from './database/database';
import { OperatorError } from './errors';

const portRule = 'must be a whole number from 0 to 65535';
const scaleRule = 'must be a number above 0';
const logLevels = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const settings = z.object({
  PORT: z.coerce.number(portRule).int(portRule).min(0, portRule).max(65535, portRule).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  RATE_LIMIT_SCALE: z.coerce.number(scaleRule).positive(scaleRule).default(1),
  LOG_LEVEL: z.enum(logLevels, `must be one of ${logLevels.join(', ')}`).default('info'),
});

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  store: StoreLocation;
  rateLimitScale: number;
  logLevel: string;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const parsed = settings.safeParse(pickBy(environment, Boolean));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    throw new OperatorError(problems.join('; '));
  }

  const { DATABASE_URL: url, ...values } = parsed.data;
  const dataDir = resolve(values.DATA_DIR);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir,
    store: url ? { kind: 'postgres', url } : { kind: 'sqlite', dataDir },
    rateLimitScale: values.RATE_LIMIT_SCALE,
    logLevel: values.LOG_LEVEL,
  };
}
