import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { DeleteAccountRow } from './delete-account-rows';
import { DeleteAccountScreen } from './delete-account-screen';
import { SignInAgainScreen } from './sign-in-again-screen';
import { SignOutRow } from './sign-out-row';

export { DeleteEmptyAccountRow } from './delete-account-rows';
export { SignInScreen } from './sign-in-screen';
export { SignOutRow };

declare module '../../navigation' {
  interface Routes {
    SignInAgain: NoParams;
    DeleteAccount: NoParams;
  }
}

export const accountFeature: Feature = {
  name: 'account',
  screens: { SignInAgain: SignInAgainScreen, DeleteAccount: DeleteAccountScreen },
  settingsRows: [
    { id: 'signOut', section: 'account', Component: SignOutRow },
    { id: 'deleteAccount', section: 'account', Component: DeleteAccountRow },
  ],
};
