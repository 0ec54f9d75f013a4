import { Fragment, type ReactNode } from 'react';
import { ACCOUNT, usePreference } from '../data';
import { SignInScreen } from '../features/account';
import { OnboardingScreen } from '../features/onboarding';
import { SelectionProvider } from '../features/profiles';
import { AppNavigator } from './app-navigator';
import { FeatureListeners } from './feature-listeners';

/** Chooses between sign-in, onboarding and the app itself. */
export function AccountGate(): ReactNode {
  const account = usePreference(ACCOUNT);
  if (!account) return <SignInScreen />;
  return (
    <Fragment key={account.id}>
      <FeatureListeners slot="Background" />
      <SelectionProvider withoutProfile={<OnboardingScreen />}>
        <AppNavigator />
      </SelectionProvider>
    </Fragment>
  );
}
