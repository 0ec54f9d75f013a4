import { ACCOUNT_DELETED, type TokenPair } from '@bht/domain/auth';
import type { TokenStorage } from '../session/token-storage';
import { ApiError, isApiError, TransportError } from './errors';
import type { HttpClient, RequestOptions } from './http-client';

interface AccountClientOptions {
  http: HttpClient;
  tokenStorage: TokenStorage;
  /** Called when the server still answers 401 after a refresh. */
  onExpired: () => Promise<void>;
  /** Called when the server reports that the account has been deleted. */
  onDeleted: () => Promise<void>;
}

export interface AccountClient extends HttpClient {
  /** Makes every pending and later request reject, so that no data crosses into another account. */
  close(): void;
  /** Throws a TransportError after `close`. */
  assertOpen(): void;
}

/** An HTTP client for one sign-in. A 401 gets one shared token refresh and one retry. */
export function createAccountClient({
  http,
  tokenStorage,
  onExpired,
  onDeleted,
}: AccountClientOptions): AccountClient {
  let isClosed = false;
  let pendingRefresh: Promise<TokenPair> | undefined;

  function assertOpen(): void {
    if (isClosed) throw new TransportError('The session ended during the request');
  }

  async function readTokens(): Promise<TokenPair> {
    const tokens = await tokenStorage.read();
    assertOpen();
    if (!tokens) throw new ApiError(401, 'invalid_token');
    return tokens;
  }

  async function refreshTokens(refused: TokenPair): Promise<TokenPair> {
    const current = await readTokens();
    // Another request may have refreshed while this one was in flight.
    if (current.refreshToken !== refused.refreshToken) return current;
    const tokens = await http.request<TokenPair>('auth/refresh', {
      method: 'post',
      json: { refreshToken: current.refreshToken },
    });
    assertOpen();
    await tokenStorage.write(tokens);
    return tokens;
  }

  async function sendWithRefresh<Body>(path: string, options: RequestOptions): Promise<Body> {
    const sendRequest = ({ accessToken }: TokenPair): Promise<Body> =>
      http.request(path, {
        ...options,
        headers: { ...options.headers, authorization: `Bearer ${accessToken}` },
      });
    const tokens = await readTokens();
    try {
      return await sendRequest(tokens);
    } catch (error) {
      if (!isApiError(error, 401)) throw error;
      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = undefined;
      });
      return sendRequest(await pendingRefresh);
    }
  }

  return {
    async request<Body>(path: string, options: RequestOptions = {}) {
      try {
        const body = await sendWithRefresh<Body>(path, options);
        assertOpen();
        return body;
      } catch (error) {
        assertOpen();
        if (isApiError(error, 401)) await onExpired();
        if (isApiError(error, 410) && error.code === ACCOUNT_DELETED) await onDeleted();
        throw error;
      }
    },
    assertOpen,
    close() {
      isClosed = true;
    },
  };
}
