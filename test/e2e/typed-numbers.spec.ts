import { expect, test } from './support/fixtures';

async function openWithTypedWeight(openHome, text) {
  const phone = await openHome();
  await phone.tap('Record now: Weight');
  await phone.type('Weight', text);
  await phone.tap('Save');
  return phone;
}

test('a weight typed in another unit gets a message that says so', async ({ openHome }) => {
  const phone = await openWithTypedWeight(openHome, '160 lb');

  await expect(phone.page.getByRole('alert')).toContainText('another unit');
});

test('a BMI just under 25 does not read as 25.0 beside Normal', async ({ openHome }) => {
  const phone = await openWithTypedWeight(openHome, '68');
  await phone.tap(/^68.0 kg.*BMI 24.98/);

  await expect(phone.findByRole('group', 'BMI')).toContainText('24.98● Normal');
});
