import { ChipGroup, TextField } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';

/** Labelled by what the local Open Food Facts stand-in answers. */
const SAMPLE_BARCODES = [
  { label: 'None', value: '' },
  { label: 'Complete', value: '2000000000015' },
  { label: 'kJ only', value: '2000000000022' },
  { label: 'Incomplete', value: '2000000000039' },
  { label: 'Unknown', value: '2000000000046' },
  { label: 'Overloaded', value: '2000000000503' },
];

export function DietSection(): ReactNode {
  const { camera } = usePreview().diet;
  const { barcodeInView } = useStore(camera);
  const showBarcode = (code: string): void => camera.setState({ barcodeInView: code });
  return (
    <PanelSection title="Barcode camera">
      <TextField label="Barcode in view" value={barcodeInView} onChange={showBarcode} />
      <ChipGroup
        label="Sample barcodes"
        options={SAMPLE_BARCODES}
        value={barcodeInView}
        onChange={showBarcode}
      />
    </PanelSection>
  );
}
