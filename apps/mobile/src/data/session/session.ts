import type { AccountIdentity, LoginResponse } from '@bht/domain/auth';
import { noop } from 'es-toolkit/function';
import type { Ports } from '../../ports';
import { type AccountClient, createAccountClient } from '../api/account-client';
import { createHttpClient, type HttpClient } from '../api/http-client';
import { definePreference } from '../store/preferences';
import type { Store } from '../store/store';
import { createTokenStorage } from './token-storage';

/** The account that owns every row on this phone. */
export const ACCOUNT = definePreference<AccountIdentity | null>('account', null);

/** The tokens were refused. Local data stays usable, and sync resumes after a new sign-in. */
export const IS_SESSION_EXPIRED = definePreference('isSessionExpired', false);

export interface Session {
  /** For routes that need no account. */
  publicApi: HttpClient;
  /** The current sign-in's client. A task keeps the one it started with, which closes on sign-out. */
  getApi(): HttpClient;
  signIn(login: LoginResponse): Promise<void>;
  /** Clears everything that the app keeps on this phone. */
  signOut(): Promise<void>;
}

export async function openSession(
  ports: Pick<Ports, 'apiUrl' | 'network' | 'secrets'>,
  store: Store,
): Promise<Session> {
  const http = createHttpClient(ports);
  const tokenStorage = createTokenStorage(ports.secrets);
  // The iOS keychain outlives an uninstall.
  if (!(await store.getPreference(ACCOUNT))) await tokenStorage.clear();

  const createClient = (): AccountClient =>
    createAccountClient({
      http,
      tokenStorage,
      onExpired: () => store.write((writer) => writer.setPreference(IS_SESSION_EXPIRED, true)),
    });
  let client = createClient();

  async function clearLocalData(): Promise<void> {
    client.close();
    await store.clear();
    await tokenStorage.clear();
  }

  return {
    publicApi: http,
    getApi: () => client,

    async signIn({ account, ...tokens }) {
      client.close();
      const previousAccount = await store.getPreference(ACCOUNT);
      if (previousAccount && previousAccount.id !== account.id) await clearLocalData();
      await tokenStorage.write(tokens);
      client = createClient();
      await store.write(async (writer) => {
        await writer.setPreference(ACCOUNT, account);
        await writer.setPreference(IS_SESSION_EXPIRED, false);
      });
    },

    async signOut() {
      const tokens = await tokenStorage.read();
      await clearLocalData();
      // Signing out works offline. The discarded token then expires unused.
      if (tokens)
        http
          .request('auth/logout', { method: 'post', json: { refreshToken: tokens.refreshToken } })
          .catch(noop);
    },
  };
}
