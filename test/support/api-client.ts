import { randomUUID } from 'node:crypto';

/** Each method resolves to `{ status, body, headers }`, whatever the status. */
export function createApiClient(serverUrl, accessToken) {
  async function sendRequest(method, path, payload) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const { status, headers } = response;
    const isJsonResponse = headers.get('content-type')?.includes('json');
    return {
      status,
      headers,
      body: isJsonResponse ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    get: (path) => sendRequest('GET', path),
    post: (path, payload) => sendRequest('POST', path, payload),
    put: (path, payload) => sendRequest('PUT', path, payload),
    patch: (path, payload) => sendRequest('PATCH', path, payload),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readEmailedCode(serverUrl, email) {
  const { body: messages } = await createApiClient(serverUrl).get('/dev/inbox');
  return messages.find(({ to }) => to === email).text.match(/\b\d{6}\b/)[0];
}

/** Returns an API client for the account, with its tokens and identity. */
export async function signInByEmail(serverUrl, email = createEmailAddress()) {
  const anonymous = createApiClient(serverUrl);
  await anonymous.post('/auth/signup', { email });
  const { body: login } = await anonymous.post('/auth/login', {
    email,
    code: await readEmailedCode(serverUrl, email),
  });
  return { ...createApiClient(serverUrl, login.accessToken), login, email };
}
