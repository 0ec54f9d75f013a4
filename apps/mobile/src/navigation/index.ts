import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';

export { TabStateProvider, useTabState } from './tab-state';

export const TABS_ROUTE = 'Tabs';

export type TabName = 'Home' | 'Records' | 'Habits' | 'Discover' | 'My';

/** The parameters of each pushed screen, by route name. Each feature's `index.ts` augments it. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Routes {}

export type NoParams = Record<string, never>;

/** A route name, followed by its parameters unless all of them are optional. */
export type RouteTarget = {
  [Name in keyof Routes]: NoParams extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

export interface Navigator {
  /** Pushes a screen. From a tablet's list pane it replaces the detail pane instead. */
  open: (...target: RouteTarget) => void;
  replace: (...target: RouteTarget) => void;
  goBack: () => void;
  /** Closes every pushed screen and shows the tab. */
  openTab: (name: TabName) => void;
}

/** Set inside a tablet's list pane, with the route that the detail pane shows, if any. */
export const ListPaneContext = createContext<{
  detailRoute?: { name: string; params?: object };
} | null>(null);

export function useNavigator(): Navigator {
  const navigation = useNavigation();
  const isInListPane = use(ListPaneContext) !== null;
  return useMemo(() => {
    function createOpenAction(...[name, params]: RouteTarget): NavigationAction {
      const [tabsRoute, detailRoute] = navigation.getState()?.routes ?? [];
      if (!isInListPane || !tabsRoute || !detailRoute) return StackActions.push(name, params);
      const routes: Omit<Route<string>, 'key'>[] = [tabsRoute, { name, params }];
      // One action, so that a form's discard guard blocks the new screen along with its own removal.
      return CommonActions.reset({
        index: 1,
        routes,
      });
    }
    return {
      open: (...target) => navigation.dispatch(createOpenAction(...target)),
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () => navigation.goBack(),
      openTab: (name) =>
        navigation.dispatch(CommonActions.navigate(TABS_ROUTE, { screen: name }, { pop: true })),
    };
  }, [navigation, isInListPane]);
}
