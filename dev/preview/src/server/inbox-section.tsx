import { Column, Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { PanelSection } from '../panel/controls';
import { usePolledValue } from '../panel/use-polled-value';
import { fetchDevJson } from './fetch-dev-json';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function InboxSection(): ReactNode {
  const [latest] = usePolledValue(() => fetchDevJson<Mail[]>('inbox')) ?? [];
  return (
    <PanelSection title="Mail inbox">
      {latest ? (
        <Column>
          <Text variant="title" selectable>
            {/\b\d{6}\b/.exec(latest.text)?.[0]}
          </Text>
          <Text variant="caption">{latest.subject}</Text>
          <Text variant="caption" color="muted">
            To {latest.to}
          </Text>
        </Column>
      ) : (
        <Text color="muted">
          Enter any email address in the app. Its sign-in code arrives here.
        </Text>
      )}
    </PanelSection>
  );
}
