import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeatures, type Tab } from '../features/feature';
import { useNavigator } from '../navigation';
import { AppMark, Icon, RADIUS, Text, Touchable, useTheme } from '../ui';

export function useTabs(): Tab[] {
  return useFeatures().flatMap(({ tab }) => tab ?? []);
}

function TabButtons({
  activeIndex,
  isVertical,
}: {
  activeIndex: number;
  isVertical?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { openTab } = useNavigator();
  const tabs = useTabs();
  return (
    <View role="tablist" style={isVertical ? styles.verticalList : styles.horizontalList}>
      {tabs.map(({ name, label, icon }, index) => {
        const isActive = index === activeIndex;
        const color = isActive ? 'strong' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => openTab(name)}
            style={[styles.tab, !isVertical && styles.fill]}
          >
            <View style={[styles.pill, { backgroundColor: isActive ? colors.tint : colors.card }]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <Text variant="micro" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabBar({ activeIndex }: { activeIndex: number }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      <TabButtons activeIndex={activeIndex} />
    </View>
  );
}

export function TabRail({ activeIndex }: { activeIndex: number }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      style={[styles.rail, { backgroundColor: colors.card, borderColor: colors.line }]}
      contentContainerStyle={[
        styles.railContent,
        { paddingTop: insets.top + 12, paddingBottom: insets.bottom },
      ]}
    >
      <AppMark size={44} />
      <TabButtons activeIndex={activeIndex} isVertical />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  railContent: { flexGrow: 1, alignItems: 'center', gap: 24 },
  rail: { width: 88, flexGrow: 0, flexShrink: 0, borderRightWidth: StyleSheet.hairlineWidth },
  horizontalList: { flexDirection: 'row', paddingHorizontal: 8 },
  verticalList: { flexGrow: 1, maxHeight: 340, justifyContent: 'space-between' },
  fill: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 7 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
