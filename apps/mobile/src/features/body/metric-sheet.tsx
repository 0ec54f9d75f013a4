import { hasStandard, type AssessedMetric, type BodyRecord } from '@bht/domain/body';
import { getSubject, type Profile, type Settings, type Subject } from '@bht/domain/profiles';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';
import { useSettings } from '../../data';
import { Button, Column, ListCard, Sheet, Text, useWindowLayout } from '../../ui';
import { useUnits } from '../profiles';
import { getMetricLabel } from './metric-display';
import { getMetricMeaning } from './metric-meanings';
import { MetricRow } from './metric-row';
import { getSourceText, METRIC_SOURCES } from './metric-sources';
import { t } from './strings';
import { useOpenTrend } from './use-open-trend';

export interface MetricSheetProps {
  metric: AssessedMetric;
  record: BodyRecord;
  profile: Profile;
  onClose: () => void;
}

function describeBandSource(
  { key, band }: AssessedMetric,
  { category }: Subject,
  { bmiStandard }: Settings,
): string {
  if (!hasStandard(key)) return getSourceText('none');
  if (category === 'child')
    return getSourceText(key === 'bmi' || key === 'bodyFatPct' ? `child.${key}` : 'child.none');
  if (!band) return t('incompleteProfileNote');
  return getSourceText(key === 'bmi' ? bmiStandard : METRIC_SOURCES[key].band);
}

function Paragraph({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap={2} style={{ paddingHorizontal: 4 }}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Text color="muted">{text}</Text>
    </Column>
  );
}

export function MetricSheet({ metric, record, profile, onClose }: MetricSheetProps): ReactNode {
  const { key, origin } = metric;
  const settings = useSettings();
  const { shouldStackCards } = useWindowLayout();
  const units = useUnits(profile);
  const openTrend = useOpenTrend(profile.id);

  function showTrend(): void {
    onClose();
    openTrend(key);
  }

  return (
    <Sheet
      title={getMetricLabel(key)}
      onClose={onClose}
      footer={<Button grow icon={ChartSpline} label={t('seeTrend')} onPress={showTrend} />}
    >
      <ListCard>
        <MetricRow
          metric={metric}
          source={record.source}
          units={units}
          isStacked={shouldStackCards}
        />
      </ListCard>
      <Paragraph title={t('whatItIs')} text={getMetricMeaning(key)} />
      <Paragraph
        title={t('valueSource')}
        text={
          origin === 'reported'
            ? t(`reportedBy.${record.source}`)
            : getSourceText(METRIC_SOURCES[key].value)
        }
      />
      <Paragraph
        title={t('bandSource')}
        text={describeBandSource(metric, getSubject(profile, record.day), settings)}
      />
    </Sheet>
  );
}
