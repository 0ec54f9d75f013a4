import { splitActiveTime, sumEntries, type ExerciseEntry } from '@bht/domain/exercise';
import { KCAL_UNIT, splitQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { Row, Stat } from '../../../ui';

export function TotalsRow({ entries }: { entries: ExerciseEntry[] }): ReactNode {
  return (
    <Row wrap align="baseline" justify="space-between">
      <Stat variant="display" parts={splitActiveTime(entries)} />
      <Stat parts={splitQuantity(sumEntries(entries).kcal, KCAL_UNIT)} />
    </Row>
  );
}
