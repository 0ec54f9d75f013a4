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
