import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

async function issueCredential(claims, keyId) {
  const { nonce } = (await server.anonymous.post('/auth/apple/nonce', {})).body;
  return server.appleServer.issueCredential({ sub: randomUUID(), nonce, ...claims }, keyId);
}

const sendCredential = (credential) => server.anonymous.post('/auth/apple', credential);
const signInWithApple = async (claims) =>
  (await sendCredential(await issueCredential(claims))).body.account;

test('one subject reaches one account, even without an email', async () => {
  const account = await signInWithApple({ sub: 'subject' });
  expect(await signInWithApple({ sub: 'subject' })).toEqual({ id: account.id, email: null });
});

test.each([
  { email_verified: true, isJoined: true },
  { email_verified: 'true', isJoined: true },
  { email_verified: 'false', isJoined: false },
  { email_verified: undefined, isJoined: false },
])(
  'email_verified $email_verified joins the existing account: $isJoined',
  async ({ email_verified, isJoined }) => {
    const { email, login } = await server.signIn();
    const account = await signInWithApple({ email, email_verified });
    expect(account.id === login.account.id).toBe(isJoined);
  },
);

test.each([
  { fault: 'another issuer', claims: { iss: 'https://example.com' } },
  { fault: 'another audience', claims: { aud: 'com.example.other' } },
  { fault: 'a past expiry', claims: { exp: 1 } },
  { fault: 'an unknown nonce', claims: { nonce: 'invented' } },
  { fault: 'no nonce', claims: { nonce: undefined } },
  { fault: 'an unknown key id', keyId: 'other' },
])('a token with $fault is refused', async ({ claims, keyId }) => {
  expect((await sendCredential(await issueCredential(claims, keyId))).status).toBe(401);
});

test("a token with another token's signature is refused", async () => {
  const [credential, other] = [await issueCredential(), await issueCredential()];
  const identityToken = credential.identityToken
    .split('.')
    .with(2, other.identityToken.split('.')[2])
    .join('.');
  expect((await sendCredential({ ...credential, identityToken })).status).toBe(401);
});

test('a nonce works once', async () => {
  const [credential, other] = [await issueCredential(), await issueCredential()];
  await sendCredential(credential);
  expect((await sendCredential({ ...other, identityToken: credential.identityToken })).status).toBe(
    401,
  );
});

test('an unknown authorization code is refused', async () => {
  expect(
    (await sendCredential({ ...(await issueCredential()), authorizationCode: 'invented' })).status,
  ).toBe(401);
});
