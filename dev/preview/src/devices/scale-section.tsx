import { IMPEDANCE_RANGE_OHM } from '@bht/domain/body';
import { WEIGHT_UNITS } from '@bht/domain/units';
import { WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { ChipGroup, Column, NumberField, Row } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection, PanelSwitch } from '../panel/controls';
import { BehaviorPicker } from './behavior-picker';
import { ScaleMemoryControls } from './scale-memory-controls';
import { SCALE_MODELS } from './scale-state';

const OHM = { symbol: 'Ω', decimals: 0 };

export function ScaleSection(): ReactNode {
  const { bluetooth, scale } = usePreview().devices;
  const { isOn } = useStore(bluetooth);
  const { model, behavior, weightKg, impedanceOhm } = useStore(scale);
  return (
    <PanelSection title="Simulated scale">
      <PanelSwitch
        label="Bluetooth on"
        value={isOn}
        onChange={(value) => bluetooth.setState({ isOn: value })}
      />
      <ChipGroup
        label="Scale model"
        options={SCALE_MODELS}
        value={model}
        onChange={(value) => scale.setState({ model: value })}
      />
      <BehaviorPicker
        label="Scale behavior"
        value={behavior}
        onChange={(value) => scale.setState({ behavior: value })}
      />
      <Row gap={8}>
        <Column grow>
          <NumberField
            label="Scale weight"
            unit={WEIGHT_UNITS.kg}
            range={WEIGHT_RANGE_KG}
            value={weightKg}
            onChange={(value) => scale.setState({ weightKg: value })}
          />
        </Column>
        <Column grow>
          <NumberField
            label="Impedance"
            unit={OHM}
            range={IMPEDANCE_RANGE_OHM}
            value={impedanceOhm}
            onChange={(value) => scale.setState({ impedanceOhm: value })}
          />
        </Column>
      </Row>
      <ScaleMemoryControls />
    </PanelSection>
  );
}
