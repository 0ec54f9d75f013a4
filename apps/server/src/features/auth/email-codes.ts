import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@bht/domain/auth';
import { sql } from 'kysely';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import type { SigningKeys } from './signing-keys';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

interface CodeRequest {
  email: string;
  /** Also names the code in the mail. A code is valid for its own purpose only. */
  purpose: 'sign-in' | 'account deletion';
  clientKey: string;
}

/** Keyed, because an unkeyed hash of six digits is reversed by trying all of them. */
function hashCode(keys: SigningKeys, email: string, code: string): string {
  return createHmac('sha256', keys.emailCode).update(`${email}:${code}`).digest('hex');
}

/** The new code replaces any earlier one for the same address and purpose. */
export async function sendEmailCode(
  { db, keys, mailer, rateLimiter }: ServerContext,
  { email, purpose, clientKey }: CodeRequest,
): Promise<void> {
  await rateLimiter.consume('codesPerClient', clientKey);
  await rateLimiter.consume('codesPerAddress', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    code_hash: hashCode(keys, email, code),
    attempt_count: 0,
    expires_at: sql<Date>`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await db
    .insertInto('email_codes')
    .values({ email, purpose, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  const outcome = await mailer.sendMail({
    to: email,
    subject: `Your Body Health Tracker ${purpose} code`,
    text: `Your ${purpose} code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  });
  if (outcome === 'unknownRecipient')
    throw new ApiError(400, 'unknown_recipient', 'email: The mail server refused this address');
}

/** Throws a 401 unless `code` is correct. One statement, so concurrent guesses all count. */
export async function consumeEmailCode(
  { db, keys, rateLimiter }: ServerContext,
  { email, purpose, clientKey, code }: CodeRequest & { code: string },
): Promise<void> {
  await rateLimiter.consume('guessesPerClient', clientKey);
  await rateLimiter.consume('guessesPerAddress', email);

  const isCorrect = sql<boolean>`code_hash = ${hashCode(keys, email, code)}`;
  const attempt = await db
    .updateTable('email_codes')
    .set({
      attempt_count: sql`case when ${isCorrect} then ${MAX_ATTEMPTS} else attempt_count + 1 end`,
    })
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('attempt_count', '<', MAX_ATTEMPTS)
    .where('expires_at', '>', sql<Date>`now()`)
    .returning(isCorrect.as('isCorrect'))
    .executeTakeFirst();
  if (!attempt)
    throw new ApiError(
      401,
      'expired_code',
      'code: Expired, used or out of attempts; request a new one',
    );
  if (!attempt.isCorrect) throw new ApiError(401, 'wrong_code', 'code: Incorrect');
}
