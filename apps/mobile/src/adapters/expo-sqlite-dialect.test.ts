import { Kysely, sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createSqliteDialect } from './expo-sqlite-dialect';

const ROWS = [{ value: 1 }];

function createDatabase() {
  const statement = { executeAsync: async () => ({ changes: 0, getAllAsync: async () => ROWS }) };
  return { prepareAsync: vi.fn(async () => statement) };
}

test('a query after a failed open opens the database again', async () => {
  const openDatabase = vi
    .fn()
    .mockRejectedValueOnce(new Error('Disk full'))
    .mockResolvedValue(createDatabase());
  const db = new Kysely({ dialect: createSqliteDialect(openDatabase) });

  await expect(sql`select 1`.execute(db)).rejects.toThrow('Disk full');
  expect(await sql`select 1`.execute(db)).toMatchObject({ rows: ROWS });
});

test('a repeated query is prepared once', async () => {
  const database = createDatabase();
  const db = new Kysely({ dialect: createSqliteDialect(async () => database) });
  await Promise.all([1, 2].map((value) => sql`select ${value}`.execute(db)));
  expect(database.prepareAsync).toHaveBeenCalledExactlyOnceWith('select ?');
});
