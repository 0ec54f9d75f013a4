import type { ReactNode } from 'react';
import { RopeSection } from './rope-section';
import { ScaleSection } from './scale-section';
import { TapeSection } from './tape-section';

export function DevicesSection(): ReactNode {
  return (
    <>
      <ScaleSection />
      <TapeSection />
      <RopeSection />
    </>
  );
}
