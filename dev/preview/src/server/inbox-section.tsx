import { Column, Text } from '@bht/mobile/src/ui';
import type { ReactNode } from 'react';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';
import { usePolledValue } from '../panel/use-polled-value';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function InboxSection(): ReactNode {
  const { apiUrl } = usePreview().ports;
  const [latest] =
    usePolledValue(async () => (await fetch(`${apiUrl}/dev/inbox`)).json() as Promise<Mail[]>) ??
    [];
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
