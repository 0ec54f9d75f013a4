import { buildBodyRecord } from '../support/entities';
import { expect, test } from './support/fixtures';

async function openScaleMeasure(phone) {
  await phone.tap('Record now: Weight');
  await phone.tap('Measure with scale');
}

const setScaleBehavior = (phone, name) =>
  phone.usePanel((panel) =>
    panel.getByRole('radiogroup', { name: 'Scale behavior' }).getByRole('radio', { name }).click(),
  );

test.describe('the first phone of an account', () => {
  test.use({ seedsProfile: false });

  test('acceptance 3: the sample message gives a banded reading that is sent to the health platform', async ({
    openPhone,
    account,
  }) => {
    const phone = await openPhone();
    await phone.signIn(account.email);
    await phone.createFirstProfile();
    await openScaleMeasure(phone);

    await expect(phone.findText('Also sent to Health')).toBeVisible();
    await expect(phone.findText('64.2 kg')).toBeVisible();
    await expect(phone.findByRole('group', 'Body fat')).toContainText(/24\.1 %.*Normal/);
    await expect(phone.findByRole('group', 'Muscle')).toContainText(/45\.3 kg.*High/);
    await expect
      .poll(() => account.listRecords('bodyRecord'))
      .toMatchObject([
        { weightKg: 64.2, impedanceOhm: 512, source: 'scale', syncedToHealth: true },
      ]);
  });
});

test('acceptance 11: denied Bluetooth offers Settings and manual entry', async ({ openHome }) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Allow Bluetooth', false);
  await openScaleMeasure(phone);

  await phone.tap('Open Settings');
  await phone.usePanel((panel) => expect(panel).toContainText('Opened Settings'));
  await phone.tap('Enter weight by hand');
  await phone.type('Weight', '72,5');
  await phone.tap('Save');
  await expect(phone.findByRole('group', 'Weight')).toContainText('72.5 kg');
});

test('a second phone shows the reading', async ({ openHome, account }) => {
  await openScaleMeasure(await openHome());
  await expect.poll(() => account.listRecords('bodyRecord')).toHaveLength(1);

  const secondPhone = await openHome();
  await expect(secondPhone.findByRole('group', 'Weight')).toContainText('64.2 kg');
});

test('a scan ends after 20 seconds with "Device not found"', async ({ openHome }) => {
  const phone = await openHome();
  await setScaleBehavior(phone, 'Switched off');
  await phone.page.clock.install();
  await openScaleMeasure(phone);
  await expect(phone.findText('Looking for your scale')).toBeVisible();

  // The timeout starts only once the drivers have loaded, which nothing on screen shows.
  await expect
    .poll(async () => {
      await phone.page.clock.fastForward(20_000);
      return phone.findText('Device not found').count();
    })
    .toBe(1);
});

test('a reading that drops mid-way is discarded', async ({ openHome }) => {
  const phone = await openHome();
  await setScaleBehavior(phone, 'Drops');
  await openScaleMeasure(phone);
  await expect(phone.findText('The connection dropped')).toBeVisible();

  await phone.tap('Close');
  await expect(phone.findByRole('button', 'Record now: Weight')).toBeVisible();
});

test('a repeated reading within 60 seconds is merged', async ({ openHome, account }) => {
  const phone = await openHome();
  await openScaleMeasure(phone);
  await phone.tap('Done');
  await phone.usePanel((panel) => panel.getByLabel('Scale weight').fill('64.3'));
  await phone.tap('Measure with scale');

  await expect.poll(() => account.listRecords('bodyRecord')).toMatchObject([{ weightKg: 64.3 }]);
});

test('Undo removes the reading', async ({ openHome }) => {
  const phone = await openHome();
  await openScaleMeasure(phone);
  await phone.tap('Undo');

  await expect(phone.findByRole('button', 'Record now: Weight')).toBeVisible();
});

test('a scale that sends no decimal point is saved with the confirmed weight', async ({
  openHome,
}) => {
  const phone = await openHome();
  await phone.usePanel((panel) => panel.getByRole('radio', { name: 'Fitdays Swan' }).click());
  await openScaleMeasure(phone);
  await phone.tap('6.4 kg');
  await phone.tap('Done');

  await expect(phone.findByRole('group', 'Weight')).toContainText('6.4 kg');
});

test('signing out warns about a reading that has no owner', async ({ openHome, account }) => {
  const record = buildBodyRecord(account.profileId, { weightKg: 110 });
  await account.seedRecords((writer) => writer.create('bodyRecord', record));
  const phone = await openHome();
  await phone.tap('Measure with scale');
  await expect(phone.findText('Whose reading is this?')).toBeVisible();
  await phone.tap('Close');
  await phone.tap('My', 'tab');
  await phone.tap('Sign out');

  await expect(phone.findText('A scale reading waits on Home')).toBeVisible();
});
