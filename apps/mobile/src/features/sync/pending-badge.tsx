import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Icon, RADIUS, Row, Text, Touchable, useTheme, useWindowLayout } from '../../ui';
import { usePendingCount } from './queries';
import { t } from './strings';

export function PendingBadge(): ReactNode {
  const { open } = useNavigator();
  const { colors } = useTheme();
  const { shouldStackCards: isNarrow } = useWindowLayout();
  const count = usePendingCount();
  if (count === 0) return null;
  const label = t('pending', { count });
  return (
    <Touchable aria-label={label} onPress={() => open('Sync')} style={{ paddingVertical: 6 }}>
      <Row
        gap={6}
        style={{
          paddingHorizontal: 12,
          paddingVertical: 8,
          borderRadius: RADIUS.full,
          backgroundColor: colors.sunk,
        }}
      >
        <Icon icon={CloudUpload} size={16} />
        <Text variant="smallLabel" maxFontSizeMultiplier={1.3}>
          {isNarrow ? count : label}
        </Text>
      </Row>
    </Touchable>
  );
}
