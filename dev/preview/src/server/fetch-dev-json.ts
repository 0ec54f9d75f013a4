import { API_URL } from '../api-url';

/** Rejects on an error status, so that an error body is never used as `Body`. */
export async function fetchDevJson<Body>(path: string): Promise<Body> {
  const response = await fetch(`${API_URL}/dev/${path}`);
  if (!response.ok)
    throw new Error(`GET /dev/${path} responded with a status of ${response.status}`);
  return (await response.json()) as Body;
}
