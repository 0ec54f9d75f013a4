import { SETTINGS_ID } from '@bht/domain/profiles';
import { addDays, getLocalDay } from '@bht/domain/time';
import { buildBodyRecord } from '../support/entities';
import { buildExerciseEntry, buildPlannedSet, buildSet } from '../support/exercise-entities';
import { expect, test } from './support/fixtures';

const findSet = (phone, number) => phone.findByRole('checkbox', new RegExp(`^Set ${number} `));
const openExercise = (phone) => phone.tap(/^Exercise/);

function seedSquats(account, sets, dayOffset = 0) {
  const date = addDays(getLocalDay(Date.now()), dayOffset);
  const entry = buildExerciseEntry({ profileId: account.profileId, date, sets });
  return account.seedRecords((writer) => writer.upsert('exerciseEntry', [entry]));
}

async function pickExercise(phone, name) {
  await phone.type('Search exercises', name);
  await phone.findByRole('group', 'Exercises').getByText(name, { exact: true }).click();
}

async function logHalfHourRun(phone) {
  await phone.tap('Record now: Exercise');
  await pickExercise(phone, 'Running');
  await phone.type('Duration (min)', '30');
  await phone.tap('Log as done');
}

test('30 minutes at MET 8 are 280 kcal at 70 kg, on Home and in Records', async ({
  account,
  openHome,
}) => {
  await account.seedRecords((writer) =>
    writer.create('bodyRecord', buildBodyRecord(account.profileId, { weightKg: 70 })),
  );
  const phone = await openHome();
  await logHalfHourRun(phone);

  await expect(phone.findByRole('group', 'Exercise')).toContainText('30 min280 kcal');
  await phone.tap('Records', 'tab');
  await expect(phone.findByRole('button', /Running 280 kcal/)).toBeVisible();
});

test('30 minutes at MET 8 are 240 kcal with no weight, and the day says so', async ({
  openHome,
}) => {
  const phone = await openHome();
  await logHalfHourRun(phone);
  await openExercise(phone);

  await expect(phone.findByRole('group', 'Day totals')).toContainText('240 kcal');
  await expect(phone.findText('kcal assume 60.0 kg')).toBeVisible();
});

test('a routine is built, started, resumed after a restart and ticked off', async ({
  openHome,
}) => {
  const phone = await openHome();
  await openExercise(phone);
  await phone.tap('Routines', 'radio');
  await phone.tap('New routine');
  await phone.type('Name', 'Push day');
  for (const name of ['Push-up', 'Plank']) {
    await phone.tap('Add exercise');
    await pickExercise(phone, name);
  }
  await phone.tap('Endurance', 'radio');
  await phone.tap('Save routine');
  await phone.tap('Start Push day');
  await phone.tap('Set 1 · 20 reps', 'checkbox');
  await expect(findSet(phone, 1)).toBeChecked();

  await phone.page.reload();
  await expect(phone.findByRole('group', 'Exercise')).toContainText('1 of 3 done');
  await openExercise(phone);
  await expect(phone.findByRole('group', 'Day totals')).toContainText('≈2 min');
  await phone.tap('Mark all done');
  await expect(phone.findByRole('group', 'Day totals')).toContainText('≈5 min');
});

test('sets are prefilled from last time, and a heavier one is a personal best', async ({
  account,
  openHome,
}) => {
  await seedSquats(account, [buildSet(8, 16), buildSet(6, 16)], -2);
  const phone = await openHome();
  await phone.tap('Record now: Exercise');
  await phone.tap(/^Goblet squat/);
  await phone.type('Set 1 weight', '18,25');
  await phone.tap('Plan it');
  await phone.tap('Set 1 · 8 reps at 18.25 kg', 'checkbox');

  await expect(findSet(phone, 1)).toHaveAccessibleName(/Personal best$/);
  await expect(findSet(phone, 2)).toHaveAccessibleName('Set 2 · 6 reps at 18.25 kg');
});

