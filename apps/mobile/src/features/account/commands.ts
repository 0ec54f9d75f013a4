import type { LoginResponse } from '@bht/domain/auth';
import { isApiError, type Services } from '../../data';

export async function requestSignInCode(
  { session }: Services,
  body: { email: string },
): Promise<void> {
  await session.publicApi.request('auth/signup', { method: 'post', json: body });
}

export async function signInWithCode(
  { session }: Services,
  body: { email: string; code: string },
): Promise<void> {
  await session.signIn(
    await session.publicApi.request<LoginResponse>('auth/login', { method: 'post', json: body }),
  );
}

export async function signInWithApple({ session, appleSignIn }: Services): Promise<void> {
  const { nonce } = await session.publicApi.request<{ nonce: string }>('auth/apple/nonce', {
    method: 'post',
    json: {},
  });
  const credential = await appleSignIn?.requestCredential(nonce);
  if (!credential) return;
  await session.signIn(
    await session.publicApi.request<LoginResponse>('auth/apple', {
      method: 'post',
      json: credential,
    }),
  );
}

export async function deleteAccount({ session }: Services): Promise<void> {
  try {
    await session.getApi().request('account', { method: 'delete' });
  } catch (error) {
    // An earlier request succeeded, and its response was lost.
    if (!isApiError(error, 410)) throw error;
  }
  await session.clearLocalData();
}
