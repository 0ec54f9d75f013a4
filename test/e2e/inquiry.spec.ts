import { createImage } from '../support/images';
import { createStaffCli } from '../support/staff-cli';
import { expect, test } from './support/fixtures';

async function attachPhoto(phone, number) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap('Choose photo'),
  ]);
  await chooser.setFiles({
    name: 'scale.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
  await expect(phone.findByRole('img', `Photo ${number}`)).toBeVisible();
}

test('an inquiry with photos is queued offline and answered from the command line', async ({
  openHome,
  serverUrl,
}) => {
  const phone = await openHome();
  await phone.setPanelSwitch('Airplane mode', true);
  await phone.tap('My', 'tab');
  await phone.tap(/^1:1 inquiry/);
  await phone.tap('New inquiry');
  await phone.type('Your question', 'My scale blinks twice.');
  await attachPhoto(phone, 1);
  await attachPhoto(phone, 2);
  await phone.tap('Send');
  await expect(phone.findText('Waiting to send')).toBeVisible();

  await phone.page.reload();
  await expect(phone.findText('3 pending')).toBeVisible();
  await phone.setPanelSwitch('Airplane mode', false);
  await expect(phone.findText(/\d pending/)).toBeHidden();

  const runStaff = await createStaffCli(
    { url: serverUrl, databaseUrl: process.env.E2E_DATABASE_URL },
    'support',
  );
  const [, reference] = (await runStaff('inquiries')).match(
    /reference: (\S+)(?:(?!reference).)*blinks twice/s,
  );
  expect((await runStaff('photos', reference, test.info().outputPath())).split('\n')).toHaveLength(
    2,
  );
  await runStaff('reply', reference, 'Please change its batteries.');

  const secondPhone = await openHome();
  await secondPhone.tap('My', 'tab');
  await secondPhone.tap(/New reply/);
  await expect(secondPhone.findText('Please change its batteries.')).toBeVisible();
  await expect(secondPhone.findByRole('img', 'Photo 2')).toBeVisible();
  await secondPhone.tap('Back');
  await expect(secondPhone.findText('New reply')).toBeHidden();
});
