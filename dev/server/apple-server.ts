import { randomUUID } from 'node:crypto';
import type { AppleCredential } from '@bht/domain/auth';
import type { AppleSettings } from '@bht/server/src/adapters/apple-identity';
import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LOOPBACK_HOST } from './environment';

const CLIENT = { clientId: 'app.bodyhealthtracker.preview', teamId: 'DEVTEAM', keyId: 'DEVKEY' };
const SIGNING_KEY_ID = 'local-key';

export interface AppleServer {
  settings: AppleSettings;
  /** The subjects whose refresh tokens were revoked. */
  revokedSubjects: string[];
  issueCredential(claims: JWTPayload & { sub: string }, keyId?: string): Promise<AppleCredential>;
  close(): Promise<void>;
}

interface TokenRequest {
  Body: { client_secret: string; code: string; token: string };
}

/** A stand-in for Apple's key, token and revocation endpoints, on loopback. */
export async function startAppleServer(): Promise<AppleServer> {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const subjectsByCode = new Map<string, string>();
  const revokedSubjects: string[] = [];

  const app = fastify({ forceCloseConnections: true });
  await app.register(formBody);
  const verifyClientSecret = (secret: string): Promise<unknown> =>
    jwtVerify(secret, clientKeys.publicKey, {
      issuer: CLIENT.teamId,
      subject: CLIENT.clientId,
      audience: app.listeningOrigin,
    });

  app.get('/auth/keys', async () => ({
    keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: SIGNING_KEY_ID, alg: 'RS256' }],
  }));
  app.post<TokenRequest>('/auth/token', async ({ body }, reply) => {
    await verifyClientSecret(body.client_secret);
    const subject = subjectsByCode.get(body.code);
    subjectsByCode.delete(body.code);
    return subject ? { refresh_token: subject } : reply.code(400).send({ error: 'invalid_grant' });
  });
  app.post<TokenRequest>('/auth/revoke', async ({ body }) => {
    await verifyClientSecret(body.client_secret);
    revokedSubjects.push(body.token);
    return '';
  });
  const baseUrl = await app.listen({ host: LOOPBACK_HOST, port: 0 });

  return {
    settings: { ...CLIENT, baseUrl, privateKey: await exportPKCS8(clientKeys.privateKey) },
    revokedSubjects,
    async issueCredential(claims, keyId = SIGNING_KEY_ID) {
      const authorizationCode = randomUUID();
      subjectsByCode.set(authorizationCode, claims.sub);
      const payload = {
        iss: baseUrl,
        aud: CLIENT.clientId,
        exp: Math.floor(Date.now() / 1000) + 600,
        ...claims,
      };
      const identityToken = await new SignJWT(payload)
        .setProtectedHeader({ alg: 'RS256', kid: keyId })
        .sign(signingKeys.privateKey);
      return { identityToken, authorizationCode };
    },
    close: () => app.close(),
  };
}
