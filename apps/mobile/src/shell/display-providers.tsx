import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorSchemeProvider, WindowLayoutProvider } from '../ui';

export function DisplayProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <ColorSchemeProvider>
          <WindowLayoutProvider>{children}</WindowLayoutProvider>
        </ColorSchemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
