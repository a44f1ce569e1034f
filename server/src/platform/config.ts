import { resolve } from 'node:path';
import { isOlder, OLDEST_APP_VERSION, VERSION_PATTERN } from '@allone/domain/operations';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { StoreLocation } from './database/database';
import { OperatorError } from './errors';

const GIGABYTE = 1024 ** 3;

const portRule = 'must be a whole number from 0 to 65535';
const logLevels = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const aboveZero = z.coerce.number('must be a number above 0').positive('must be a number above 0');

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const networks = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .refine(
    (items) => items.every((item) => network.safeParse(item).success && !item.endsWith('/0')),
    "must list the proxies' addresses, such as 127.0.0.1 or 10.0.0.0/24",
  );

const settings = z.object({
  PORT: z.coerce.number(portRule).int(portRule).min(0, portRule).max(65535, portRule).default(4000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: networks.default([]),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_BUCKET_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://s3.example/allone' })
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MEDIA_QUOTA_GB: aboveZero.default(100),
  RATE_LIMIT_SCALE: aboveZero.default(1),
  MIN_APP_VERSION: z
    .string()
    .regex(VERSION_PATTERN, 'must be a version such as 1.4.0')
    .default(OLDEST_APP_VERSION),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z.enum(logLevels, `must be one of ${logLevels.join(', ')}`).default('info'),
});

export const SETTING_NAMES = Object.keys(settings.shape);

export interface Bucket {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Limits {
  /** For each company. */
  mediaQuotaBytes: number;
  oldestAppVersion: string;
}

export interface Config {
  port: number;
  host: string;
  trustedProxies: string[];
  dataDir: string;
  store: StoreLocation;
  /** Where media is kept in place of a folder below `dataDir`. */
  bucket: Bucket | undefined;
  limits: Limits;
  rateLimitScale: number;
  metricsToken: string | undefined;
  logLevel: string;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const parsed = settings.safeParse(pickBy(environment, Boolean));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    throw new OperatorError(problems.join('; '));
  }

  const { DATABASE_URL: url, MIN_APP_VERSION: minimum, ...values } = parsed.data;
  const dataDir = resolve(values.DATA_DIR);
  return {
    port: values.PORT,
    host: values.HOST,
    trustedProxies: values.TRUST_PROXY,
    dataDir,
    store: url ? { kind: 'postgres', url } : { kind: 'sqlite', dataDir },
    bucket: bucketIn(parsed.data),
    limits: {
      mediaQuotaBytes: Math.round(values.MEDIA_QUOTA_GB * GIGABYTE),
      oldestAppVersion: isOlder(minimum, OLDEST_APP_VERSION) ? OLDEST_APP_VERSION : minimum,
    },
    rateLimitScale: values.RATE_LIMIT_SCALE,
    metricsToken: values.METRICS_TOKEN,
    logLevel: values.LOG_LEVEL,
  };
}

function bucketIn(values: z.output<typeof settings>): Bucket | undefined {
  const { S3_BUCKET_URL: url, S3_ACCESS_KEY_ID: id, S3_SECRET_ACCESS_KEY: secret } = values;
  if (url && id && secret) {
    return { url, region: values.S3_REGION, accessKeyId: id, secretAccessKey: secret };
  }
  if (!url && !id && !secret) return undefined;
  throw new OperatorError('Set S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together');
}
