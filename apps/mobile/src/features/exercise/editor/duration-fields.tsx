import { JUMP_ROPE_ID, JUMPS_RANGE } from '@bht/domain/exercise';
import type { ReactNode } from 'react';
import { CountField, useFormField } from '../../../ui';
import { ChipScroller } from '../fields/chip-scroller';
import { DurationField } from '../fields/number-fields';
import { formatDuration } from '../format-exercise';
import { t } from '../strings';
import type { EntryControl } from './entry-form';

const DURATION_OPTIONS = [600, 1200, 1800, 2700, 3600, 5400].map((value) => ({
  value,
  label: formatDuration(value),
}));

interface DurationFieldsProps {
  control: EntryControl;
  defId: string;
}

export function DurationFields({ control, defId }: DurationFieldsProps): ReactNode {
  const duration = useFormField(control, 'durationSec');
  const jumps = useFormField(control, 'jumps');
  return (
    <>
      <DurationField {...duration} large label={t('duration')} />
      <ChipScroller
        label={t('commonDurations')}
        options={DURATION_OPTIONS}
        value={duration.value}
        onChange={duration.onChange}
      />
      {defId === JUMP_ROPE_ID && (
        <CountField {...jumps} label={t('jumps')} hint={t('optional')} range={JUMPS_RANGE} />
      )}
    </>
  );
}
