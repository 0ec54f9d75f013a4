import { afterAll, expect, test } from 'vitest';
import { createEmailAddress, readEmailedCode } from '../../../../../test/support/api-client';
import { startTestServer } from '../../../../../test/support/test-server';
import { deleteExpiredCredentials } from './expired-credentials';

const server = await startTestServer();
afterAll(() => server.stop());

async function requestCode() {
  const email = createEmailAddress();
  await server.anonymous.post('/auth/signup', { email });
  const code = await readEmailedCode(server.url, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

const logIn = (email, code) => server.anonymous.post('/auth/login', { email, code });

test('the emailed code gives an access token and a refresh token', async () => {
  const { email, code } = await requestCode();
  expect((await logIn(email, code)).body).toMatchObject({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    account: { email },
  });
});

test('the address is case-insensitive and the code may contain a space', async () => {
  const { email, code } = await requestCode();
  expect(
    (await logIn(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}`)).status,
  ).toBe(200);
});

test('a second login reaches the same account', async () => {
  const first = await server.signIn();
  expect((await server.signIn(first.email)).login.account).toEqual(first.login.account);
});

test('a code works once, even when it is sent twice concurrently', async () => {
  const { email, code } = await requestCode();
  const responses = await Promise.all([logIn(email, code), logIn(email, code)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code expires', async () => {
  const { email, code } = await requestCode();
  await server.db
    .updateTable('email_codes')
    .set({ expires_at: new Date(0) })
    .where('email', '=', email)
    .execute();
  expect((await logIn(email, code)).body.code).toBe('expired_code');
});

test.each([
  { wrongCount: 4, status: 200 },
  { wrongCount: 5, status: 401 },
])('the right code gets $status after $wrongCount wrong ones', async ({ wrongCount, status }) => {
  const { email, code, wrongCode } = await requestCode();
  for (let attempt = 0; attempt < wrongCount; attempt += 1) await logIn(email, wrongCode);
  expect((await logIn(email, code)).status).toBe(status);
});

test('the code is stored hashed', async () => {
  const { email } = await requestCode();
  const row = await server.db
    .selectFrom('email_codes')
    .select('code_hash')
    .where('email', '=', email)
    .executeTakeFirst();
  expect(row.code_hash).toMatch(/^[\da-f]{64}$/);
});

test('an invalid address gets an error that names the field', async () => {
  expect(await server.anonymous.post('/auth/signup', { email: 'maya' })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^email: /) },
  });
});

test('an address that the mail server refuses gets a 400', async () => {
  expect(
    await server.anonymous.post('/auth/signup', { email: 'maya@example.invalid' }),
  ).toMatchObject({ status: 400, body: { code: 'unknown_recipient' } });
});

test('the cleanup job deletes an expired code with its address', async () => {
  await requestCode();
  await server.db
    .updateTable('email_codes')
    .set({ expires_at: new Date(0) })
    .execute();
  const { email } = await requestCode();
  await deleteExpiredCredentials(server.db);
  expect(await server.db.selectFrom('email_codes').select('email').execute()).toEqual([{ email }]);
});
