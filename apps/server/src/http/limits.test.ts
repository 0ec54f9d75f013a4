import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { createEmailAddress } from '../../../../test/support/api-client';
import { startTestServer } from '../../../../test/support/test-server';

const TWO_PER_HOUR = { points: 2, duration: 3600 };
const PROXY_ADDRESS = '127.0.9.9';

const server = await startTestServer({
  trustedProxies: PROXY_ADDRESS,
  rateLimits: {
    codesPerAddress: TWO_PER_HOUR,
    codesPerClient: TWO_PER_HOUR,
    guessesPerAddress: TWO_PER_HOUR,
    guessesPerClient: TWO_PER_HOUR,
    requestsPerAccount: { points: 10, duration: 3600 },
    requestsPerClient: { points: 10, duration: 3600 },
  },
});
const api = await server.signIn();
afterAll(() => server.stop());

let clientCount = 0;
const createClientAddress = () => `127.0.1.${++clientCount}`;

describe.each(['/auth/signup', '/auth/login'])('%s', (url) => {
  /** Injects three requests in process, and returns the last response. */
  async function injectThreeRequests(getOptions) {
    let response;
    for (let index = 0; index < 3; index += 1) {
      const { email = createEmailAddress(), ...options } = getOptions(index);
      response = await server.app.inject({
        method: 'POST',
        url,
        payload: { email, code: '000000' },
        ...options,
      });
    }
    return response;
  }

  test('is limited per address', async () => {
    const email = createEmailAddress();
    const response = await injectThreeRequests(() => ({
      email,
      remoteAddress: createClientAddress(),
    }));
    expect(response).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.any(String) },
    });
  });

  test('is limited per client, whatever X-Forwarded-For says', async () => {
    const remoteAddress = createClientAddress();
    const response = await injectThreeRequests(() => ({
      remoteAddress,
      headers: { 'x-forwarded-for': createClientAddress() },
    }));
    expect(response.statusCode).toBe(429);
  });

  test('counts an IPv6 /64 as one client', async () => {
    expect(
      (await injectThreeRequests((index) => ({ remoteAddress: `2001:db8::${index + 1}` })))
        .statusCode,
    ).toBe(429);
  });

  test('distinguishes the clients behind the configured proxy', async () => {
    const response = await injectThreeRequests(() => ({
      remoteAddress: PROXY_ADDRESS,
      headers: { 'x-forwarded-for': createClientAddress() },
    }));
    expect(response.statusCode).not.toBe(429);
  });
});

test.each([
  {
    name: 'over 16 MiB after decompression',
    json: `{"records":["${'x'.repeat(17 * 2 ** 20)}"]}`,
    status: 413,
    message: /bytes/,
  },
  {
    name: 'nested 10,000 deep',
    json: `{"records":${'['.repeat(10_000)}${']'.repeat(10_000)}}`,
    status: 400,
    message: /nesting/,
  },
  {
    name: 'of 1,001 records',
    json: JSON.stringify({ records: Array(1001).fill({}) }),
    status: 400,
    message: /^records: .*1000/,
  },
  { name: 'that is not JSON', json: '{', status: 400, message: /JSON/ },
])('a push $name gets $status', async ({ json, status, message }) => {
  const response = await fetch(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${api.login.accessToken}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync(json),
  });
  expect(response.status).toBe(status);
  expect((await response.json()).message).toMatch(message);
});

test('requests are limited per account', async () => {
  const busyApi = await server.signIn();
  for (let index = 0; index < 10; index += 1) await busyApi.get('/profiles');
  expect((await busyApi.get('/profiles')).status).toBe(429);
});

test.each(['/contents', '/staff/inquiries'])('%s is limited per client', async (url) => {
  const request = { url, remoteAddress: createClientAddress() };
  for (let index = 0; index < 10; index += 1) await server.app.inject(request);
  expect((await server.app.inject(request)).statusCode).toBe(429);
});

test('a REST body over 1 MiB gets 413', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/profiles',
    headers: { authorization: `Bearer ${api.login.accessToken}` },
    payload: { name: 'x'.repeat(2 ** 20) },
  });
  expect(response.statusCode).toBe(413);
});
