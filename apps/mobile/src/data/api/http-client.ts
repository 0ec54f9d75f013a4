import { withTimeout } from 'es-toolkit/promise';
import ky, { type Options } from 'ky';
import type { Ports } from '../../ports';
import { ApiError, TransportError } from './errors';

const RESPONSE_TIMEOUT_MS = 10_000;
// ky's timeout ends when the headers arrive, so a stalled body needs its own.
const BODY_TIMEOUT_MS = 60_000;

export interface RequestOptions extends Pick<
  Options,
  'method' | 'json' | 'body' | 'searchParams' | 'timeout'
> {
  headers?: Record<string, string>;
  /** Defaults to JSON. `bytes` resolves to a Uint8Array. */
  responseType?: 'bytes';
}

export interface HttpClient {
  /** Rejects with ApiError or TransportError. Callers own retries. `path` has no leading slash. */
  request<Body>(path: string, options?: RequestOptions): Promise<Body>;
}

async function readBody(
  response: Response,
  responseType: RequestOptions['responseType'],
): Promise<unknown> {
  if (!response.ok) {
    // A proxy's error page is not JSON.
    const body = (await response.json().catch(() => null)) as { code?: string } | null;
    throw new ApiError(response.status, body?.code ?? 'unknown');
  }
  if (responseType === 'bytes') return new Uint8Array(await response.arrayBuffer());
  return response.status === 204 ? undefined : response.json();
}

export function createHttpClient({
  apiUrl,
  network,
}: Pick<Ports, 'apiUrl' | 'network'>): HttpClient {
  const sendRequest = ky.create({
    prefixUrl: apiUrl,
    fetch: network.fetch,
    retry: 0,
    timeout: RESPONSE_TIMEOUT_MS,
    throwHttpErrors: false,
  });
  return {
    async request<Body>(path: string, { responseType, ...options }: RequestOptions = {}) {
      try {
        const response = await sendRequest(path, options);
        return (await withTimeout(() => readBody(response, responseType), BODY_TIMEOUT_MS)) as Body;
      } catch (cause) {
        // Expo's fetch rejects with a plain Error, so every other rejection is a transport failure.
        throw cause instanceof ApiError
          ? cause
          : new TransportError('The request did not complete', { cause });
      }
    },
  };
}
