import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleClaims, AppleIdentity } from '../ports/apple-identity';

const REQUEST_TIMEOUT_MS = 8000;

export interface AppleSettings {
  baseUrl: string;
  /** The app's bundle id. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** PKCS #8, in PEM form. */
  privateKey: string;
}

const claimsSchema = z
  .object({
    sub: z.string(),
    nonce: z.string(),
    email: z.string().optional(),
    email_verified: z.unknown().optional(),
  })
  .transform(({ sub, nonce, email, email_verified }): AppleClaims => {
    // Apple sends a boolean or a string, and the string "false" is truthy.
    const isVerified = email_verified === true || email_verified === 'true';
    return { subject: sub, nonce, verifiedEmail: email && isVerified ? email.toLowerCase() : null };
  });

async function createClientSecret({
  baseUrl,
  clientId,
  teamId,
  keyId,
  privateKey,
}: AppleSettings): Promise<string> {
  return new SignJWT({ iss: teamId, sub: clientId, aud: baseUrl })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

/** Resolves to null on `invalid_grant`. Any other refusal is a fault in the settings or at Apple. */
async function postForm(
  settings: AppleSettings,
  path: string,
  fields: Record<string, string>,
): Promise<Response | null> {
  const response = await fetch(settings.baseUrl + path, {
    method: 'POST',
    body: new URLSearchParams({
      ...fields,
      client_id: settings.clientId,
      client_secret: await createClientSecret(settings),
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response;
  if ((await response.text()).includes('invalid_grant')) return null;
  throw new Error(`Apple's ${path} responded with status ${response.status}`);
}

export function createAppleIdentity(settings: AppleSettings): AppleIdentity {
  // Cached, and fetched again, with a cooldown, when a token has an unknown `kid`.
  const keySet = createRemoteJWKSet(new URL('/auth/keys', settings.baseUrl));
  const verifyOptions = {
    issuer: settings.baseUrl,
    audience: settings.clientId,
    requiredClaims: ['exp'],
  };

  return {
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, verifyOptions);
        return claimsSchema.safeParse(payload).data ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout))
          return null;
        throw error;
      }
    },
    async exchangeCode(code) {
      const response = await postForm(settings, '/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      return response && ((await response.json()) as { refresh_token: string }).refresh_token;
    },
    async revokeToken(token) {
      await postForm(settings, '/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
