import { addDays, createTimestampAt, getLocalDay } from '@bht/domain/time';
import { range } from 'es-toolkit';
import { loadSampleFamily } from '../../dev/sample-family';
import { buildBodyRecord } from '../support/entities';
import { expect, test } from './support/fixtures';

const getTimestampDaysAgo = (dayCount) =>
  createTimestampAt(addDays(getLocalDay(Date.now()), -dayCount), '00:00');

const addReading =
  (metrics, dayCount = 0) =>
  (writer, profileId) =>
    writer.create(
      'bodyRecord',
      buildBodyRecord(profileId, { metrics, measuredAt: getTimestampDaysAgo(dayCount) }),
    );

const addSadDays = (dayCounts) => async (writer, profileId) => {
  for (const at of dayCounts.map(getTimestampDaysAgo))
    await writer.create('emotionEntry', { profileId, at, tags: ['sad'], intensity: 3 });
};

// For a woman of 30 at 165 cm, body fat is high from 33 % and muscle is low under 37.05 kg.
const BOUNDARIES = [
  {
    card: 'Aerobic',
    reason: 'Body fat is above',
    outside: addReading({ bodyFatPct: 32.9 }, 1),
    inside: addReading({ bodyFatPct: 33 }),
  },
  {
    card: 'Strength',
    reason: 'Muscle is below',
    outside: addReading({ muscleKg: 37.1 }, 1),
    inside: addReading({ muscleKg: 37 }),
  },
  {
    card: 'Meditation',
    reason: '3 of the last 7 days',
    outside: addSadDays([0, 1, 7]),
    inside: addSadDays([6]),
  },
];

async function seedWomanOf30(account, addRecords) {
  await account.seedRecords(async (writer) => {
    await writer.update('profile', account.profileId, {
      birthDate: addDays(getLocalDay(Date.now()), -11_000),
    });
    await addRecords(writer, account.profileId);
  });
}

for (const { card, reason, outside, inside } of BOUNDARIES) {
  test(`the ${card} card appears only from its boundary`, async ({ openHome, account }) => {
    await seedWomanOf30(account, outside);
    const phone = await openHome();
    await expect(phone.findText('Links between records')).toBeVisible();
    await expect(phone.findByRole('group', card)).toBeHidden();

    await seedWomanOf30(account, inside);
    await phone.page.reload();
    await expect(phone.findByRole('group', card)).toContainText(reason);
  });
}

test('a reading older than 30 days gives no card', async ({ openHome, account }) => {
  await seedWomanOf30(account, addReading({ bodyFatPct: 34 }, 30));
  await seedWomanOf30(account, addSadDays(range(3)));
  const phone = await openHome();
  await expect(phone.findByRole('group', 'Meditation')).toBeVisible();
  await expect(phone.findByRole('group', 'Aerobic')).toBeHidden();
});

test('a card leads to its activity and can be dismissed', async ({ openHome, account }) => {
  await seedWomanOf30(account, addReading({ bodyFatPct: 34 }));
  const phone = await openHome();
  await phone.tap(/^(Add to today|Start the habit)$/);
  await phone.closeRoute();
  await phone.tap('Dismiss for a week');
  await expect(phone.findByRole('group', 'Aerobic')).toBeHidden();
});

test.describe('the sample family', () => {
  test.use({ seedsProfile: false });

  test('the goal screen gives an energy range', async ({ openHome, account }) => {
    await loadSampleFamily(account.store, {
      seed: 1,
      profileCount: 1,
      yearCount: 0.3,
      nowMs: Date.now(),
    });
    await account.listRecords('profile');
    const phone = await openHome();
    await phone.tap(/^Goal 66/);
    await expect(phone.findByRole('group', 'Energy you use')).toContainText(
      /\d{4}–\d{4} kcal a day/,
    );
  });
});
