import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { createTestPhone } from '../support/test-phone';

const FAULTS = ['lostRequest', 'lateRequest', 'lostResponse', 'lateResponse', 'killed'];

/**
 * The app's real store and sync behind a network that injects faults. `world.lateRequests` collects
 * requests to deliver later, and `onLateResponse` runs while a response is withheld.
 */
export async function createFaultyPhone({
  server,
  login,
  random,
  clockOffsetMs,
  world,
  onLateResponse,
}) {
  const database = new Database(':memory:');
  const phone = { deletedEntities: [], refusedIds: [] };
  let isKilled = false;

  async function fetchWithFaults(request) {
    const fault = world.hasFaults && random.nextBoolean(0.35) ? random.pickItem(FAULTS) : 'none';
    const body = request.body ? await request.arrayBuffer() : undefined;
    async function deliverRequest() {
      const response = await fetch(request.url, {
        method: request.method,
        headers: request.headers,
        body,
      });
      return new Response(await response.text(), { status: response.status });
    }

    if (fault === 'lateRequest') world.lateRequests.push(deliverRequest);
    if (fault.endsWith('Request')) throw new Error(fault);
    const response = await deliverRequest();
    if (fault === 'lostResponse') throw new Error(fault);
    if (fault === 'lateResponse') await onLateResponse(phone);
    if (fault === 'killed') {
      // The process dies inside the transaction that stores the response, after its records are written.
      isKilled = true;
      database.exec(
        "create temp trigger if not exists kill before insert on preferences begin select raise(abort, 'killed'); end",
      );
    }
    return response;
  }

  async function startApp() {
    database.exec('drop trigger if exists kill');
    isKilled = false;
    phone.app = await createTestPhone({
      apiUrl: server.url,
      clock: { now: () => world.nowMs + clockOffsetMs },
      database: new SqliteDialect({ database }),
      generateId: random.nextId,
      network: { fetch: fetchWithFaults },
    });
    await phone.app.session.signIn(login);
  }

  phone.sync = async () => {
    try {
      await phone.app.sync();
    } catch (error) {
      if (isKilled) await startApp();
      else if (error.name !== 'TransportError') throw error;
    }
  };
  await startApp();
  return phone;
}
