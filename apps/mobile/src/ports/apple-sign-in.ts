import type { AppleCredential } from '@bht/domain/auth';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  isDark: boolean;
  height: number;
  onPress: () => void;
}

export interface AppleSignIn {
  Button: ComponentType<AppleButtonProps>;
  /** Resolves to null if the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
