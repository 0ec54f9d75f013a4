import type { TokenPair } from '@bht/domain/auth';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/api-error';
import type { SigningKeys } from './signing-keys';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15 minutes';

export interface RefreshClaims {
  accountId: string;
  sessionId: string;
  rotationCount: number;
}

/** The refresh token is a function of `claims`, so a repeated refresh returns the same token. */
export async function signTokens(keys: SigningKeys, claims: RefreshClaims): Promise<TokenPair> {
  return {
    accessToken: await new SignJWT()
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(claims.accountId)
      .setIssuedAt()
      .setExpirationTime(ACCESS_TOKEN_LIFETIME)
      .sign(keys.accessToken),
    refreshToken: await new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .sign(keys.refreshToken),
  };
}

async function verifyToken<Claims>(
  token: string,
  key: SigningKeys['accessToken'],
): Promise<Claims> {
  try {
    return (await jwtVerify<Claims>(token, key, { algorithms: [ALGORITHM] })).payload;
  } catch {
    throw new ApiError(401, 'invalid_token', 'The token is missing, invalid or expired');
  }
}

/** Returns the account id. */
export async function verifyAccessToken(keys: SigningKeys, token: string): Promise<string> {
  return (await verifyToken<{ sub: string }>(token, keys.accessToken)).sub;
}

export function verifyRefreshToken(keys: SigningKeys, token: string): Promise<RefreshClaims> {
  return verifyToken(token, keys.refreshToken);
}
