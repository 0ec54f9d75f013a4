import { Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';

export function HealthSection(): ReactNode {
  const { weighIns } = useStore(usePreview().health.state);
  return (
    <PanelSection title="Health platform">
      {weighIns.length === 0 && <Text color="muted">It holds nothing.</Text>}
      {weighIns.map(({ recordId, measuredAtMs, values }) => (
        <Text key={recordId} variant="caption">
          {new Date(measuredAtMs).toLocaleString()}: {values.weightKg} kg
        </Text>
      ))}
    </PanelSection>
  );
}
