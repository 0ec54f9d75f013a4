import { noop, once } from 'es-toolkit/function';
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

function createConnection(database: SQLiteDatabase): DatabaseConnection {
  return {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const statement = await database.prepareAsync(query.sql);
      try {
        const result = await statement.executeAsync<Row>(query.parameters as SQLiteBindValue[]);
        return { rows: await result.getAllAsync(), numAffectedRows: BigInt(result.changes) };
      } finally {
        // Finalizing a failed statement rejects again, which would replace the original error.
        await statement.finalizeAsync().catch(noop);
      }
    },
    streamQuery() {
      throw new Error('streamQuery is not supported by the expo-sqlite dialect');
    },
  };
}

async function executeSql(connection: DatabaseConnection, sql: string): Promise<void> {
  await connection.executeQuery(CompiledQuery.raw(sql));
}

// Kysely queues all work on the one connection; expo-sqlite's own transactions take no lock.
function createDriver(openDatabase: () => Promise<SQLiteDatabase>): Driver {
  const getDatabase = once(openDatabase);
  return {
    init: () => Promise.resolve(),
    acquireConnection: async () => createConnection(await getDatabase()),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: (connection) => executeSql(connection, 'begin immediate'),
    commitTransaction: (connection) => executeSql(connection, 'commit'),
    rollbackTransaction: (connection) => executeSql(connection, 'rollback'),
    destroy: async () => (await getDatabase()).closeAsync(),
  };
}

export function createSqliteDialect(openDatabase: () => Promise<SQLiteDatabase>): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(openDatabase),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
