import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { StartupError } from './startupError.js';

/** The DATA_DIR that keeps nothing once the server stops. */
export const THROWAWAY_DATA_DIR = ':memory:';

const WEB_DIR = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'];

function wholeNumber(min, max) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine((value) => value >= min && value <= max, error);
}

const variables = z
  .object({
    PORT: wholeNumber(0, 65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    MONGODB_URI: z
      .string()
      .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
      .optional(),
    TOKEN_SECRET: z.string().optional(),
    WRITES_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
  })
  .refine((values) => !values.MONGODB_URI || values.TOKEN_SECRET, {
    path: ['TOKEN_SECRET'],
    error: 'is required with MONGODB_URI: a long random text, the same on every instance',
  });

export const SETTING_NAMES = Object.keys(variables.shape);

export function readSettings(env = process.env) {
  const given = SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    // Values stay out of the message, since two of them are secrets.
    const lines = error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`);
    throw new StartupError(lines.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR === THROWAWAY_DATA_DIR ? data.DATA_DIR : path.resolve(data.DATA_DIR),
    mongodbUri: data.MONGODB_URI,
    tokenSecret: data.TOKEN_SECRET,
    writesPerMinute: data.WRITES_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
    webDir: WEB_DIR,
  };
}
