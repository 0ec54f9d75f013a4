import type { AppleCredential } from '@bht/domain/auth';
import type { AppleSignIn } from '@bht/mobile/src/ports/apple-sign-in';
import { Button } from '@bht/mobile/src/ui';
import { fetchDevJson } from './fetch-dev-json';

/** Gets its credential from the development server's stand-in for Apple. */
export const simulatedAppleSignIn: AppleSignIn = {
  Button: ({ onPress }) => <Button tone="neutral" label="Sign in with Apple" onPress={onPress} />,
  requestCredential: (nonce) => fetchDevJson<AppleCredential>(`apple-credential?nonce=${nonce}`),
};
