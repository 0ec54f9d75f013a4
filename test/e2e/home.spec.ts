import { loadSampleFamily } from '../../dev/sample-family';
import { buildBodyRecord } from '../support/entities';
import { expect, test } from './support/fixtures';

/** Opens Home on Friday 15 May 2026, with one weight on each day of `weightsByDay`. */
async function openHomeWithWeights({ openHome, account }, weightsByDay) {
  await account.seedRecords(async (writer) => {
    for (const [day, weightKg] of Object.entries(weightsByDay)) {
      const measuredAt = `${day}T07:00:00Z`;
      await writer.create(
        'bodyRecord',
        buildBodyRecord(account.profileId, { measuredAt, weightKg }),
      );
    }
  });
  const phone = await openHome({ timezoneId: 'UTC' });
  await phone.page.clock.setSystemTime('2026-05-15T12:00:00Z');
  await expect(phone.findText('Today, Fri 15 May')).toBeVisible();
  return phone;
}

test('a picked day shows the latest weight up to it, with its date', async ({
  openHome,
  account,
}) => {
  const phone = await openHomeWithWeights(
    { openHome, account },
    { '2026-05-11': 71, '2026-05-15': 70 },
  );
  await phone.tap('Wednesday 13 May', 'radio');

  await expect(phone.findByRole('group', 'Weight')).toContainText(/Mon 11 May.*71.0 kg/);
});

test('a goal within 0.3 kg of the weight is reached', async ({ openHome, account }) => {
  const phone = await openHomeWithWeights({ openHome, account }, { '2026-05-15': 66.4 });
  await phone.tap(/^Set a goal weight/);
  await phone.type('Goal weight', '66.1');
  await phone.tap('Save');

  await expect(phone.findText('Goal reached')).toBeVisible();
});

test('the weekly review names what is out of band and what changed', async ({
  openHome,
  account,
}) => {
  const phone = await openHomeWithWeights(
    { openHome, account },
    { '2026-05-05': 71, '2026-05-15': 70 },
  );
  await phone.tap(/^Weekly review/);

  await expect(phone.findByRole('group', 'Health status')).toContainText('BMI25.7▲ High');
  await expect(phone.findByRole('group', 'What changed')).toContainText(
    '−1.0 kg on the week before',
  );
});

test.describe('with the sample family', () => {
  test.use({ seedsProfile: false });

  test('each card opens its detail screen', async ({ openHome, account }) => {
    await loadSampleFamily(account.store, {
      seed: 1,
      profileCount: 1,
      yearCount: 0.05,
      nowMs: Date.now(),
    });
    await account.sync();
    const phone = await openHome();

    for (const [cardName, heading] of [
      [/^\d+\.\d kg/, 'Reading'],
      [/^Goal /, 'Weight goal'],
      [/^Diet/, 'Diet'],
      [/^Exercise/, 'Exercise'],
      [/^Mood/, 'Mood'],
      [/^Measurements/, 'Measurements'],
      [/to look for links/, 'Links between records'],
    ]) {
      await phone.tap(cardName);
      await expect(phone.findByRole('heading', heading)).toBeVisible();
      await phone.closeRoute();
    }
  });
});
