import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Accepts a code pasted with spaces or a hyphen. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface AccountIdentity {
  id: string;
  email: string | null;
}

export interface LoginResponse extends TokenPair {
  account: AccountIdentity;
}
