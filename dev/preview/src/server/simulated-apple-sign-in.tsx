import type { AppleCredential } from '@bht/domain/auth';
import type { AppleSignIn } from '@bht/mobile/src/ports/apple-sign-in';
import { Button } from '@bht/mobile/src/ui';
import { API_URL } from '../api-url';

/** Gets its credential from the development server's stand-in for Apple. */
export const simulatedAppleSignIn: AppleSignIn = {
  Button: ({ onPress }) => <Button tone="neutral" label="Sign in with Apple" onPress={onPress} />,
  async requestCredential(nonce) {
    const response = await fetch(`${API_URL}/dev/apple-credential?nonce=${nonce}`);
    return response.json() as Promise<AppleCredential>;
  },
};
