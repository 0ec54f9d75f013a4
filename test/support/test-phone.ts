import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { v7 } from 'uuid';
import { createServices } from '../../apps/mobile/src/data/services';
import { syncRecords } from '../../apps/mobile/src/data/sync/sync-records';
import { createMemoryReminders } from './memory-reminders';

function createMemorySecrets() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

function createMemoryPhotoFiles() {
  const files = new Map();
  return {
    write: async (mediaId, bytes) => void files.set(mediaId, new Blob([bytes])),
    open: async (mediaId) => files.get(mediaId) ?? null,
    getUri: async (mediaId) => (files.has(mediaId) ? `memory:${mediaId}` : null),
    delete: async (mediaId) => void files.delete(mediaId),
    clear: async () => files.clear(),
  };
}

function createMemorySharing() {
  const files = [];
  return {
    files,
    shareFile: async (file) => void files.push(file),
    clearFiles: () => files.splice(0),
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
    photoFiles: createMemoryPhotoFiles(),
    reminders: createMemoryReminders(),
    secrets: createMemorySecrets(),
    sharing: createMemorySharing(),
    monitoring: { reportError: console.error, recordBluetoothFailure: () => undefined },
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
