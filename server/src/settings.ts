import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SIGN_UP_MODES } from '@lookbook/core/api/about';
import * as z from 'zod';
import { DEFAULT_RATES } from './http/rate-limits';
import type { ServerOptions } from './start';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'] as const;

export const wholeNumber = (lowest: number, highest: number) => {
  const error = `must be a whole number from ${lowest} to ${highest}`;
  const inRange = z.number().min(lowest, error).max(highest, error);
  return z
    .string()
    .regex(/^\d{1,15}$/, error)
    .transform(Number)
    .pipe(inRange);
};

const rate = (standard: number) => wholeNumber(1, 1_000_000_000).default(standard);
const text = z.string().optional();

const webAddress = z.url({ protocol: /^https?$/, error: 'must look like https://example.com' });
const link = webAddress.transform(address => new URL(address).href).optional();

const network = z.union([z.enum(NAMED_NETWORKS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = z
  .string()
  .refine(list => list.split(',').every(each => network.safeParse(each.trim()).success), {
    error: 'must list the addresses of your proxies, such as loopback or 10.0.0.5,10.1.0.0/16',
  });

const privateKeyFile = z.string().transform((path, context) => {
  try {
    const pem = readFileSync(path, 'utf8');
    createPrivateKey(pem);
    return pem;
  } catch {
    context.addIssue('must name a readable .p8 key file');
    return z.NEVER;
  }
});

// No message repeats a value, since some are secrets.
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  S3_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://host/bucket' })
    .regex(/^[^@?#]+$/, 'must hold no user, password or query')
    .optional(),
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  S3_REGION: z.string().default('us-east-1'),
  TRUST_PROXY: proxies.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('warn'),
  FAILED_SIGN_INS_PER_MINUTE: rate(DEFAULT_RATES.failedSignInsPerMinute),
  SIGN_UPS_PER_HOUR: rate(DEFAULT_RATES.signUpsPerHour),
  CALLS_PER_MINUTE: rate(DEFAULT_RATES.callsPerMinute),
  SIGN_UP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(SIGN_UP_MODES, `must be ${SIGN_UP_MODES.join(' or ')}`))
    .optional(),
  STORAGE_PER_ACCOUNT_MB: wholeNumber(1, 1_000_000_000).optional(),
  PUBLIC_URL: webAddress.transform(address => address.replace(/\/+$/, '')).optional(),
  SUPPORT_EMAIL: z.email('must look like name@example.com').optional(),
  PRIVACY_URL: link,
  TERMS_URL: link,
  SUPPORT_URL: link,
  APPLE_CLIENT_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY_FILE: privateKeyFile.optional(),
  GOOGLE_WEB_CLIENT_ID: text,
  GOOGLE_IOS_CLIENT_ID: text,
});

type Environment = z.infer<typeof environmentSchema>;
type Name = keyof Environment;
type TextName = Name & `${'S3' | 'APPLE' | 'GOOGLE'}_${string}`;

export const SETTING_NAMES = Object.keys(environmentSchema.shape) as Name[];

/** The values of settings that work only together, or nothing if no `trigger` is set. */
function group<Needed extends TextName>(
  values: Environment,
  needed: Needed[],
  triggers: Name[] = needed,
) {
  const given = triggers.find(name => values[name] !== undefined);
  if (!given) return undefined;
  const missing = needed.filter(name => values[name] === undefined);
  if (missing.length > 0) throw new Error(`${given} also needs ${missing.join(' and ')}.`);
  return values as Record<Needed, string>;
}

function s3Settings(values: Environment): ServerOptions['s3'] {
  const s3 = group(values, ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']);
  return (
    s3 && {
      url: s3.S3_URL,
      region: values.S3_REGION,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    }
  );
}

function appleSettings(values: Environment): ServerOptions['apple'] {
  const key = group(values, ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY_FILE']);
  const app = group(values, ['APPLE_CLIENT_ID'], ['APPLE_CLIENT_ID', 'APPLE_KEY_ID']);
  return (
    app && {
      clientId: app.APPLE_CLIENT_ID,
      key: key && {
        teamId: key.APPLE_TEAM_ID,
        keyId: key.APPLE_KEY_ID,
        privateKeyPem: key.APPLE_PRIVATE_KEY_FILE,
      },
    }
  );
}

function googleSettings(values: Environment): ServerOptions['google'] {
  const web = group(
    values,
    ['GOOGLE_WEB_CLIENT_ID'],
    ['GOOGLE_WEB_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID'],
  );
  return web && { webClientId: web.GOOGLE_WEB_CLIENT_ID, iosClientId: values.GOOGLE_IOS_CLIENT_ID };
}

/** Everything that the operator sets through the environment. An empty value is an absent one. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = SETTING_NAMES.map(name => [name, environment[name]?.trim() || undefined]);
  const { data: values, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!values) throw new Error(`${error.issues[0]?.path.join('')} ${error.issues[0]?.message}.`);
  return {
    databaseUrl: values.DATABASE_URL,
    s3: s3Settings(values),
    trustProxy: values.TRUST_PROXY,
    logger: { level: values.LOG_LEVEL },
    rates: {
      failedSignInsPerMinute: values.FAILED_SIGN_INS_PER_MINUTE,
      signUpsPerHour: values.SIGN_UPS_PER_HOUR,
      callsPerMinute: values.CALLS_PER_MINUTE,
    },
    signUp: values.SIGN_UP,
    storagePerAccountMb: values.STORAGE_PER_ACCOUNT_MB,
    publicUrl: values.PUBLIC_URL,
    supportEmail: values.SUPPORT_EMAIL,
    privacyUrl: values.PRIVACY_URL,
    termsUrl: values.TERMS_URL,
    supportUrl: values.SUPPORT_URL,
    apple: appleSettings(values),
    google: googleSettings(values),
  } satisfies Partial<ServerOptions>;
}
