import { createPrivateKey } from 'node:crypto';
import { describeIssues } from '@bht/domain/validation';
import { attempt, pickBy } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { StartupError } from './startup-error';

/** For development, tests and the staff command. The production server has no default. */
export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/body_health';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const SECRET_ERROR = `Expected at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`;

function isAddressList(list: string): boolean {
  return list.split(/\s*,\s*/).every((entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry));
}

function isEllipticCurveKey(pem: string): boolean {
  const [, key] = attempt(() => createPrivateKey(pem));
  return pem.startsWith('-----BEGIN PRIVATE KEY-----') && key?.asymmetricKeyType === 'ec';
}

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  JWT_SECRET: z
    .string(SECRET_ERROR)
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
      SECRET_ERROR,
    ),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('Expected the sender address of sign-in mail').includes('@'),
  MEDIA_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url().optional(),
  TRUSTED_PROXIES: z
    .string()
    .trim()
    .refine(isAddressList, 'Expected comma-separated IP addresses or CIDR ranges')
    .optional(),
  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/[\w:]+@.+\/\d+$/, 'Expected https://<key>@<host>/<project id>')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

const appleSettingsSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z
    .string()
    .refine(isEllipticCurveKey, 'Expected the text of the .p8 file, with its line breaks'),
});

/** An empty variable counts as unset. */
function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const parsed = schema.safeParse(pickBy(environment, Boolean));
  if (!parsed.success) throw new StartupError(`Invalid settings. ${describeIssues(parsed.error)}`);
  return parsed.data;
}

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** Optional as a group: setting one of them requires all of them. */
export function readAppleSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof appleSettingsSchema> | undefined {
  const isConfigured = Object.keys(appleSettingsSchema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(appleSettingsSchema, environment) : undefined;
}
