import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection, PanelSwitch } from '../panel/controls';
import { BehaviorPicker } from './behavior-picker';

export function RopeSection(): ReactNode {
  const { rope } = usePreview().devices;
  const { behavior, isFast } = useStore(rope);
  return (
    <PanelSection title="Simulated rope">
      <BehaviorPicker
        label="Rope behavior"
        value={behavior}
        onChange={(value) => rope.setState({ behavior: value })}
      />
      <PanelSwitch
        label="Fast rope"
        value={isFast}
        onChange={(value) => rope.setState({ isFast: value })}
      />
    </PanelSection>
  );
}
