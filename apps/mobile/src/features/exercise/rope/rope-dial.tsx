import type { ReactNode } from 'react';
import { ProgressRing, Text, useTheme } from '../../../ui';
import { t } from '../strings';

export function RopeDial({ jumps, fraction }: { jumps: number; fraction: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <ProgressRing
      fraction={fraction}
      label={t('jumpCount', { count: jumps })}
      size={272}
      strokeWidth={14}
      trackColor={colors.sunk}
      fillColor={colors.card}
    >
      <Text variant="live" style={{ fontVariant: ['tabular-nums'] }}>
        {jumps}
      </Text>
      <Text variant="heading" color="muted">
        {t('jumpsUnit')}
      </Text>
    </ProgressRing>
  );
}
