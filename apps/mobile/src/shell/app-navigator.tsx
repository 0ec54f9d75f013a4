import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useFeatures } from '../features/feature';
import { TABS_ROUTE, useNavigator } from '../navigation';
import { Boundary, useTheme } from '../ui';
import { TabNavigator } from './tab-navigator';
import { TwoPaneFrame } from './two-pane-frame';

const Stack = createNativeStackNavigator<ParamListBase>();

function PushedScreen({
  Screen,
  params,
}: {
  Screen: ComponentType;
  params: object | undefined;
}): ReactNode {
  const { goBack } = useNavigator();
  return (
    <Boundary onGoBack={goBack}>
      <Screen {...params} />
    </Boundary>
  );
}

export function AppNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const screens = useFeatures().flatMap(({ screens = {} }) =>
    Object.entries(screens as Record<string, ComponentType>),
  );
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
    >
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back by default, which competes with dragging a chart.
        screenOptions={{ fullScreenGestureEnabled: false, headerShown: false }}
        layout={({ state, children }) => <TwoPaneFrame state={state}>{children}</TwoPaneFrame>}
      >
        <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />
        {screens.map(([name, Screen]) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) => <PushedScreen Screen={Screen} params={route.params} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
