import { buildExerciseEntry, buildPlannedSet } from '../support/exercise-entities';
import { ADD_TO_SLOT, openPicker } from './support/diet';
import { expect, test } from './support/fixtures';

// The app captures `Date` at start, so it sees Playwright's clock only after a restart.
async function restartAt(phone, utcTime) {
  await phone.page.clock.setSystemTime(`${utcTime}:00Z`);
  await phone.page.reload();
  await phone.waitForHome();
}

test('picked food survives a restart after midnight, and keeps its day', async ({
  openHome,
  account,
}) => {
  const phone = await openHome({ timezoneId: 'UTC' });
  await restartAt(phone, '2026-05-15T23:50');
  await openPicker(phone);
  await phone.type('Quick kcal', '450');
  // This screen's queries queue behind the write of the draft.
  await phone.tap('My meals', 'radio');
  await phone.tap('New meal');
  await expect(phone.findByRole('button', 'Save meal')).toBeVisible();

  await restartAt(phone, '2026-05-16T07:00');
  await openPicker(phone);
  await expect(phone.findText('Your unsaved draft is back')).toBeVisible();
  await phone.tap(ADD_TO_SLOT);
  await expect
    .poll(() => account.listRecords('meal'))
    .toMatchObject([{ day: '2026-05-15', items: [{ nutrients: { kcal: 450 } }] }]);
});

test('a workout that midnight interrupted can be resumed', async ({ openHome, account }) => {
  const entry = buildExerciseEntry({
    profileId: account.profileId,
    date: '2026-05-15',
    sets: [buildPlannedSet(10)],
  });
  await account.seedRecords((writer) => writer.create('exerciseEntry', entry));
  const phone = await openHome({ timezoneId: 'UTC' });
  await restartAt(phone, '2026-05-16T00:05');
  await phone.openRoute('Exercise');
  await phone.tap('Resume');
  await expect(phone.findByRole('checkbox', /^Set 1/)).not.toBeChecked();
});
