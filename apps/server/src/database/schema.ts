import type { CatalogItem } from '@bht/domain/catalog';
import type { RecordData } from '@bht/domain/sync';
import type { Generated, Kysely } from 'kysely';

interface AccountsTable {
  id: Generated<string>;
  email: string | null;
  apple_subject: string | null;
  /** Kept only to revoke it when the account is deleted. */
  apple_refresh_token: string | null;
  /** The per-account counter that numbers record changes. */
  version: Generated<number>;
  created_at: Generated<Date>;
}

interface EmailCodesTable {
  email: string;
  purpose: string;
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
  media_ids: string[] | null;
  data: RecordData | null;
  stamps: Record<string, number>;
}

interface CommitsTable {
  account_id: string;
  version: number;
  token: Generated<string>;
}

interface MediaTable {
  account_id: string;
  id: string;
  /** When to delete the photo if nothing refers to it. Null while a record is known to. */
  check_references_at: Date | null;
}

interface AccountDeletionsTable {
  account_id: string;
  requested_at: Generated<Date>;
  completed_at: Date | null;
  /** Cleared once it is revoked. */
  apple_refresh_token: string | null;
}

interface CatalogItemsTable {
  catalog: string;
  id: string;
  /** Null if withdrawn. */
  item: CatalogItem | null;
  created_at: Generated<Date>;
}

export interface Tables {
  accounts: AccountsTable;
  account_deletions: AccountDeletionsTable;
  apple_nonces: { nonce: string; expires_at: Date };
  media: MediaTable;
  email_codes: EmailCodesTable;
  sessions: SessionsTable;
  records: RecordsTable;
  commits: CommitsTable;
  staff_tokens: { name: string; token_hash: string; created_at: Date };
  catalog_items: CatalogItemsTable;
  catalog_images: { file_name: string; bytes: Buffer };
  inquiry_replies: { account_id: string; inquiry_id: string; reply: string; replied_at_ms: number };
}

export type Database = Kysely<Tables>;
