import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Tab } from '../features/feature';
import { Boundary, HasTabBarContext, useWindowLayout } from '../ui';
import { FeatureListeners } from './feature-listeners';
import { TabBar, useTabs } from './tab-bar';

const Tabs = createBottomTabNavigator<ParamListBase>();

/** On a tablet this navigator is the detail pane, and `TwoPaneFrame` renders the tab's own screen. */
function TabContent({ tab }: { tab: Tab }): ReactNode {
  const { isTwoPane } = useWindowLayout();
  return (
    <HasTabBarContext value={!isTwoPane}>
      <Boundary>{isTwoPane ? <tab.DefaultDetail /> : <tab.Screen />}</Boundary>
    </HasTabBarContext>
  );
}

export function TabNavigator(): ReactNode {
  const { isTwoPane } = useWindowLayout();
  const tabs = useTabs();
  return (
    <>
      <FeatureListeners slot="NavigationListener" />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => (isTwoPane ? null : <TabBar activeIndex={state.index} />)}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name}>
            {() => <TabContent tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </>
  );
}
