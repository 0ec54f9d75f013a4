import { expect, test } from './support/fixtures';

test('acceptance 4: waist 80 and hip 92 give a woman the rate 0.87, flagged high', async ({
  openHome,
  account,
}) => {
  const phone = await openHome();
  await phone.tap('Record now: Measurements');
  await phone.type('Waist', '80');
  await phone.tap(/^Hip/, 'radio');
  await phone.type('Hip', '92');
  await expect(phone.findByRole('group', 'Abdominal obesity rate')).toContainText('0.87▲ High');

  await phone.tap('Save');
  await expect(phone.findByRole('group', 'Measurements')).toContainText('Rate 0.87▲ High');
  await expect
    .poll(async () => (await account.api.get('/measure-records')).body.items)
    .toMatchObject([{ parts: { waist: 80, hip: 92 }, abdominalRate: expect.closeTo(0.87, 2) }]);
});

test('the tape’s button fills in the part and offers the next', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Record now: Measurements');
  await phone.tap('Use smart tape');
  await expect(phone.findText(/^Waist: .*button/)).toBeVisible();
  await phone.usePanel((panel) => panel.getByRole('button', { name: 'Press tape button' }).click());

  await expect(phone.findByRole('radio', 'Waist 78.5 cm')).toBeVisible();
  await expect(phone.findByRole('radio', /^Hip/)).toBeChecked();
});

test('Save returns to a part whose value is out of range', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Record now: Measurements');
  await phone.type('Waist', '800');
  await phone.tap(/^Hip/, 'radio');
  await phone.type('Hip', '92');
  await phone.tap('Save');

  await expect(phone.findByRole('textbox', 'Waist')).toHaveValue('800.0');
  await expect(phone.page.getByRole('alert')).toHaveText('Enter a number from 5 cm to 250 cm.');
});

test('unsaved girths survive a restart', async ({ openHome }) => {
  const phone = await openHome();
  await phone.tap('Record now: Measurements');
  await phone.type('Waist', '80');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.page.reload();
  await phone.tap('Record now: Measurements');
  await phone.tap('Save');

  await expect(phone.findByRole('group', 'Measurements')).toContainText('80.0 cm');
});
