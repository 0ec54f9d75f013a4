import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Accepts a code pasted with spaces or a hyphen. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

/** The error code, with status 410, on which a phone clears its data. */
export const ACCOUNT_DELETED = 'account_deleted';

export const appleCredentialSchema = z.object({
  identityToken: z.string().max(8000),
  authorizationCode: z.string().max(1000),
});

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().max(1000),
});

export const loginResponseSchema = tokenPairSchema.extend({
  account: z.object({ id: z.uuid(), email: z.string().nullable() }),
});

export type AppleCredential = z.infer<typeof appleCredentialSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
export type AccountIdentity = LoginResponse['account'];