test('bad reps, loads and durations get inline messages', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Record now: Exercise');
  await pickExercise(phone, 'Leg press');
  await phone.tap('Remove set 3');
  await phone.type('Set 2 reps', '-3');
  await phone.type('Set 2 weight', '5000');
  await phone.tap('Log as done');
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Weight: Enter a number from 0 kg to 800 kg.',
    'Reps: Enter a whole number from 1 to 500.',
    'Weight: Enter a number from 0 kg to 800 kg.',
  ]);

  await phone.tap('Duration', 'radio');
  await phone.tap('Log as done');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter a time from 1 second to 24 hours.');
});

test('a custom exercise is created from a search and logged', async ({ openHome }) => {
  const phone = await openHome();
  await openExercise(phone);
  await phone.tap('Add exercise');
  await phone.type('Search exercises', 'Padel');
  await phone.tap('Create an exercise');
  await phone.tap('Sports', 'radio');
  await phone.tap('Arms', 'checkbox');
  await phone.tap('Save');
  await phone.tap('45 min', 'radio');
  await phone.tap('Log as done');

  await expect(phone.findByRole('group', 'Padel')).toContainText('45 min · 315 kcal');
  await expect(phone.findByRole('img', 'Arms: 45 min')).toBeVisible();
});

test('the week names the missed parts and leads to an editable history', async ({
  account,
  openHome,
}) => {
  await seedSquats(account, [buildSet(8, 16)], -1);
  const phone = await openHome();
  await openExercise(phone);
  await phone.tap('Week', 'radio');
  await expect(phone.findText(/7 days: Chest, Back, Shoulders, Arms, Abdomen$/)).toBeVisible();

  await phone.tap(/^Goblet squat/);
  await expect(phone.findByRole('img', /^Heaviest set graph/)).toBeVisible();
  await phone.tap(/^Yesterday/);
  await phone.type('Set 1 reps', '9');
  await phone.tap('Save');
  await expect(phone.findByRole('group', 'Personal best')).toContainText('9 reps at 16 kg');
});

test('the rest timer counts down from a tick and ends with a haptic', async ({
  account,
  openHome,
}) => {
  await seedSquats(account, [buildPlannedSet(10), buildPlannedSet(10)]);
  const phone = await openHome();
  const tickMs = Date.now();
  await phone.page.clock.setFixedTime(tickMs);
  await phone.page.reload();
  await openExercise(phone);
  await phone.tap('Rest timer');
  await phone.tap('0:30', 'radio');
  await findSet(phone, 1).click();
  await expect(phone.findByRole('button', 'Rest 0:30')).toBeVisible();

  await phone.page.clock.setFixedTime(tickMs + 30_000);
  await expect(phone.findByRole('button', 'Rest timer')).toBeVisible();
  await phone.usePanel((panel) => expect(panel).toContainText('Played a haptic'));
});

test('two offline phones tick different sets of one exercise, and both are kept', async ({
  account,
  openHome,
}) => {
  await seedSquats(account, [buildPlannedSet(10), buildPlannedSet(10), buildPlannedSet(10)]);
  const phones = [await openHome(), await openHome()];
  for (const [index, phone] of phones.entries()) {
    await expect(phone.findByRole('group', 'Exercise')).toContainText('0 of 3 done');
    await phone.setPanelSwitch('Airplane mode', true);
    await openExercise(phone);
    await findSet(phone, index + 1).click();
    await expect(phone.findByRole('group', 'Goblet squat')).toContainText('1 of 3 sets');
  }

  for (const phone of phones) await phone.setPanelSwitch('Airplane mode', false);
  await expect
    .poll(async () =>
      (await account.listRecords('exerciseEntry'))[0].sets.map(({ planned }) => !planned),
    )
    .toEqual([true, true, false]);
  for (const phone of phones) {
    await phone.page.reload();
    await expect(phone.findByRole('group', 'Exercise')).toContainText('2 of 3 done');
  }
});

test('a load that could be one pound or a thousand is explained', async ({ openHome, account }) => {
  await account.seedRecords((writer) =>
    writer.upsert('settings', [{ id: SETTINGS_ID, weightUnit: 'lb' }]),
  );
  const phone = await openHome();
  await phone.tap('Record now: Exercise');
  await pickExercise(phone, 'Goblet squat');
  await phone.type('Set 1 weight', '1,000');
  await phone.tap('Log as done');

  await expect(phone.page.getByRole('alert').first()).toContainText('thousand');
});
