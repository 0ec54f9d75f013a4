import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const CUSTOM_EXERCISE = { name: 'Log carry', group: 'strength', bodyParts: ['back'], met: 6 };

const server = await startTestServer();
afterAll(() => server.stop());

let api, profileId;
beforeEach(async () => {
  api = await server.signIn();
  profileId = (await api.post('/profiles', { name: 'Maya', type: 'self' })).body.id;
});

const postEntry = (fields) =>
  api.post('/exercise-entries', {
    profileId,
    date: '2026-05-02',
    defId: 'running',
    durationSec: 1800,
    ...fields,
  });

test('the catalogue is listed with its codes and METs', async () => {
  const { body } = await api.get('/exercises');
  expect(body.items.length).toBeGreaterThanOrEqual(240);
  expect(body.items).toContainEqual(
    expect.objectContaining({ id: 'running', compendiumCode: '12150', met: 8, custom: false }),
  );
});

test('kcal use 60 kg while no weight is recorded', async () => {
  expect((await postEntry()).body.kcal).toBe(240);
});

test('kcal use the latest weight on or before the day', async () => {
  for (const [weightKg, measuredAt] of [
    [70, '2026-05-01T20:00:00Z'],
    [72, '2026-05-01T07:00:00Z'],
    [68, '2026-05-03T07:00:00Z'],
  ])
    await api.post('/body-records', { profileId, weightKg, measuredAt });
  expect((await postEntry()).body).toMatchObject({ bodyWeightKg: 70, kcal: 280 });
});

test('an entry keeps its MET when its custom exercise changes', async () => {
  const { body: exercise } = await api.post('/custom-exercises', CUSTOM_EXERCISE);
  const { body: entry } = await postEntry({ defId: exercise.id });
  await api.patch(`/custom-exercises/${exercise.id}`, { met: 12 });
  const { body } = await api.patch(`/exercise-entries/${entry.id}`, { durationSec: 3600 });
  expect(body).toMatchObject({ name: 'Log carry', met: 6, kcal: 360 });
});

test("another account's custom exercise is not found", async () => {
  const otherApi = await server.signIn();
  const { body: exercise } = await otherApi.post('/custom-exercises', CUSTOM_EXERCISE);
  expect((await postEntry({ defId: exercise.id })).status).toBe(404);
});

test.each([
  ['neither sets nor a duration', { durationSec: undefined }],
  ['negative reps', { sets: [{ reps: -1 }] }],
  ['an absurd load', { sets: [{ reps: 5, weightKg: 5000 }] }],
])('an entry with %s is refused', async (_name, fields) => {
  expect((await postEntry(fields)).status).toBe(400);
});

test.each([
  ['sets without reps', { defId: 'push-up', sets: 3 }, 400],
  ['an unknown exercise', { defId: 'no-such-lift', sets: 3, reps: 5 }, 404],
])('a routine item with %s is refused', async (_name, item, expectedStatus) => {
  const { status } = await api.post('/routines', { profileId, name: 'Push', items: [item] });
  expect(status).toBe(expectedStatus);
});
