import type { Migration } from 'kysely/migration';
import { accountsMigration } from './001-accounts';
import { recordsMigration } from './002-records';
import { mediaMigration } from './003-media';
import { staffMigration } from './004-staff';

/** Applied in the order of their keys. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-records': recordsMigration,
  '003-media': mediaMigration,
  '004-staff': staffMigration,
};
