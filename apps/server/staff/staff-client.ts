/** Rejects with the server's message if the status is not 2xx. */
export async function sendRequest(method: string, path: string, body?: object): Promise<Response> {
  const { API_URL = `http://127.0.0.1:${process.env.PORT ?? 3000}`, STAFF_TOKEN = '' } =
    process.env;
  const response = await fetch(API_URL.replace(/\/$/, '') + path, {
    method,
    headers: {
      authorization: `Bearer ${STAFF_TOKEN}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  }).catch(() => {
    throw new Error(`No server answers at ${API_URL}. Start it, or set API_URL.`);
  });
  if (response.ok) return response;
  if (response.status === 401)
    throw new Error(
      'STAFF_TOKEN is missing, invalid or revoked. Create one with "token create <name>".',
    );
  // A proxy's error page is not JSON.
  const refusal = (await response.json().catch(() => null)) as { message?: string } | null;
  throw new Error(refusal?.message ?? `${API_URL} responded with status ${response.status}`);
}

export async function requestJson<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  return (await (await sendRequest(method, path, body)).json()) as Body;
}
