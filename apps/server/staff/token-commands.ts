import { Command } from 'commander';
import { openDatabase } from '../src/database/open-database';
import type { Database } from '../src/database/schema';
import { createStaffToken, revokeStaffToken } from '../src/features/auth/staff-tokens';
import { DEFAULT_DATABASE_URL } from '../src/settings';
import { exitOnStartupError } from '../src/startup-error';

async function withDatabase<Result>(callback: (db: Database) => Promise<Result>): Promise<Result> {
  const db = await openDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL).catch(
    exitOnStartupError,
  );
  return callback(db).finally(() => db.destroy());
}

export const tokenCommand = new Command('token').description(
  'Manage staff tokens, directly in the database at DATABASE_URL',
);

tokenCommand
  .command('create <name>')
  .description("Print a new token, replacing that name's earlier one")
  .action(async (name: string) => {
    console.log(await withDatabase((db) => createStaffToken(db, name)));
  });

tokenCommand.command('revoke <name>').action(async (name: string) => {
  if (!(await withDatabase((db) => revokeStaffToken(db, name))))
    throw new Error(`No token has the name "${name}".`);
  console.log(`Revoked ${name}`);
});

tokenCommand.command('list').action(async () => {
  console.table(
    await withDatabase((db) =>
      db.selectFrom('staff_tokens').select(['name', 'created_at']).execute(),
    ),
  );
});
