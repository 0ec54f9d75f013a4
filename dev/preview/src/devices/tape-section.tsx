import { LENGTH_UNITS } from '@bht/domain/units';
import { LENGTH_RANGE_CM } from '@bht/domain/validation';
import { Button, NumberField } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';
import { BehaviorPicker } from './behavior-picker';

export function TapeSection(): ReactNode {
  const { tape } = usePreview().devices;
  const { behavior, lengthCm, pressCount } = useStore(tape);
  return (
    <PanelSection title="Simulated tape">
      <BehaviorPicker
        label="Tape behavior"
        value={behavior}
        onChange={(value) => tape.setState({ behavior: value })}
      />
      <NumberField
        label="Tape length"
        unit={LENGTH_UNITS.cm}
        range={LENGTH_RANGE_CM}
        value={lengthCm}
        onChange={(value) => tape.setState({ lengthCm: value })}
      />
      <Button
        compact
        variant="tint"
        label="Press tape button"
        onPress={() => tape.setState({ pressCount: pressCount + 1 })}
      />
    </PanelSection>
  );
}
