import { Button, Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';
import { listForeignWeighIns } from './simulated-health';

const LISTED_WEIGH_IN_COUNT = 5;
const PAST_WEEKS = Array.from({ length: 104 }, (_, index) => index + 1);

export function HealthSection(): ReactNode {
  const { state, addForeignWeighIns, deleteLastForeignWeighIn } = usePreview().health;
  const { weighIns, foreignChanges } = useStore(state);
  return (
    <PanelSection title="Health platform">
      <Text color="muted">{`Readings: ${weighIns.length} from this app, ${listForeignWeighIns(foreignChanges).length} from another.`}</Text>
      {weighIns.slice(0, LISTED_WEIGH_IN_COUNT).map(({ recordId, measuredAtMs, values }) => (
        <Text key={recordId} variant="caption">
          {new Date(measuredAtMs).toLocaleString()}: {values.weightKg} kg
        </Text>
      ))}
      <Button
        compact
        variant="tint"
        label="Another app adds a reading"
        onPress={() => addForeignWeighIns([0])}
      />
      <Button
        compact
        variant="tint"
        label="Another app adds two years"
        onPress={() => addForeignWeighIns(PAST_WEEKS)}
      />
      <Button
        compact
        variant="tint"
        label="Another app deletes a reading"
        onPress={deleteLastForeignWeighIn}
      />
    </PanelSection>
  );
}
