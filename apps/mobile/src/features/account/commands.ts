import type { LoginResponse } from '@bht/domain/auth';
import type { Services } from '../../data';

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
