import type { AccountIdentity, LoginResponse } from '@bht/domain/auth';
import { noop } from 'es-toolkit/function';
import type { Ports } from '../../ports';
import { createAccountClient, type AccountClient } from '../api/account-client';
import { createHttpClient, type HttpClient } from '../api/http-client';
import { definePreference } from '../store/preferences';
import type { Store } from '../store/store';
import { countPendingChanges } from '../sync/pending-changes';
import { createTokenStorage } from './token-storage';

/** The account that owns every row on this phone. */
export const ACCOUNT = definePreference<AccountIdentity | null>('account', null);

/** The tokens were refused. Local data stays usable, and sync resumes after a new sign-in. */
export const IS_SESSION_EXPIRED = definePreference('isSessionExpired', false);

/** Signing in would discard changes that belong to the current account. */
export class PendingChangesError extends Error {
  override name = 'PendingChangesError';
}

export interface Session {
  /** For routes that need no account. */
  publicApi: HttpClient;
  /** The current sign-in's client. A task keeps the one it started with, which closes on sign-out. */
  getApi(): AccountClient;
  signIn(login: LoginResponse): Promise<void>;
  /** Clears local data and revokes the refresh token. */
  signOut(): Promise<void>;
  /** Clears everything that the app keeps on this phone. */
  clearLocalData(): Promise<void>;
}

/** The id differs for one address if the server was restored to a time before the account existed. */
function isSameOwner(first: AccountIdentity, second: AccountIdentity): boolean {
  return first.id === second.id || (first.email !== null && first.email === second.email);
}

export async function openSession(ports: Ports, store: Store): Promise<Session> {
  const http = createHttpClient(ports);
  const tokenStorage = createTokenStorage(ports.secrets);

  const createClient = (): AccountClient =>
    createAccountClient({
      http,
      tokenStorage,
      onExpired: () => store.write((writer) => writer.setPreference(IS_SESSION_EXPIRED, true)),
      onDeleted: clearLocalData,
    });
  let client = createClient();

  async function clearDeviceState(): Promise<void> {
    await tokenStorage.clear();
    await ports.photoFiles.clear();
    await ports.reminders.clear();
    ports.sharing.clearFiles();
  }

  async function clearLocalData(): Promise<void> {
    client.close();
    await store.clear();
    await clearDeviceState();
  }

  // The iOS keychain outlives an uninstall, and the app can be killed part-way through a sign-out.
  if (!(await store.getPreference(ACCOUNT))) await clearDeviceState();

  return {
    publicApi: http,
    getApi: () => client,
    clearLocalData,

    async signIn({ account, ...tokens }) {
      const previousAccount = await store.getPreference(ACCOUNT);
      // Also without a previous account, because a task may have written after the last sign-out.
      if (!previousAccount || !isSameOwner(previousAccount, account)) {
        if (previousAccount && (await countPendingChanges(store)) > 0)
          throw new PendingChangesError();
        await clearLocalData();
      }
      client.close();
      await tokenStorage.write(tokens);
      client = createClient();
      await store.write(async (writer) => {
        await writer.setPreference(ACCOUNT, account);
        await writer.setPreference(IS_SESSION_EXPIRED, false);
      });
    },

    async signOut() {
      // An unreadable keychain must not prevent signing out.
      const tokens = await tokenStorage.read().catch(noop);
      await clearLocalData();
      if (!tokens) return;
      // Signing out works offline. The discarded token then expires unused.
      const json = { refreshToken: tokens.refreshToken };
      http.request('auth/logout', { method: 'post', json }).catch(noop);
    },
  };
}
