import { SETTINGS_ID } from '@bht/domain/profiles';
import { buildBodyRecord } from '../support/entities';
import { expect, test } from './support/fixtures';

async function enterWeight(phone, text) {
  await phone.tap('Record now: Weight');
  await phone.type('Weight', text);
  await phone.tap('Save');
}

test('acceptance 7: 70 kg with a goal of 66 kg suggests 56 days', async ({ openHome, account }) => {
  await account.seedRecords((writer) =>
    writer.create('bodyRecord', buildBodyRecord(account.profileId)),
  );
  const phone = await openHome();
  await phone.tap(/^Set a goal weight/);
  await phone.type('Goal weight', '66');
  await phone.tap('Save');

  await expect(phone.findText('56 days at 0.5 kg a week')).toBeVisible();
});

test('a weight out of range gets the limits inline', async ({ openHome }) => {
  const phone = await openHome();
  await enterWeight(phone, '301');

  await expect(phone.page.getByRole('alert')).toHaveText('Enter a number from 0.5 kg to 300 kg.');
});

test('a weight saved offline survives a restart and syncs on reconnect', async ({
  openHome,
  account,
}) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await enterWeight(phone, '70');
  await expect(phone.findText('1 pending')).toBeVisible();

  await phone.page.reload();
  await expect(phone.findByRole('group', 'Weight')).toContainText('70.0 kg');
  await phone.setPanelSwitch('Airplane mode', false);
  await expect(phone.findText('1 pending')).toBeHidden();
  expect(await account.listRecords('bodyRecord')).toMatchObject([{ weightKg: 70 }]);
});

test('a weight takes three actions, and a large jump is confirmed first', async ({ openHome }) => {
  const phone = await openHome();
  await enterWeight(phone, '80');
  await expect(phone.findByRole('group', 'Weight')).toContainText('80.0 kg');
  expect(phone.actionCount).toBe(3);

  await phone.tap('Add weight');
  await phone.type('Weight', '25');
  await phone.tap('Save');
  await expect(phone.findText(/weighed 80.0 kg .* you entered 25.0 kg/)).toBeVisible();
  await phone.tap('Save anyway');
  await expect(phone.findByRole('group', 'Weight')).toContainText('25.0 kg');
});

test('editing a reading in pounds leaves its stored weight unchanged', async ({
  openHome,
  account,
}) => {
  await account.seedRecords(async (writer) => {
    await writer.upsert('settings', [{ id: SETTINGS_ID, weightUnit: 'lb' }]);
    await writer.create('bodyRecord', buildBodyRecord(account.profileId, { weightKg: 68.5 }));
  });
  const phone = await openHome();
  await phone.tap(/^151.0 lb/);
  await phone.tap('Edit');
  await phone.type('Body fat', '34');
  await phone.tap('Save');

  await expect(phone.findByRole('group', 'Body fat')).toContainText(/typed in.*34.0 %.*High/);
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ weightKg: 68.5, metrics: { bodyFatPct: 34 } }]);
});

test('a weight is back-dated by over a year in the calendar', async ({ openHome, account }) => {
  const phone = await openHome();
  await phone.page.clock.setSystemTime('2026-05-15T12:00:00Z');
  await phone.page.reload();
  await phone.tap('Record now: Weight');
  await phone.type('Weight', '70');
  await phone.tap('Date: Today');
  await phone.tap('Previous year');
  await phone.tap('Previous month');
  await phone.tap('Wednesday 30 April 2025', 'radio');
  await phone.tap('Save');

  await expect.poll(() => account.listRecords('bodyRecord')).toMatchObject([{ day: '2025-04-30' }]);
});
