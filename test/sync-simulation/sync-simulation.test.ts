import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { countPendingChanges } from '../../apps/mobile/src/data/sync/pending-changes';
import { createRandom } from '../../dev/sample-family/random';
import { buildProfile } from '../support/entities';
import { startTestServer } from '../support/test-server';
import { backUpAccount } from './account-backup';
import { createFaultyPhone } from './faulty-phone';
import { createOracle } from './oracle';
import { createUser } from './user-actions';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 36);
const STEP_COUNT = 70;
const YEAR_MS = 365 * 86_400_000;

const server = await startTestServer();
afterAll(() => server.stop());

async function syncUntilSettled(phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

async function runSimulation(seed) {
  const random = createRandom(seed);
  const oracle = createOracle();
  const performAction = createUser(random, oracle);
  const { login } = await server.signIn();
  const world = { nowMs: Date.UTC(2027, 0), hasFaults: false, lateRequests: [] };
  const phones = [];
  for (const clockOffsetMs of [0, YEAR_MS, -YEAR_MS]) {
    const phoneRandom = createRandom(random.nextInteger(1, 2 ** 31));
    phones.push(
      await createFaultyPhone({
        server,
        login,
        random: phoneRandom,
        clockOffsetMs,
        world,
        onLateResponse: performAction,
      }),
    );
  }
  await phones[0].app.store.write((writer) =>
    writer.upsert(
      'profile',
      range(5).map(() => buildProfile({ id: random.nextId() })),
    ),
  );
  await syncUntilSettled(phones);
  let restoreBackup = await backUpAccount(server.db, login.account.id);

  const weightedEvents = [
    [24, () => performAction(random.pickItem(phones))],
    [8, () => random.pickItem(phones).sync()],
    [3, () => Promise.all(phones.map((phone) => phone.sync()))],
    [2, () => world.lateRequests.shift()?.()],
    [1, async () => (restoreBackup = await backUpAccount(server.db, login.account.id))],
    [1, () => restoreBackup()],
  ];
  const events = weightedEvents.flatMap(([weight, event]) => Array(weight).fill(event));
  world.hasFaults = true;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    world.nowMs += random.nextInteger(0, 2);
    await random.pickItem(events)();
  }

  world.hasFaults = false;
  for (const deliverRequest of world.lateRequests) await deliverRequest();
  await syncUntilSettled(phones);
  return { phones, oracle };
}

test.each(range(1, SEED_COUNT + 1))(
  'seed %i: three phones converge and lose no write',
  async (seed) => {
    const { phones, oracle } = await runSimulation(seed);

    const states = [];
    for (const { app, refusedIds } of phones) {
      const records = await app.store.list('bodyRecord');
      const accepted = records.filter(({ id }) => !refusedIds.includes(id));
      expect(await countPendingChanges(app.store), 'only refused records stay pending').toBe(
        records.length - accepted.length,
      );
      states.push({ records: accepted, profiles: await app.store.list('profile') });
    }
    expect(states.slice(1), 'the phones diverged').toEqual([states[0], states[0]]);
    oracle.verifyRecords(states[0].records);
  },
);
