import { buildBodyRecord, buildProfile } from '../support/entities';
import { expect, test } from './support/fixtures';

test.beforeEach(({ account: { profileId, seedRecords } }) =>
  seedRecords(async (writer) => {
    await writer.create(
      'profile',
      buildProfile({
        name: 'Lily',
        type: 'child',
        birthDate: '2014-05-02',
        heightsCm: { '2026-04-20': 150 },
      }),
    );
    await writer.create('bodyRecord', buildBodyRecord(profileId, { weightKg: 40.7 }));
    await writer.create('measureRecord', {
      profileId,
      measuredAt: '2026-05-03T08:00:00Z',
      parts: { waist: 80 },
    });
  }),
);

test('a record deleted from the filtered timeline comes back with Undo', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Records', 'tab');
  await phone.tap('Body', 'radio');
  await phone.tap(/Weight.*40.7 kg/);
  await phone.tap('Options for Reading');
  await phone.tap('Delete');
  await expect(phone.findText('No record matches')).toBeVisible();

  await phone.tap('Undo');
  await expect(phone.findByRole('button', /Weight.*40.7 kg/)).toBeVisible();
});

test('a reading moved to a child is judged by her height and percentile', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap(/^40.7 kg/);
  await expect(phone.findByRole('group', 'BMI')).toContainText('14.9▼ Low');
  await phone.tap('Not me');
  await phone.tap(/^Lily/);

  await expect(phone.findByRole('group', 'BMI')).toContainText('18.1● Normal');
  await expect(phone.findText(/^Percentile 50$/)).toBeVisible();
});

test('a record is marked in the timeline until it has synced', async ({ openHome }) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await phone.tap('Add weight');
  await phone.tap('Save');
  await phone.tap('Records', 'tab');
  await expect(phone.findByRole('img', 'Waiting to sync')).toHaveCount(1);

  await phone.setPanelSwitch('Airplane mode', false);
  await expect(phone.findByRole('img', 'Waiting to sync')).toHaveCount(0);
});
