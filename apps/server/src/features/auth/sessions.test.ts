import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../../../../../test/support/api-client';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

const refreshTokens = ({ refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });

test('a refresh rotates the refresh token', async () => {
  const { login } = await server.signIn();
  const { status, body } = await refreshTokens(login);
  expect(status).toBe(200);
  expect(body.refreshToken).not.toBe(login.refreshToken);
});

test('a refresh whose response was lost can be repeated', async () => {
  const { login } = await server.signIn();
  await refreshTokens(login);
  const repeated = await refreshTokens(login);
  expect((await refreshTokens(repeated.body)).status).toBe(200);
});

test('reusing a token after its successor was used ends the whole family', async () => {
  const { login } = await server.signIn();
  const third = await refreshTokens((await refreshTokens(login)).body);
  expect((await refreshTokens(login)).status).toBe(401);
  expect((await refreshTokens(third.body)).status).toBe(401);
});

test('logout revokes the refresh token', async () => {
  const { login } = await server.signIn();
  await server.anonymous.post('/auth/logout', { refreshToken: login.refreshToken });
  expect((await refreshTokens(login)).status).toBe(401);
});

test('a refresh token is not an access token', async () => {
  const { login } = await server.signIn();
  expect((await createApiClient(server.url, login.refreshToken).get('/sync/pull')).status).toBe(
    401,
  );
});

test('an expired session cannot be refreshed', async () => {
  const { login } = await server.signIn();
  await server.db
    .updateTable('sessions')
    .set({ expires_at: new Date(0) })
    .execute();
  expect((await refreshTokens(login)).status).toBe(401);
});
