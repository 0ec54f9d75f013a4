import { readdir } from 'node:fs/promises';
import { afterAll, expect, test, vi } from 'vitest';
import { createApiClient, readEmailedCode } from '../../../../../test/support/api-client';
import { buildProfile } from '../../../../../test/support/entities';
import { uploadTestPhoto } from '../../../../../test/support/images';
import { startTestServer } from '../../../../../test/support/test-server';
import { waitForWipe } from '../../../../../test/support/wait-for-wipe';
import { wipePendingAccounts } from './wipe-account';

const server = await startTestServer();
afterAll(() => server.stop());

async function createAccountWithPhoto() {
  const api = await server.signIn();
  await api.post('/profiles', buildProfile({ avatarId: await uploadTestPhoto(api) }));
  return api;
}

test('both tokens get 410 as soon as deletion is requested', async () => {
  const api = await server.signIn();
  expect((await api.delete('/account')).status).toBe(202);
  expect((await api.get('/profiles')).status).toBe(410);
  expect((await api.post('/auth/refresh', { refreshToken: api.login.refreshToken })).status).toBe(
    410,
  );
});

test('after the wipe only a deletion record without personal data mentions the account', async () => {
  const api = await createAccountWithPhoto();
  const accountId = api.login.account.id;
  await api.delete('/account');
  await waitForWipe(server, accountId);

  const remainingRows = [];
  for (const { schema, name } of await server.db.introspection.getTables()) {
    if (schema !== 'public') continue;
    const rows = await server.db.selectFrom(name).selectAll().execute();
    remainingRows.push(
      ...rows.filter((row) =>
        [accountId, api.email].some((value) => JSON.stringify(row).includes(value)),
      ),
    );
  }
  expect(remainingRows).toEqual([
    {
      account_id: accountId,
      requested_at: expect.any(Date),
      completed_at: expect.any(Date),
      apple_refresh_token: null,
    },
  ]);
});

test("the wipe deletes the account's photos and nobody else's", async () => {
  const [deleted, kept] = [await createAccountWithPhoto(), await createAccountWithPhoto()];
  await deleted.delete('/account');
  await waitForWipe(server, deleted.login.account.id);
  expect(await readdir(server.mediaDirectory)).toEqual([kept.login.account.id]);
});

test('a wipe that fails part-way is retried', async () => {
  const deleteAccount = vi
    .spyOn(server.ports.mediaStore, 'deleteAccount')
    .mockRejectedValueOnce(new Error('disk error'));
  vi.spyOn(server.ports.logStream, 'write').mockReturnValue(true);
  const api = await server.signIn();
  await api.delete('/account');
  await waitForWipe(server, api.login.account.id);
  expect(deleteAccount).toHaveBeenCalledTimes(2);
});

test("deletion revokes Apple's token", async () => {
  const { nonce } = (await server.anonymous.post('/auth/apple/nonce', {})).body;
  const { body: login } = await server.anonymous.post(
    '/auth/apple',
    await server.appleServer.issueCredential({ sub: 'maya', nonce }),
  );
  await createApiClient(server.url, login.accessToken).delete('/account');
  await waitForWipe(server, login.account.id);
  expect(server.appleServer.revokedSubjects).toEqual(['maya']);
});

test('the address can start a new, empty account', async () => {
  const api = await createAccountWithPhoto();
  await api.delete('/account');
  expect((await (await server.signIn(api.email)).get('/profiles')).body.items).toEqual([]);
});

test('a sign-in code cannot delete an account', async () => {
  const { email } = await server.signIn();
  await server.anonymous.post('/auth/signup', { email });
  const code = await readEmailedCode(server.url, email);
  expect((await server.anonymous.post('/delete-account/confirm', { email, code })).status).toBe(
    401,
  );
});

test('the deletion page shows typed markup as text', async () => {
  const { body } = await server.anonymous.post('/delete-account', { email: '"><b>' });
  expect(String(body)).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('the cleanup job wipes a deleted account that has no job of its own', async () => {
  const accountId = (await createAccountWithPhoto()).login.account.id;
  await server.db.deleteFrom('accounts').where('id', '=', accountId).execute();
  await server.db.insertInto('account_deletions').values({ account_id: accountId }).execute();
  await wipePendingAccounts(server.ports);
  expect(await readdir(server.mediaDirectory)).not.toContain(accountId);
});
