import { createTimestamp } from '@bht/domain/time';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { createEmailAddress, signInByEmail } from '../support/api-client';
import { buildBodyRecord, buildProfile } from '../support/entities';
import { uploadTestPhoto } from '../support/images';
import { buildWeightCsv, IMPORT_SAMPLES, toFile } from '../support/import-samples';
import { expect, test } from './support/fixtures';
import { pickFile, readSharedFile } from './support/transfer';

async function openFromMy(phone, rowName) {
  await phone.tap('My', 'tab');
  await phone.tap(new RegExp(`^${rowName}`));
}

async function startImport(phone, file) {
  await openFromMy(phone, 'Import from another app');
  await pickFile(phone, 'Choose a file', file);
}

test('the share card starts without weight and mood, and never shows a memo', async ({
  account: { profileId, seedRecords },
  openHome,
}) => {
  const now = createTimestamp(Date.now());
  await seedRecords(async (writer) => {
    await writer.create(
      'bodyRecord',
      buildBodyRecord(profileId, { measuredAt: now, weightKg: 70 }),
    );
    await writer.create('emotionEntry', {
      profileId,
      at: now,
      tags: ['calm'],
      intensity: 3,
      memo: 'Private',
    });
  });
  const phone = await openHome();
  await phone.tap('Share this day');
  const card = phone.findByRole('group', 'Card preview');
  await expect(card).toContainText('Maya');
  await expect(card).not.toContainText(/70\.0|Calm/);

  await phone.tap('Weight', 'switch');
  await phone.tap('Mood', 'switch');
  await expect(card).toContainText(/70\.0 kg.*Calm/);
  await expect(card).not.toContainText('Private');
  await phone.setPanelSwitch('Airplane mode', true);
  const { bytes } = await readSharedFile(phone, 'Share image');
  const { width } = await card.boundingBox();
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width });
});

test('a CSV export holds the chosen profile and period, offline', async ({
  account: { profileId, seedRecords },
  openHome,
}) => {
  const measuredAt = createTimestamp(Date.now());
  await seedRecords(async (writer) => {
    const samId = await writer.create('profile', buildProfile({ name: 'Sam' }));
    await writer.create('bodyRecord', buildBodyRecord(profileId, { measuredAt, weightKg: 61.5 }));
    await writer.create('bodyRecord', buildBodyRecord(samId, { measuredAt, weightKg: 82.5 }));
    await writer.create(
      'bodyRecord',
      buildBodyRecord(samId, { measuredAt: '2020-01-01T08:00:00Z' }),
    );
  });
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await openFromMy(phone, 'Export as CSV');
  await phone.tap(/^Whose records/);
  await phone.tap('Sam', 'radio');
  await expect(phone.findText('1 Jan 2020')).toBeVisible();
  await phone.tap('30 days', 'radio');
  await expect(phone.findText('1 Jan 2020')).toBeHidden();
  const { bytes } = await readSharedFile(phone, 'Export Weight');
  expect(String(bytes).trim().split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^Sam,.*,82\.5,/),
  ]);
});

test('the backup offered before deletion restores into a new account', async ({
  account: { api, profileId, seedRecords },
  openHome,
  openPhone,
  serverUrl,
}) => {
  const avatarId = await uploadTestPhoto(api);
  await seedRecords(async (writer) => {
    await writer.update('profile', profileId, { avatarId });
    await writer.create('bodyRecord', buildBodyRecord(profileId, { weightKg: 68.4 }));
  });
  const oldPhone = await openHome();
  await openFromMy(oldPhone, 'Delete account');
  const backup = await readSharedFile(oldPhone, 'Save a backup');

  const newApi = await signInByEmail(serverUrl, createEmailAddress());
  const phone = await openPhone();
  await phone.signIn(newApi.email);
  await pickFile(phone, 'Restore a backup', backup);
  await expect(phone.findText('2 records · 1 photo')).toBeVisible();
  await phone.tap('Restore');
  await expect(phone.findByRole('group', 'Weight')).toContainText('68.4');
  await expect.poll(async () => (await newApi.get(`/media/${avatarId}`)).status).toBe(200);
});

test('an import asks for the unit, lists skipped rows and can be undone', async ({
  account,
  openHome,
}) => {
  const phone = await openHome();
  await startImport(phone, toFile(`${IMPORT_SAMPLES.weights}\nsoon,150`));
  await expect(phone.findByRole('button', 'Answer above to import')).toBeDisabled();
  await phone.tap('lb', 'radio');
  await expect(phone.findText('14 Mar – 15 Mar 2024')).toBeVisible();
  await expect(phone.findByRole('group', '1 row skipped')).toContainText(/Row 4.*“soon”/);
  await phone.tap('Import 2 records');
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ weightKg: 70.08 }, { weightKg: 69.853 }]);

  await phone.tap('Undo the import of export.csv');
  await phone.tap('Undo import');
  await expect.poll(() => account.listRecords('bodyRecord')).toEqual([]);
});

test('a ZIP that was imported before has nothing new', async ({ openHome }) => {
  const zip = toFile(zipSync({ 'weight.csv': Buffer.from(IMPORT_SAMPLES.withings) }), 'data.zip');
  const phone = await openHome();
  await startImport(phone, zip);
  await expect(phone.findText('Recognized: Withings')).toBeVisible();
  await phone.tap('Import 3 records');
  await pickFile(phone, 'Choose a file', zip);
  await expect(phone.findByRole('button', 'Nothing new to import')).toBeDisabled();
});

test('an unknown table imports once its columns are picked', async ({ account, openHome }) => {
  const phone = await openHome();
  await startImport(phone, toFile('Tag;Gewicht (kg)\n14.03.2024;70,5'));
  await phone.tap('Date column');
  await phone.tap(/^Tag/, 'radio');
  await phone.tap('Weight column');
  await phone.tap(/^Gewicht/, 'radio');
  await phone.tap('Import 1 record');
  await expect
    .poll(() => account.listRecords('bodyRecord'))
    .toMatchObject([{ day: '2024-03-14', weightKg: 70.5 }]);
});

test('a self-named mood gets the meaning that the user picks', async ({ account, openHome }) => {
  const phone = await openHome();
  await startImport(phone, toFile(IMPORT_SAMPLES.daylio));
  await phone.tap('wobbly');
  await phone.tap(/Anxious/, 'radio');
  await phone.tap('Import 2 records');
  await expect
    .poll(() => account.listRecords('emotionEntry'))
    .toMatchObject([{ tags: ['anxious'] }, { tags: ['happy'] }]);
});

test('an Excel workbook named .csv is explained', async ({ openHome }) => {
  const phone = await openHome();
  await startImport(phone, toFile([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1]));
  await expect(phone.findText(/Excel workbook.*save it as CSV/)).toBeVisible();
});

test('the screen stays open while an import is being written', async ({ openHome }) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await phone.openRoute('Import');
  await pickFile(phone, 'Choose a file', {
    name: 'weight.csv',
    bytes: Buffer.from(buildWeightCsv(3000)),
  });
  // In the page, so that the tap cannot arrive after the import has ended.
  await phone.findByRole('button', 'Back').evaluate((backButton) => {
    new MutationObserver((_mutations, observer) => {
      if (!document.querySelector('[aria-label=Importing]')) return;
      observer.disconnect();
      backButton.click();
    }).observe(document.body, { subtree: true, childList: true });
  });
  await phone.tap('Import 3,000 records');
  await expect(phone.findText('Your imports')).toBeVisible();
});
