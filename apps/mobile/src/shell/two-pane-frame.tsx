import type { NavigationState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListPaneContext, TabStateProvider } from '../navigation';
import { Boundary, useTheme, useWindowLayout } from '../ui';
import { TabRail, useTabs } from './tab-bar';

function ListPane({ state }: { state: NavigationState }): ReactNode {
  const { colors } = useTheme();
  const [tabsRoute, detailRoute] = state.routes;
  const activeIndex = tabsRoute?.state?.index ?? 0;
  const tab = useTabs()[activeIndex];
  const context = useMemo(() => ({ detailRoute }), [detailRoute]);
  return (
    <ListPaneContext value={context}>
      <TabRail activeIndex={activeIndex} />
      <View style={[styles.listPane, { borderColor: colors.line }]}>
        <Boundary key={activeIndex}>{tab && <tab.Screen />}</Boundary>
      </View>
    </ListPaneContext>
  );
}

/** The stack keeps its place in the tree at every width, so rotating loses no screen state. */
export function TwoPaneFrame({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const { isTwoPane } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (
    <TabStateProvider>
      <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {isTwoPane && <ListPane state={state} />}
        <View style={styles.detailPane}>{children}</View>
      </View>
    </TabStateProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  listPane: { width: '44%', maxWidth: 390, borderRightWidth: StyleSheet.hairlineWidth },
  detailPane: { flex: 1 },
});
