import { noop } from 'es-toolkit/function';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

function createConnection(database: SQLiteDatabase): DatabaseConnection {
  // Each call into the library is a round trip, and a cached statement needs two instead of four.
  const statements = new Map<string, SQLiteStatement>();
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result = await statement.executeAsync<Row>(parameters as SQLiteBindValue[]);
        return { rows: await result.getAllAsync(), numAffectedRows: BigInt(result.changes) };
      } catch (error) {
        // A failed statement reports its error again when it is reset or finalized.
        statements.delete(sql);
        await statement.finalizeAsync().catch(noop);
        throw error;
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
  let database: SQLiteDatabase;
  let connection: DatabaseConnection;
  return {
    // Kysely repeats a failed `init`. After a failed `acquireConnection` every later query would hang.
    async init() {
      database = await openDatabase();
      connection = createConnection(database);
    },
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: (connection) => executeSql(connection, 'begin immediate'),
    commitTransaction: (connection) => executeSql(connection, 'commit'),
    rollbackTransaction: (connection) => executeSql(connection, 'rollback'),
    destroy: () => database.closeAsync(),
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
