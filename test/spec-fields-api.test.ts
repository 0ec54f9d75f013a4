import { afterAll, expect, test } from 'vitest';
import { createEmailAddress } from './support/api-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

const FOOD = {
  name: 'Rice cracker',
  kcalPer100g: 390,
  carbsPer100g: 82,
  proteinPer100g: 8,
  fatPer100g: 3,
  servingG: 9,
  barcode: '4006381333931',
  source: 'manual',
  favorite: true,
};

const api = await server.signIn(createEmailAddress());
const profileId = (await api.post('/profiles', { name: 'Maya', type: 'self' })).body.id;
const items = [{ foodId: (await api.post('/foods', FOOD)).body.id, grams: 150 }];
const date = '2026-05-02';

test.each([
  [
    'custom-exercises',
    { name: 'Log carry', group: 'strength', bodyParts: ['back', 'legs'], met: 6, custom: true },
  ],
  [
    'exercise-entries',
    { profileId, date, defId: 'goblet-squat', sets: [{ reps: 10, weightKg: 16 }, { reps: 8 }] },
  ],
  [
    'exercise-entries',
    {
      profileId,
      date,
      defId: 'jump-rope',
      sets: [],
      durationSec: 600,
      jumps: 1200,
      mode: 'timer',
      kcal: 118,
    },
  ],
  [
    'routines',
    {
      profileId,
      name: 'Legs',
      purpose: 'Ski season',
      goal: 'A full day on the slopes',
      items: [{ defId: 'goblet-squat', sets: 3, reps: 10, weightKg: 16 }],
    },
  ],
  ['foods', FOOD],
  ['meals', { profileId, slot: 'lunch', eatenAt: `${date}T12:30:00Z`, items, satiety: 4 }],
  ['my-meals', { accountId: api.login.account.id, name: 'Desk lunch', items }],
  [
    'emotion-entries',
    {
      profileId,
      at: `${date}T18:15:00Z`,
      tags: ['calm', 'tired'],
      intensity: 2,
      memo: 'Long day.',
    },
  ],
  [
    'habits',
    {
      profileId,
      templateId: 'daily-walk',
      title: 'Walk',
      icon: 'walk',
      reminderDays: [1, 3],
      reminderTime: '07:30',
      count: 3,
      lastDoneOn: date,
    },
  ],
])("POST /%s takes and returns the spec's fields (%#)", async (path, fields) => {
  expect(await api.post(`/${path}`, fields)).toMatchObject({ status: 201, body: fields });
});
