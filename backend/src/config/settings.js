import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { splitList, webAddress, wholeNumber } from './settingTypes.js';
import { smsGatewayRules, smsGatewaySettings, smsGatewayVariables } from './smsSettings.js';
import { StartupError } from './startupError.js';

/** The DATA_DIR that keeps nothing once the server stops. */
export const THROWAWAY_DATA_DIR = ':memory:';

const WEB_DIR = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 8;

const isStrongSecret = (secret) =>
  secret.length >= MIN_SECRET_LENGTH &&
  new Set(secret).size >= MIN_SECRET_VARIETY &&
  !/^(.+)\1+$/s.test(secret);

const proxyAddresses = z.array(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]),
);

// Express also takes `true`, under which callers could name any address and so escape its limits.
const trustedProxies = z
  .string()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : splitList(text)))
  .refine(
    (proxies) => !Array.isArray(proxies) || proxyAddresses.safeParse(proxies).success,
    'must be the number of proxies in front of the server, such as 1, or a list of their addresses',
  );

const inProduction = (values) => values.NODE_ENV === 'production';
const textsForReal = (values) => inProduction(values) || values.SMS_GATEWAY_URL;

const variables = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: wholeNumber(0, 65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    // The web app's own addresses start at the root, so it cannot live under a path.
    PUBLIC_URL: webAddress(
      'must be an address with no path, such as https://turnkey.example.ru',
      (url) => url.href === `${url.origin}/`,
    ).optional(),
    PRIVACY_URL: webAddress('must be an http:// or https:// address').optional(),
    DATA_DIR: z.string().default('./data'),
    MONGODB_URI: z
      .string()
      .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
      .optional(),
    TOKEN_SECRET: z
      .string()
      .refine(
        isStrongSecret,
        `is too weak. Set it to ${MIN_SECRET_LENGTH} or more random characters, ` +
          'such as the output of `openssl rand -hex 32`',
      )
      .optional(),
    ...smsGatewayVariables,
    SMS_NEW_NUMBERS_PER_DAY: wholeNumber(1, 100_000).default(500),
    EXPO_PUBLIC_SENTRY_DSN: z
      .url({ protocol: /^https?$/, error: 'must be a Sentry DSN, such as https://key@host/1' })
      .optional(),
    TRUST_PROXY: trustedProxies.optional(),
    WRITES_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
    FILE_QUOTA_MB: wholeNumber(1, 1_000_000_000).default(20 * 1024),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  })
  .refine((values) => !values.MONGODB_URI || values.TOKEN_SECRET, {
    path: ['TOKEN_SECRET'],
    error: 'is required with MONGODB_URI: a long random text, the same on every instance',
  })
  .refine((values) => !inProduction(values) || values.SMS_GATEWAY_URL, {
    path: ['SMS_GATEWAY_URL'],
    error:
      'is required with NODE_ENV=production, or sign-in codes would be printed instead of sent. ' +
      "Set it to your SMS provider's address",
  })
  // Otherwise a caller could put any address into an invite, through the Host header.
  .refine((values) => !values.SMS_GATEWAY_URL || values.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error:
      'is required with SMS_GATEWAY_URL: the address that invites lead to, ' +
      'such as https://turnkey.example.ru',
  })
  .refine((values) => !textsForReal(values) || values.TRUST_PROXY !== undefined, {
    path: ['TRUST_PROXY'],
    error:
      'is required with NODE_ENV=production or SMS_GATEWAY_URL: the number of proxies in front ' +
      'of the server, such as 1, or 0 if callers reach it directly',
  })
  .check(...smsGatewayRules);

export const SETTING_NAMES = Object.keys(variables.shape);

export function readSettings(env = process.env) {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    // Values stay out of the message, since some of them are secrets.
    const lines = error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`);
    throw new StartupError(lines.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    privacyUrl: data.PRIVACY_URL,
    dataDir: data.DATA_DIR === THROWAWAY_DATA_DIR ? data.DATA_DIR : path.resolve(data.DATA_DIR),
    mongodbUri: data.MONGODB_URI,
    tokenSecret: data.TOKEN_SECRET,
    smsGateway: smsGatewaySettings(data),
    newNumberTextsPerDay: data.SMS_NEW_NUMBERS_PER_DAY,
    crashReportsOrigin: data.EXPO_PUBLIC_SENTRY_DSN && new URL(data.EXPO_PUBLIC_SENTRY_DSN).origin,
    trustProxy: data.TRUST_PROXY ?? 0,
    writesPerMinute: data.WRITES_PER_MINUTE,
    fileQuotaBytes: data.FILE_QUOTA_MB * 1024 * 1024,
    logLevel: data.LOG_LEVEL,
    webDir: WEB_DIR,
  };
}

/** For commands that open the database and serve no one: they sign no token and send no text. */
export const readDatabaseSettings = (env = process.env) =>
  readSettings({
    ...env,
    NODE_ENV: undefined,
    SMS_GATEWAY_URL: undefined,
    TOKEN_SECRET: randomUUID(),
  });
