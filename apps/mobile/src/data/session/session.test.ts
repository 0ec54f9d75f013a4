import { afterAll, expect, test } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { startTestServer } from '../../../../../test/support/test-server';
import { savePhoto } from '../photos/local-photos';
import { countPendingChanges } from '../sync/pending-changes';
import { ACCOUNT, IS_SESSION_EXPIRED, PendingChangesError } from './session';

const server = await startTestServer();
afterAll(() => server.stop());

/** A phone with one unsynced profile. `tokens` replaces those of the login. */
async function createPhoneWithChange(tokens) {
  const api = await server.signIn();
  const paths = [];
  function fetchAndRecord(request) {
    paths.push(new URL(request.url).pathname);
    return fetch(request);
  }
  const phone = await createTestPhone({ apiUrl: server.url, network: { fetch: fetchAndRecord } });
  await phone.session.signIn({ ...api.login, ...tokens });
  await phone.store.write((writer) => writer.create('profile', buildProfile()));
  return { api, phone, paths };
}

const REFUSED_TOKENS = { accessToken: 'expired', refreshToken: 'revoked' };

test('concurrent 401 responses share one refresh', async () => {
  const { phone, paths } = await createPhoneWithChange({ accessToken: 'expired' });
  await Promise.all([1, 2, 3].map(() => phone.session.getApi().request('profiles')));
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a refused refresh marks the session as expired and keeps the queue', async () => {
  const { phone } = await createPhoneWithChange(REFUSED_TOKENS);
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  expect(await phone.store.getPreference(IS_SESSION_EXPIRED)).toBe(true);
  expect(await countPendingChanges(phone.store)).toBe(1);
});

test('the queue is sent after signing in again', async () => {
  const { api, phone } = await createPhoneWithChange(REFUSED_TOKENS);
  await phone.session.signIn(api.login);
  await phone.sync();
  expect((await api.get('/profiles')).body.items).toHaveLength(1);
});

test('another account cannot sign in over pending changes', async () => {
  const { phone } = await createPhoneWithChange();
  await expect(phone.session.signIn((await server.signIn()).login)).rejects.toThrow(
    PendingChangesError,
  );
});

test("another account sees none of the first account's rows", async () => {
  const { phone } = await createPhoneWithChange();
  await phone.sync();
  await phone.session.signIn((await server.signIn()).login);
  await phone.sync();
  expect(await phone.store.list('profile')).toEqual([]);
});

test('a response that arrives after sign-out is discarded', async () => {
  const { phone } = await createPhoneWithChange();
  const outcome = phone.session
    .getApi()
    .request('profiles')
    .catch((error) => error.name);
  await phone.session.signOut();
  expect(await outcome).toBe('TransportError');
});

test('a phone clears itself when the account was deleted elsewhere', async () => {
  const { api, phone } = await createPhoneWithChange();
  await savePhoto(phone, 'photo', Uint8Array.of(1));
  await api.delete('/account');
  await expect(phone.sync()).rejects.toMatchObject({ status: 410 });
  expect([
    await phone.store.getPreference(ACCOUNT),
    await phone.store.list('profile'),
    await phone.photoFiles.open('photo'),
  ]).toEqual([null, [], null]);
});

test('a write that lands after sign-out does not reach the next account', async () => {
  const { phone } = await createPhoneWithChange();
  await phone.session.signOut();
  await phone.store.write((writer) => writer.create('profile', buildProfile()));
  await phone.session.signIn((await server.signIn()).login);
  expect(await phone.store.list('profile')).toEqual([]);
});

test('signing out clears the phone although the keychain cannot be read', async () => {
  const { phone } = await createPhoneWithChange();
  phone.secrets.getItem = () => Promise.reject(new Error('Could not decrypt the value'));
  await phone.session.signOut();
  expect(await phone.store.getPreference(ACCOUNT)).toBeNull();
});
