import type { ReactNode } from 'react';
import { Text } from '../../../ui';
import { useSelection } from '../../profiles';
import { TrendPanel } from '../../trends';
import { t } from '../strings';
import { MOOD_SCORE_METRIC } from '../trend-metric';
import { DayEntries } from './day-entries';

export function GraphView(): ReactNode {
  const { profile } = useSelection();
  return (
    <>
      <TrendPanel metric={MOOD_SCORE_METRIC} profile={profile} />
      <Text variant="caption" color="muted" style={{ paddingHorizontal: 4 }}>
        {t('scoreExplanation')}
      </Text>
      <DayEntries />
    </>
  );
}
