import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { Column, Row } from '../layout/stack';
import { useWindowLayout } from '../layout/window-layout';
import { useTheme } from '../theme/theme';
import { RADIUS, type Tone } from '../theme/tokens';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A compact button. */
  action?: ReactNode;
}

/** An inline explanation that stays on screen, unlike a toast. */
export function Notice({ message, icon = Info, tone = 'neutral', action }: NoticeProps): ReactNode {
  const { colors } = useTheme(tone);
  const { shouldStackCards } = useWindowLayout();
  return (
    <Row
      role="status"
      gap={12}
      style={{ padding: 12, borderRadius: RADIUS.tile, backgroundColor: colors.tint }}
    >
      <Icon icon={icon} color="strong" tone={tone} />
      <Column grow>
        <Text tone={tone}>{message}</Text>
        {shouldStackCards && <Column style={{ alignSelf: 'flex-end' }}>{action}</Column>}
      </Column>
      {!shouldStackCards && action}
    </Row>
  );
}
