import { Segmented, Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection, PanelSwitch } from '../panel/controls';
import { PERMISSIONS } from './simulated-system';

const FORM_FACTORS = [
  { value: 'phone', label: 'Phone' },
  { value: 'tablet', label: 'Tablet' },
] as const;

export function SystemSection(): ReactNode {
  const { state } = usePreview().system;
  const { formFactor, fontScale, isAirplaneMode, lastAction } = useStore(state);
  return (
    <PanelSection title="System">
      <Segmented
        label="Width"
        options={FORM_FACTORS}
        value={formFactor}
        onChange={(value) => state.setState({ formFactor: value })}
      />
      <PanelSwitch
        label="Text at 200 %"
        value={fontScale === 2}
        onChange={(isOn) => state.setState({ fontScale: isOn ? 2 : 1 })}
      />
      <PanelSwitch
        label="Airplane mode"
        value={isAirplaneMode}
        onChange={(value) => state.setState({ isAirplaneMode: value })}
      />
      {lastAction ? (
        <Text variant="caption" color="muted">
          Last system action: {lastAction}
        </Text>
      ) : null}
    </PanelSection>
  );
}

export function PermissionsSection(): ReactNode {
  const { state } = usePreview().system;
  const { deniedPermissions } = useStore(state);
  return (
    <PanelSection title="Permissions">
      {PERMISSIONS.map((permission) => {
        const others = deniedPermissions.filter((denied) => denied !== permission);
        return (
          <PanelSwitch
            key={permission}
            label={`Allow ${permission}`}
            value={!deniedPermissions.includes(permission)}
            onChange={(isAllowed) =>
              state.setState({ deniedPermissions: isAllowed ? others : [...others, permission] })
            }
          />
        );
      })}
    </PanelSection>
  );
}
