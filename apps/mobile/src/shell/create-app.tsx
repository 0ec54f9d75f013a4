import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ComponentType, ReactNode } from 'react';
import { FeaturesContext, type Feature } from '../features/feature';
import { PrivacyLinkHandler } from '../features/privacy';
import type { Ports } from '../ports';
import { Boundary, ErrorListenerContext, ToastHost } from '../ui';
import { AccountGate } from './account-gate';
import { DisplayProviders } from './display-providers';
import { FEATURES } from './features';
import { createQueryClient } from './query-client';
import { ServicesProvider } from './services-provider';

/** `additionalFeatures` lets an entry point add its own, as the preview does for its panel. */
export function createApp(ports: Ports, additionalFeatures: Feature[] = []): ComponentType {
  const queryClient = createQueryClient(ports);
  const features = [...FEATURES, ...additionalFeatures];

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts({
      Inter_500Medium,
      Inter_600SemiBold,
      Inter_700Bold,
    });
    if (!areFontsLoaded && !fontError) return null;
    return (
      <DisplayProviders>
        <QueryClientProvider client={queryClient}>
          <FeaturesContext value={features}>
            <ErrorListenerContext value={ports.monitoring.reportError}>
              <Boundary>
                <ServicesProvider ports={ports}>
                  <AccountGate />
                </ServicesProvider>
              </Boundary>
            </ErrorListenerContext>
          </FeaturesContext>
        </QueryClientProvider>
        <PrivacyLinkHandler />
        <ToastHost />
      </DisplayProviders>
    );
  };
}
