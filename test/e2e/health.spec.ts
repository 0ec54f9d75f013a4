import { expect, test } from './support/fixtures';

test('a linked phone imports all history, and what is new on each return to the app', async ({
  openHome,
}) => {
  const phone = await openHome();
  const tapInPanel = (name) =>
    phone.usePanel((panel) => panel.getByRole('button', { name }).click());
  await tapInPanel('Another app adds two years');
  await phone.tap(/^Whose phone is this/);
  await phone.tap('Linked person');
  await phone.tap('Maya', 'radio');
  await phone.tap('Import body composition', 'switch');
  await expect(phone.findText('104 readings imported')).toBeVisible();

  await tapInPanel('Another app adds a reading');
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.findText('105 readings imported')).toBeVisible();
});
