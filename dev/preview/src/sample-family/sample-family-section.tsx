import type { ReactNode } from 'react';

export function SampleFamilySection(): ReactNode {
  return null;
}
