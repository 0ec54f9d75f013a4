import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@bht/domain/auth';
import { sql } from 'kysely';
import type { Database, Tables } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { SigningKeys } from './signing-keys';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

type CodeKey = Pick<Tables['email_codes'], 'email' | 'purpose'>;

/** Keyed, because an unkeyed hash of six digits is reversed by trying all of them. */
function hashCode(keys: SigningKeys, { email }: CodeKey, code: string): string {
  return createHmac('sha256', keys.emailCode).update(`${email}:${code}`).digest('hex');
}

/** Returns a new code, which replaces any earlier one for `codeKey`. */
export async function createEmailCode(
  db: Database,
  keys: SigningKeys,
  codeKey: CodeKey,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    code_hash: hashCode(keys, codeKey, code),
    attempt_count: 0,
    expires_at: sql<Date>`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await db
    .insertInto('email_codes')
    .values({ ...codeKey, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(values))
    .execute();
  return code;
}

/** Throws a 401 unless `code` is correct. One statement, so concurrent guesses all count. */
export async function consumeEmailCode(
  db: Database,
  keys: SigningKeys,
  codeKey: CodeKey,
  code: string,
): Promise<void> {
  const isCorrect = sql<boolean>`code_hash = ${hashCode(keys, codeKey, code)}`;
  const attempt = await db
    .updateTable('email_codes')
    .set({
      attempt_count: sql`case when ${isCorrect} then ${MAX_ATTEMPTS} else attempt_count + 1 end`,
    })
    .where((expression) => expression.and(codeKey))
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
