import { Button, Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePreview } from '../create-preview';

const DAY_MS = 86_400_000;
const UNSET_CLOCK_MS = Date.UTC(2000, 0, 2);

export function ScaleMemoryControls(): ReactNode {
  const { scale } = usePreview().devices;
  const { model, weightKg, memory, users } = useStore(scale);
  if (model === 'json' || model === 'unknown') return null;

  function storeWeight(timeMs: number): void {
    if (weightKg !== null) scale.setState({ memory: [...memory, { weightKg, timeMs }] });
  }

  return (
    <>
      <Text color="muted">Readings in memory: {memory.length}</Text>
      <Button
        compact
        variant="tint"
        label="Store as yesterday’s"
        onPress={() => storeWeight(Date.now() - DAY_MS)}
      />
      {model === 'beurer' ? (
        <>
          <Text color="muted">
            Users:{' '}
            {users
              .map(({ initials, consentCode }) => `${initials} (code ${consentCode})`)
              .join(', ') || 'none'}
          </Text>
          <Button
            compact
            variant="tint"
            label="Remove batteries"
            onPress={() => scale.setState({ users: [] })}
          />
        </>
      ) : (
        <Button
          compact
          variant="tint"
          label="Store with clock unset"
          onPress={() => storeWeight(UNSET_CLOCK_MS)}
        />
      )}
    </>
  );
}
