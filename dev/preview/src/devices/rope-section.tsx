import { Segmented } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection, PanelSwitch } from '../panel/controls';
import { BehaviorPicker } from './behavior-picker';

const MODELS = [
  { value: 'json', label: 'JSON' },
  { value: 'renpho', label: 'Renpho' },
] as const;

export function RopeSection(): ReactNode {
  const { rope } = usePreview().devices;
  const { model, behavior, isFast } = useStore(rope);
  return (
    <PanelSection title="Simulated rope">
      <Segmented
        label="Rope model"
        options={MODELS}
        value={model}
        onChange={(value) => rope.setState({ model: value })}
      />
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
