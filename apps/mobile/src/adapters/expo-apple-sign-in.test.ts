import { expect, test, vi } from 'vitest';
import { createAppleSignIn } from './expo-apple-sign-in';

const requestCredential = (signInAsync) =>
  createAppleSignIn({
    AppleAuthenticationButtonStyle: {},
    AppleAuthenticationScope: { EMAIL: 1 },
    signInAsync,
  }).requestCredential('server-nonce');

const rejectWithCode = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

test("the server's nonce is passed on, and only the email scope is requested", async () => {
  const signInAsync = vi.fn(async () => ({ identityToken: 'token', authorizationCode: 'code' }));
  await requestCredential(signInAsync);
  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'server-nonce', requestedScopes: [1] });
});

test('a canceled request resolves to null', async () => {
  expect(await requestCredential(rejectWithCode('ERR_REQUEST_CANCELED'))).toBeNull();
});

test('any other failure rejects', async () => {
  await expect(requestCredential(rejectWithCode('ERR_REQUEST_FAILED'))).rejects.toThrow(
    'ERR_REQUEST_FAILED',
  );
});
