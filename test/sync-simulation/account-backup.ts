const TABLES = ['records', 'commits'];

/** Copies one account's rows, and returns the function that puts them back. */
export async function backUpAccount(db, accountId) {
  const account = await db
    .selectFrom('accounts')
    .select('version')
    .where('id', '=', accountId)
    .executeTakeFirst();
  const rowsByTable = await Promise.all(
    TABLES.map((table) =>
      db.selectFrom(table).selectAll().where('account_id', '=', accountId).execute(),
    ),
  );

  return async function restoreBackup() {
    await db.updateTable('accounts').set(account).where('id', '=', accountId).execute();
    for (const [index, table] of TABLES.entries()) {
      await db.deleteFrom(table).where('account_id', '=', accountId).execute();
      await db.insertInto(table).values(rowsByTable[index]).execute();
    }
  };
}
