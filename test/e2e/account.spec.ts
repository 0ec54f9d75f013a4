import { readEmailedCode } from '../support/api-client';
import { buildBodyRecord } from '../support/entities';
import { expect, test } from './support/fixtures';

async function saveWeightOffline(phone) {
  await phone.setPanelSwitch('Airplane mode', true);
  await phone.tap('Record now: Weight');
  await phone.type('Weight', '70');
  await phone.tap('Save');
  await expect(phone.findText('1 pending')).toBeVisible();
}

test.describe('account deletion', () => {
  // A background request can overlap the deletion.
  test.use({ expectedHttpErrors: [410] });

  test('acceptance 12: deleting the account signs out, empties the phone and records the request', async ({
    openHome,
    account,
  }) => {
    await account.seedRecords((writer) =>
      writer.create('bodyRecord', buildBodyRecord(account.profileId)),
    );
    const phone = await openHome();
    await phone.tap('My', 'tab');
    await phone.tap('Delete account');
    await phone.tap('Delete my account');
    await phone.tap('Delete everything');

    await expect(phone.findByRole('button', 'Email me a code')).toBeVisible();
    await phone.usePanel((panel) =>
      expect(panel).toContainText(/Local rows: 0\s*Deletion request recorded/),
    );
    expect((await account.api.get('/profiles')).status).toBe(410);
  });

  test('the web page deletes an account by emailed code', async ({ page, serverUrl, account }) => {
    await page.goto(`${serverUrl}/delete-account`);
    await page.getByLabel('Email').fill(account.email);
    await page.getByRole('button').click();
    await expect(page.getByLabel('Code')).toBeVisible();
    await page.getByLabel('Code').fill(await readEmailedCode(serverUrl, account.email));
    await page.getByRole('button').click();

    await expect(page.getByRole('status')).toContainText('Done');
    expect((await account.api.get('/profiles')).status).toBe(410);
  });
});

test('Sign in with Apple leads to the first profile', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tap('Sign in with Apple');
  await expect(phone.findText('Create first profile')).toBeVisible();
});

test('the badge opens the list of waiting changes', async ({ openHome }) => {
  const phone = await openHome();
  await saveWeightOffline(phone);
  await phone.tap('1 pending');
  await expect(phone.findByRole('group', 'Waiting')).toHaveText(/Body record\s*1/);
});

test('signing out with a pending change warns first', async ({ openHome }) => {
  const phone = await openHome();
  await saveWeightOffline(phone);
  await phone.tap('My', 'tab');
  await phone.tap('Sign out');
  await expect(phone.findText('1 change has not been synced yet')).toBeVisible();
});

test.describe('an expired session', () => {
  test.use({ expectedHttpErrors: [401] });

  test('prompts for sign-in and then sends the queue', async ({ openHome, account }) => {
    const phone = await openHome();
    await saveWeightOffline(phone);
    await phone.page.route(/\/(sync|auth\/refresh)/, (route) =>
      route.fulfill({ status: 401, json: {} }),
    );
    await phone.setPanelSwitch('Airplane mode', false);
    await phone.tap('Sign in');
    await phone.type('Sign-in code', await phone.requestCode(account.email));
    await phone.page.unrouteAll();
    await phone.tap('Sign in');

    await phone.waitForHome();
    await expect.poll(() => account.listRecords('bodyRecord')).toHaveLength(1);
  });
});
