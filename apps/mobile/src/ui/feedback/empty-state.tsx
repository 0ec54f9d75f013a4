import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconBadge } from '../display/icon';
import { Text } from '../display/text';
import { Column } from '../layout/stack';
import type { Tone } from '../theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={16} align="center" justify="center" style={{ flexGrow: 1, padding: 24 }}>
      <IconBadge icon={icon} tone={tone} size={72} shape="circle" />
      <Column gap={6} style={{ maxWidth: 320 }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
