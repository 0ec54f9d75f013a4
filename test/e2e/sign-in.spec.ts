import { createEmailAddress } from '../support/api-client';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account shows a "Record now" card for each record type', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.signIn(createEmailAddress());
  await phone.createFirstProfile();

  for (const title of ['Weight', 'Diet', 'Exercise', 'Mood', 'Measurements']) {
    await expect(phone.findByRole('button', `Record now: ${title}`)).toBeVisible();
  }
  await expect(phone.page.getByRole('tab')).toHaveText([
    'Home',
    'Records',
    'Habits',
    'Discover',
    'My',
  ]);
});

test('the profile form names each limit and keeps the typed text', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(createEmailAddress());
  await phone.type('Birth date: Year', '96');
  await phone.type('Height', '1,65');
  await phone.tap('Create profile');

  await expect(phone.page.getByRole('alert')).toHaveText([
    /1 to 20 characters/,
    /four-digit year/,
    /5 cm to 250 cm/,
  ]);
  await expect(phone.findByRole('textbox', 'Height')).toHaveValue('1,65');
});

test.describe('a refused login', () => {
  test.use({ expectedHttpErrors: [401] });

  test('shows its error inline', async ({ openPhone }) => {
    const phone = await openPhone();
    const code = await phone.requestCode(createEmailAddress());
    await phone.type('Sign-in code', code === '000000' ? '000001' : '000000');
    await phone.tap('Sign in');

    await expect(phone.page.getByRole('alert')).toHaveText(/That code is not right/);
  });
});
