import type { Services } from '@bht/mobile/src/data';
import { Button, Text } from '@bht/mobile/src/ui';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { loadSampleFamily } from '../../../sample-family';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';

const STATUS_TEXTS = {
  idle: 'Two adults, a child and a cat, with a year of records.',
  loading: 'Loading…',
  loaded: 'The sample family is loaded.',
  failed: 'The sample family could not be loaded.',
};

export function SampleFamilySection(): ReactNode {
  const { services, isSignedIn } = useStore(usePreview().bridge.state);
  const [status, setStatus] = useState<keyof typeof STATUS_TEXTS>('idle');

  async function loadFamily({ store, clock }: Services): Promise<void> {
    setStatus('loading');
    try {
      await loadSampleFamily(store, { seed: 1, profileCount: 4, yearCount: 1, nowMs: clock.now() });
      setStatus('loaded');
    } catch (error) {
      setStatus('failed');
      throw error;
    }
  }

  return (
    <PanelSection title="Sample family">
      <Text color="muted">{isSignedIn ? STATUS_TEXTS[status] : 'Sign in first.'}</Text>
      <Button
        compact
        variant="tint"
        label="Load a sample family"
        disabled={!isSignedIn}
        busy={status === 'loading'}
        onPress={() => services && void loadFamily(services)}
      />
    </PanelSection>
  );
}
