import { afterAll, describe, expect, test } from 'vitest';
import { checkHabits, undoChecks } from '../apps/mobile/src/features/habits/checks/commands';
import { loadHabitProgress } from '../apps/mobile/src/features/habits/load-habits';
import { createEmailAddress } from './support/api-client';
import { createSignedInPhone } from './support/test-phone';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

/** A new account that has a habit with count 3. */
async function createAccount() {
  const email = createEmailAddress();
  const api = await server.signIn(email);
  const { body: profile } = await api.post('/profiles', { name: 'Maya', type: 'self' });
  const { body: habit } = await api.post('/habits', {
    profileId: profile.id,
    title: 'Walk',
    count: 3,
  });
  return {
    api,
    email,
    habit,
    habitUrl: `/habits/${habit.id}`,
    postCheck: (date, fields) => api.post('/habit-checks', { habitId: habit.id, date, ...fields }),
  };
}

describe('two offline phones that check a habit of count 3', () => {
  async function checkOffline({ email, habit }, localTime) {
    const phone = await createSignedInPhone(server, email, {
      clock: { now: () => Date.parse(localTime) },
    });
    await phone.sync();
    await checkHabits(phone, { habitIds: [habit.id] });
    return phone;
  }

  async function syncAndCount({ habit }, phones) {
    for (const phone of [...phones, ...phones]) await phone.sync();
    const range = { from: '2026-05-15', to: '2026-05-16' };
    const progressLists = await Promise.all(
      phones.map(({ store }) => loadHabitProgress(store, { ids: [habit.id] }, range)),
    );
    return progressLists.flat().map(({ count }) => count);
  }

  test.each([
    ['the same day', '2026-05-15T20:00', 4],
    ['different days', '2026-05-16T08:00', 5],
  ])('on %s (%s) reach %i', async (_description, secondTime, expected) => {
    const account = await createAccount();
    const phones = [
      await checkOffline(account, '2026-05-15T08:00'),
      await checkOffline(account, secondTime),
    ];
    expect(await syncAndCount(account, phones)).toEqual([expected, expected]);
  });

  test('keep a check that is later than an undo on the other phone', async () => {
    const account = await createAccount();
    const first = await checkOffline(account, '2026-05-15T08:00');
    await undoChecks(first, {
      habitIds: [account.habit.id],
      day: '2026-05-15',
      checkedOn: '2026-05-15',
    });
    const second = await checkOffline(account, '2026-05-15T20:00');
    expect(await syncAndCount(account, [first, second])).toEqual([4, 4]);
  });
});

describe('REST', () => {
  test('count and lastDoneOn are derived from the done checks', async () => {
    const { api, habitUrl, postCheck } = await createAccount();
    await postCheck('2026-05-14');
    await postCheck('2026-05-15', { done: false });
    expect((await api.get(habitUrl)).body).toMatchObject({ count: 4, lastDoneOn: '2026-05-14' });
  });

  test('a second check of one day is refused', async () => {
    const { postCheck } = await createAccount();
    await postCheck('2026-05-15');
    expect((await postCheck('2026-05-15')).status).toBe(409);
  });

  test('sending a habit back unchanged keeps its count', async () => {
    const { api, habitUrl, postCheck } = await createAccount();
    await postCheck('2026-05-15');
    const { body } = await api.get(habitUrl);
    expect((await api.patch(habitUrl, body)).body.count).toBe(4);
  });

  test('a count below the number of checks is refused', async () => {
    const { api, habitUrl, postCheck } = await createAccount();
    await postCheck('2026-05-15');
    expect(await api.patch(habitUrl, { count: 0 })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('at least 1') },
    });
  });

  test("the spec's check-off, a new count with lastDoneOn, counts the day once", async () => {
    const { api, habitUrl, postCheck } = await createAccount();
    const patch = { count: 4, lastDoneOn: '2026-05-15' };
    expect((await api.patch(habitUrl, patch)).body).toMatchObject(patch);
    expect((await postCheck('2026-05-15')).status).toBe(409);
  });

  test.each(['2026-05-14', '2999-01-01'])(
    'lastDoneOn %s is refused after a check on 2026-05-15',
    async (lastDoneOn) => {
      const { api, habitUrl, postCheck } = await createAccount();
      await postCheck('2026-05-15');
      expect(await api.patch(habitUrl, { lastDoneOn })).toMatchObject({
        status: 400,
        body: { message: expect.stringMatching(/^lastDoneOn: /) },
      });
    },
  );

  test("deleting a habit deletes its checks, and no other habit's", async () => {
    const { api, habit, habitUrl, postCheck } = await createAccount();
    await postCheck('2026-05-15');
    const { body: otherHabit } = await api.post('/habits', {
      profileId: habit.profileId,
      title: 'Read',
      lastDoneOn: '2026-05-15',
    });
    await api.delete(habitUrl);
    expect((await api.get('/habit-checks')).body.items).toMatchObject([{ habitId: otherHabit.id }]);
  });

  test('a moved habit keeps its count when its previous owner is deleted', async () => {
    const { api, habit, habitUrl, postCheck } = await createAccount();
    await postCheck('2026-05-15');
    const { body: spouse } = await api.post('/profiles', { name: 'Sam', type: 'spouse' });
    await api.patch(habitUrl, { profileId: spouse.id });
    await api.delete(`/profiles/${habit.profileId}`);
    expect((await api.get(habitUrl)).body.count).toBe(4);
  });

  test('the date of a check cannot be changed', async () => {
    const { api, postCheck } = await createAccount();
    const { body: check } = await postCheck('2026-05-15');
    expect((await api.patch(`/habit-checks/${check.id}`, { date: '2026-05-14' })).status).toBe(400);
  });

  test('weekday 0 is stored as ISO Sunday', async () => {
    const { api, habitUrl } = await createAccount();
    expect((await api.patch(habitUrl, { reminderDays: [6, 0] })).body.reminderDays).toEqual([6, 7]);
  });
});
