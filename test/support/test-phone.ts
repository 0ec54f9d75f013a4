import { createServices } from '../../apps/mobile/src/data/services';
import { syncRecords } from '../../apps/mobile/src/data/sync/sync-records';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { v7 } from 'uuid';

function createMemorySecrets() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

/** The app's real services on an in-memory SQLite database. `ports` adds or replaces ports. */
export async function createTestPhone(ports = {}) {
  const services = await createServices({
    apiUrl: 'http://127.0.0.1',
    clock: Date,
    database: new SqliteDialect({ database: new Database(':memory:') }),
    generateId: v7,
    network: { fetch: () => Promise.reject(new Error('This test phone has no server')) },
    secrets: createMemorySecrets(),
    ...ports,
  });
  return {
    ...services,
    sync: () => syncRecords(services.store, services.session.getApi(), services.clock),
  };
}

export async function createSignedInPhone(server, email, ports = {}) {
  const phone = await createTestPhone({ apiUrl: server.url, network: { fetch }, ...ports });
  await phone.session.signIn((await server.signIn(email)).login);
  return phone;
}
