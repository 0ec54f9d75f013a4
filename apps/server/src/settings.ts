import { describeIssues } from '@bht/domain/validation';
import { z } from 'zod';
import { StartupError } from './startup-error';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;
const SECRET_ERROR = `Expected at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`;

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
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const parsed = settingsSchema.safeParse(environment);
  if (!parsed.success) throw new StartupError(`Invalid settings. ${describeIssues(parsed.error)}`);
  return parsed.data;
}
