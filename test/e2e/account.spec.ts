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

  test('asks for sign-in again before the first sync', async ({ openPhone, account }) => {
    const phone = await openPhone();
    await phone.page.route(/\/(sync|auth\/refresh)/, (route) =>
      route.fulfill({ status: 401, json: {} }),
    );
    await phone.signIn(account.email);
    await expect(phone.findByRole('button', 'Email me a code')).toBeVisible();
    await phone.page.unrouteAll();
    await phone.signIn(account.email);

    await expect(phone.findByRole('button', 'Maya: switch profile')).toBeVisible();
  });

  test('is explained when it prevents deleting the account', async ({ openHome }) => {
    const phone = await openHome();
    await phone.page.route(/\/(account|auth\/refresh)$/, (route) =>
      route.fulfill({ status: 401, json: { code: 'invalid_token' } }),
    );
    await phone.openRoute('DeleteAccount');
    await phone.tap('Delete my account');
    await phone.tap('Delete everything');
    await expect(phone.findText('Sign in again first')).toBeVisible();
    await phone.tap('Keep my account');
    await expect(phone.findByRole('button', 'Sign in')).toBeVisible();
  });
});

test.describe('a failing server', () => {
  test.use({ expectedHttpErrors: [500] });

  const failRequest = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } });

  test('is not reported as synced', async ({ openHome }) => {
    const phone = await openHome();
    await phone.page.route(/\/sync\/pull/, failRequest);
    await phone.openRoute('Sync');
    await phone.tap('Sync now');
    await expect(phone.findText('The server had a problem')).toBeVisible();
    await expect(phone.findText('Everything is synced')).toBeHidden();
  });

  test('leaves the preview and its panel running', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.page.route(/\/dev\/(inbox|deletions|apple-credential)/, failRequest);
    await phone.usePanel(async (panel) => {
      // The second poll shows that the panel has outlived the first failure.
      await phone.page.waitForResponse(/\/dev\/inbox/);
      await phone.page.waitForResponse(/\/dev\/inbox/);
      await expect(panel).toContainText('No deletion request');
    });
    await phone.tap('Sign in with Apple');
    await expect(phone.page.getByRole('alert')).toHaveText(/Something went wrong/);
  });
});
