import { expect, test } from './support/fixtures';

const tapInPanel = (phone, name) =>
  phone.usePanel((panel) => panel.getByRole('button', { name }).click());

const returnToApp = (phone) =>
  phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function turnOnImport(phone) {
  await phone.tap(/^Whose phone is this/);
  await phone.tap('Linked person');
  await phone.tap('Maya', 'radio');
  await phone.tap('Import body composition', 'switch');
}

test('a linked phone imports all history, and what is new on each return to the app', async ({
  openHome,
}) => {
  const phone = await openHome();
  await tapInPanel(phone, 'Another app adds two years');
  await turnOnImport(phone);
  await expect(phone.findText('104 readings imported')).toBeVisible();

  await tapInPanel(phone, 'Another app adds a reading');
  await returnToApp(phone);
  await expect(phone.findText('105 readings imported')).toBeVisible();
});

test('Home offers to follow a deletion on the health platform', async ({ openHome }) => {
  const phone = await openHome();
  await tapInPanel(phone, 'Another app adds a reading');
  await turnOnImport(phone);
  await expect(phone.findText('1 reading imported')).toBeVisible();
  await phone.closeRoute();

  await tapInPanel(phone, 'Another app deletes a reading');
  await returnToApp(phone);
  await expect(phone.findText(/The reading imported for \d+ \w+,/)).toBeVisible();
  await phone.tap('Delete here too');
  await expect(phone.findByRole('button', 'Record now: Weight')).toBeVisible();
});

test('a refused health permission is explained', async ({ openHome }) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Allow Health', false);
  await turnOnImport(phone);
  await expect(phone.findText('Access to weight is not allowed')).toBeVisible();
});
