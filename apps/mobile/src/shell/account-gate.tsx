import type { ReactNode } from 'react';
import { ACCOUNT, usePreference } from '../data';
import { SignInScreen } from '../features/account';
import { useFeatures } from '../features/feature';
import { OnboardingScreen } from '../features/onboarding';
import { SelectionProvider } from '../features/profiles';
import { AppNavigator } from './app-navigator';

/** Chooses between sign-in, onboarding and the app itself. */
export function AccountGate(): ReactNode {
  const account = usePreference(ACCOUNT);
  const features = useFeatures();
  if (!account) return <SignInScreen />;
  return (
    <>
      {features.map(
        ({ name, Background }) => Background && <Background key={`${account.id}:${name}`} />,
      )}
      <SelectionProvider key={account.id} withoutProfile={<OnboardingScreen />}>
        <AppNavigator />
      </SelectionProvider>
    </>
  );
}
