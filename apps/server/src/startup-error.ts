/** A configuration error whose message tells the operator what to change. */
export class StartupError extends Error {}

const DATABASE_UNREACHABLE =
  'PostgreSQL is unreachable. Start it, or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/body_health.';
const CREDENTIALS_REFUSED =
  'PostgreSQL refused the user name or password. Correct them in DATABASE_URL, such as postgres://user:password@localhost:5432/body_health.';

// Keyed by Node system error code or PostgreSQL SQLSTATE.
const MESSAGES_BY_CODE: Record<string, string> = {
  ECONNREFUSED: DATABASE_UNREACHABLE,
  ENOTFOUND: DATABASE_UNREACHABLE,
  EAI_AGAIN: DATABASE_UNREACHABLE,
  EHOSTUNREACH: DATABASE_UNREACHABLE,
  ENETUNREACH: DATABASE_UNREACHABLE,
  ETIMEDOUT: DATABASE_UNREACHABLE,
  '28000': CREDENTIALS_REFUSED,
  '28P01': CREDENTIALS_REFUSED,
  '3D000': 'The database in DATABASE_URL does not exist. Create it first.',
  '42501':
    'The user in DATABASE_URL lacks a privilege. It needs CREATEROLE, and must own the database or have CREATEDB.',
};

function describeStartupError(error: Error & { code?: string }): string | undefined {
  if (error instanceof StartupError) return error.message;
  // pg reports these two without a code.
  if (error.message.startsWith('SASL:')) return CREDENTIALS_REFUSED;
  if (error.message.includes('timeout')) return DATABASE_UNREACHABLE;
  return MESSAGES_BY_CODE[error.code ?? ''];
}

/** Prints one actionable line for a known cause, otherwise the whole error, and exits with 1. */
export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof Error ? (describeStartupError(error) ?? error) : error);
  process.exit(1);
}
