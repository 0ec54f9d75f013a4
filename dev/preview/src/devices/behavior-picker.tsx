import { Segmented, type ChoiceProps } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import type { PeripheralBehavior } from './simulated-radio';

const BEHAVIORS = [
  { value: 'normal', label: 'On' },
  { value: 'off', label: 'Switched off' },
  { value: 'dropping', label: 'Drops' },
] as const;

export function BehaviorPicker(props: Omit<ChoiceProps<PeripheralBehavior>, 'options'>): ReactNode {
  return <Segmented {...props} options={BEHAVIORS} />;
}
