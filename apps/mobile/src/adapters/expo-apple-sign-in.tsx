import type * as AppleAuthentication from 'expo-apple-authentication';
import type { AppleSignIn } from '../ports/apple-sign-in';
import { hasErrorCode } from './expo-error';

export function createAppleSignIn(library: typeof AppleAuthentication): AppleSignIn {
  const { WHITE, BLACK } = library.AppleAuthenticationButtonStyle;
  return {
    Button: ({ isDark, height, onPress }) => (
      <library.AppleAuthenticationButton
        buttonType={library.AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={isDark ? WHITE : BLACK}
        cornerRadius={height / 2}
        style={{ height }}
        onPress={onPress}
      />
    ),

    async requestCredential(nonce) {
      try {
        const requestedScopes = [library.AppleAuthenticationScope.EMAIL];
        const { identityToken, authorizationCode } = await library.signInAsync({
          nonce,
          requestedScopes,
        });
        if (!identityToken || !authorizationCode)
          throw new Error('signInAsync returned no identityToken or authorizationCode');
        return { identityToken, authorizationCode };
      } catch (error) {
        if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
        throw error;
      }
    },
  };
}
