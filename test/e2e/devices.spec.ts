import { readFile } from 'node:fs/promises';
import { buildBodyRecord, buildProfile } from '../support/entities';
import { expect, test } from './support/fixtures';

const selectScaleModel = (phone, name) =>
  phone.usePanel((panel) => panel.getByRole('radio', { name }).click());

const setScaleWeight = (phone, text) =>
  phone.usePanel((panel) => panel.getByLabel('Scale weight').fill(text));

const storeOnScale = (phone, weightKg, buttonName) =>
  phone.usePanel(async (panel) => {
    await panel.getByLabel('Scale weight').fill(String(weightKg));
    await panel.getByRole('button', { name: buttonName }).click();
  });

async function openDeviceSearch(phone) {
  await phone.tap('My', 'tab');
  await phone.tap(/^Paired devices/);
  await phone.tap('Add a device');
}

async function startFirstWeighIn(phone) {
  await phone.tap('Record now: Weight');
  await phone.tap('Measure with scale');
}

test('a paired scale saves a reading after one tap on a second phone', async ({
  openHome,
  account,
}) => {
  await account.seedRecords((writer) =>
    writer.create('bodyRecord', buildBodyRecord(account.profileId, { weightKg: 64 })),
  );
  const phone = await openHome();
  await selectScaleModel(phone, 'Renpho ES-26BB');
  await openDeviceSearch(phone);
  await phone.tap('Pair ES-26BB-B');
  await expect.poll(() => account.listRecords('device')).toHaveLength(1);
  const [{ id: deviceId }] = await account.listRecords('device');

  const secondPhone = await openHome();
  await selectScaleModel(secondPhone, 'Renpho ES-26BB');
  await secondPhone.tap('Measure with scale');
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ weightKg: 64 }, { weightKg: 64.2, impedanceOhm: 512, deviceId }]);
});

test('a device is renamed, forgotten and restored', async ({ openHome }) => {
  const phone = await openHome();
  await openDeviceSearch(phone);
  await phone.tap('Pair Smart tape');
  await phone.tap('Rename');
  await phone.type('Device name', 'Upstairs tape');
  await phone.tap('Save');
  await phone.tap('Forget this device');
  await expect(phone.findText('No devices yet')).toBeVisible();

  await phone.tap('Undo');
  await expect(phone.findByRole('button', /^Upstairs tape/)).toBeVisible();
});

test('a broadcast scale gives a weight and its late impedance', async ({ openHome, account }) => {
  const phone = await openHome();
  await selectScaleModel(phone, 'Xiaomi Mi 2');
  await startFirstWeighIn(phone);
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ weightKg: 64.2, impedanceOhm: 512 }]);
});

test('stored readings are filed, and the unclear ones are listed', async ({
  openHome,
  account,
}) => {
  const phone = await openHome();
  await selectScaleModel(phone, 'Xiaomi Mi 2');
  await storeOnScale(phone, 64.5, 'Store as yesterday');
  await storeOnScale(phone, 25, 'Store as yesterday');
  await storeOnScale(phone, 64.9, 'Store with clock unset');
  await openDeviceSearch(phone);
  await phone.tap('Pair MIBFS');
  await phone.tap('Get stored readings');
  await expect(phone.findText('3 new readings')).toBeVisible();
  await phone.tap('Done');

  await phone.tap(/^2 unclear readings/);
  await expect(phone.findByRole('group', 'Whose are these?')).toContainText('25.0 kg');
  await phone.tap(/^64.9 kg/);
  await phone.tap('Save');
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ weightKg: 64.5 }, { weightKg: 64.9 }]);
});

test("a scale's existing user is linked with its consent code", async ({ openHome, account }) => {
  const phone = await openHome();
  await selectScaleModel(phone, 'Beurer BF720');
  await startFirstWeighIn(phone);
  await phone.tap('Use ANN');
  await phone.tap('Enter the code');
  await phone.type('Code', '1234');
  await phone.tap('Save');
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ weightKg: 64.2, metrics: { bodyFatPct: 24.1 } }]);
});

test('an unknown device says so and gives a capture', async ({ openHome }) => {
  const phone = await openHome();
  await selectScaleModel(phone, 'Unsupported');
  await openDeviceSearch(phone);
  await phone.tap(/^Acme Scale/);
  await expect(phone.findText('This device is not supported yet')).toBeVisible();
  await expect(phone.findText('6 messages recorded')).toBeVisible();

  const download = phone.page.waitForEvent('download');
  await phone.tap('Share capture');
  const captures = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(captures.at(-1).hex).toContain('7e1914');
});

test.describe('an account whose first profile is a pet', () => {
  test.use({ seedsProfile: false });

  /** Opens the first step of a pet's weigh-in, with 64.2 kg on the scale. */
  async function startInArmsWeighIn(phone) {
    await setScaleWeight(phone, '');
    await startFirstWeighIn(phone);
    await expect(phone.findByRole('button', 'Try again')).toBeVisible();
    await setScaleWeight(phone, '64.2');
    await phone.tap('Weigh in someone’s arms');
  }

  test.beforeEach(({ account }) =>
    account.seedRecords((writer) =>
      writer.create('profile', buildProfile({ name: 'Milo', type: 'pet' })),
    ),
  );

  test("a pet is weighed in someone's arms", async ({ openHome, account }) => {
    const phone = await openHome();
    await startInArmsWeighIn(phone);
    await expect(phone.findByRole('button', 'Next')).toBeVisible();
    await setScaleWeight(phone, '68.5');
    await phone.tap('Next');
    await expect.poll(() => account.listRecords('bodyRecord')).toMatchObject([{ weightKg: 4.3 }]);
  });

  test('an in-arms weigh-in asks for a decimal point that the scale does not send', async ({
    openHome,
    account,
  }) => {
    const phone = await openHome();
    await selectScaleModel(phone, 'Fitdays Swan');
    await startInArmsWeighIn(phone);
    await expect(phone.findText('What does your scale show?')).toBeVisible();
    await setScaleWeight(phone, '74.2');
    await phone.tap('6.42 kg');
    await expect.poll(() => account.listRecords('bodyRecord')).toMatchObject([{ weightKg: 1 }]);
  });
});
