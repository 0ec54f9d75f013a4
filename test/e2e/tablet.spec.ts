import { buildBodyRecord, buildProfile } from '../support/entities';
import { expect, test } from './support/fixtures';

test('a half-typed weight survives splitting the screen', async ({ openHome }) => {
  const phone = await openHome();
  await phone.switchToTablet();
  await expect(phone.findText('No reading yet')).toBeVisible();
  await phone.tap('Record now: Weight');
  await phone.type('Weight', '72,5');
  await phone.page.setViewportSize({ width: 500, height: 820 });
  await phone.tap('Save');

  await expect(phone.findByRole('group', 'Weight')).toContainText('72.5 kg');
});

test('the Records filter survives rotating to two panes', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Records', 'tab');
  await phone.tap('Body', 'radio');
  await phone.switchToTablet();

  await expect(phone.findByRole('radio', 'Body')).toBeChecked();
});

test('the shop category survives rotating to two panes', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Discover', 'tab');
  await phone.tap('Shop', 'radio');
  await phone.tap('Yoga', 'radio');
  await phone.switchToTablet();

  await expect(phone.findByRole('radio', 'Yoga')).toBeChecked();
});

test('the list pane replaces an edited form only after asking', async ({ openHome, account }) => {
  await account.seedRecords((writer) =>
    writer.create('bodyRecord', buildBodyRecord(account.profileId)),
  );
  const phone = await openHome();
  await phone.switchToTablet();
  await phone.tap('Edit reading');
  await phone.type('Body fat', '24');
  await phone.tap('See trend');
  await phone.tap('Keep editing');
  await expect(phone.findByRole('textbox', 'Body fat')).toHaveValue('24');

  await phone.tap('See trend');
  await phone.tap('Discard');
  await expect(phone.findByRole('heading', 'Trend')).toBeVisible();
});

test('switching from a pet to an adult ends a weigh-in in arms', async ({ openHome, account }) => {
  await account.seedRecords((writer) =>
    writer.create('profile', buildProfile({ name: 'Miso', type: 'pet' })),
  );
  const phone = await openHome();
  await phone.usePanel((panel) => panel.getByRole('textbox', { name: 'Scale weight' }).fill(''));
  await phone.tap('Maya: switch profile');
  await phone.tap(/Miso/);
  await phone.switchToTablet();
  await phone.openRoute('ScaleMeasure');
  await phone.tap('Weigh in someone’s arms');
  await phone.tap('Miso: switch profile');
  await phone.tap(/Maya/);

  await expect(phone.findText('Weighing Maya')).toBeVisible();
  await expect(phone.findText('Step on the scale')).toBeVisible();
});
