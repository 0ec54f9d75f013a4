import { Button, Text, Touchable, useTheme } from '@bht/mobile/src/ui';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DevicesSection } from '../devices/devices-section';
import { DietSection } from '../diet/diet-section';
import { HealthSection } from '../health/health-section';
import { RemindersSection } from '../reminders/reminders-section';
import { SampleFamilySection } from '../sample-family/sample-family-section';
import { InboxSection } from '../server/inbox-section';
import { StorageSection } from '../server/storage-section';
import { PermissionsSection, SystemSection } from '../system/system-sections';

export const PANEL_WIDTH = 330;

/** Docked beside the app on a wide window, and otherwise folded behind a handle. */
export function PanelDrawer({ isDocked }: { isDocked: boolean }): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  if (!isDocked && !isOpen) {
    return (
      <Touchable
        aria-label="Open control panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.muted }]}
      >
        <Text variant="micro" color="on">
          ‹
        </Text>
      </Touchable>
    );
  }
  return (
    <View
      role="complementary"
      aria-label="Control panel"
      style={[styles.panel, { backgroundColor: colors.page, borderColor: colors.line }]}
    >
      <View style={styles.header}>
        <Text variant="heading" grow>
          Control panel
        </Text>
        {!isDocked && (
          <Button compact variant="tint" label="Close panel" onPress={() => setIsOpen(false)} />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        <InboxSection />
        <SampleFamilySection />
        <SystemSection />
        <DevicesSection />
        <PermissionsSection />
        <HealthSection />
        <RemindersSection />
        <DietSection />
        <StorageSection />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 12,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    pointerEvents: 'auto',
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PANEL_WIDTH,
    borderLeftWidth: 1,
    pointerEvents: 'auto',
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 16 },
  sections: { gap: 10, padding: 12, paddingTop: 0 },
});
