import { KCAL_UNIT, splitQuantity } from '@bht/domain/units';
import type { ComponentProps, ReactNode } from 'react';
import { Stat } from '../../ui';
import { t } from './strings';

interface KcalStatProps extends Pick<ComponentProps<typeof Stat>, 'variant'> {
  /** Undefined is shown as a dash. */
  kcal: number | undefined;
}

export function KcalStat({ kcal, variant = 'row' }: KcalStatProps): ReactNode {
  const unknownParts = [{ text: t('unknownValue'), symbol: KCAL_UNIT.symbol }];
  return (
    <Stat
      variant={variant}
      color={kcal === undefined ? 'muted' : 'ink'}
      parts={kcal === undefined ? unknownParts : splitQuantity(kcal, KCAL_UNIT)}
    />
  );
}
