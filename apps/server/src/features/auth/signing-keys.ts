import { createHmac, webcrypto } from 'node:crypto';

/** One key per purpose, so that a value signed for one purpose is invalid for the others. */
export interface SigningKeys {
  accessToken: webcrypto.CryptoKey;
  refreshToken: webcrypto.CryptoKey;
  emailCode: Buffer;
  rateLimit: Buffer;
}

export async function createSigningKeys(secret: string): Promise<SigningKeys> {
  const deriveKey = (purpose: string): Buffer =>
    createHmac('sha256', secret).update(purpose).digest();
  const importKey = (bytes: Buffer): Promise<webcrypto.CryptoKey> =>
    webcrypto.subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  return {
    accessToken: await importKey(Buffer.from(secret)),
    refreshToken: await importKey(deriveKey('refresh-token')),
    emailCode: deriveKey('email-code'),
    rateLimit: deriveKey('rate-limit'),
  };
}
