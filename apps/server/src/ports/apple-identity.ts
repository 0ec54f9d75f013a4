export interface AppleClaims {
  subject: string;
  nonce: string;
  /** Null unless Apple has verified the address. */
  verifiedEmail: string | null;
}

export interface AppleIdentity {
  /** Resolves to null if the signature, issuer, audience or expiry is invalid. */
  verifyIdentityToken(identityToken: string): Promise<AppleClaims | null>;
  /** Resolves to Apple's refresh token, or to null if the code is used or expired. */
  exchangeCode(authorizationCode: string): Promise<string | null>;
  revokeToken(refreshToken: string): Promise<void>;
}
