import type { RecordData } from '@bht/domain/sync';
import type { Generated, Kysely } from 'kysely';

interface AccountsTable {
  id: Generated<string>;
  email: string | null;
  /** The per-account counter that numbers record changes. */
  version: Generated<number>;
  created_at: Generated<Date>;
}

interface EmailCodesTable {
  email: string;
  purpose: 'sign-in';
  code_hash: string;
  attempt_count: number;
  expires_at: Date;
}

interface SessionsTable {
  id: Generated<string>;
  account_id: string;
  /** Identifies the session's current refresh token. */
  rotation_count: Generated<number>;
  expires_at: Date;
}

interface RecordsTable {
  account_id: string;
  kind: string;
  id: string;
  version: number;
  generation: number;
  profile_id: string | null;
  day: string | null;
  data: RecordData | null;
  stamps: Record<string, number>;
}

interface CommitsTable {
  account_id: string;
  version: number;
  token: Generated<string>;
}

export interface Tables {
  accounts: AccountsTable;
  email_codes: EmailCodesTable;
  sessions: SessionsTable;
  records: RecordsTable;
  commits: CommitsTable;
}

export type Database = Kysely<Tables>;
