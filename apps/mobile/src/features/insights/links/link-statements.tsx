import type { Finding, OutcomeGroup } from '@bht/domain/insights';
import type { DisplayUnits } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { splitDifference, splitQuantity, type QuantityPart } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import { Column, formatShortDay, Row, Stat, Text, ToneContext } from '../../../ui';
import { getSeriesUnit, SERIES_STYLES } from '../series-display';
import { t } from '../strings';
import type { LinkReport } from './use-link-report';

const OUTCOME_SERIES = {
  moodScore: 'moodScore',
  nextMoodScore: 'moodScore',
  kcal: 'kcal',
  weightChangeKg: 'weightKg',
} as const;

function splitOutcome(
  { outcome }: Finding,
  { mean }: OutcomeGroup,
  units: DisplayUnits,
): QuantityPart[] {
  if (outcome === 'kcal') return splitQuantity(mean, getSeriesUnit('kcal', units));
  return splitDifference(
    mean,
    outcome === 'weightChangeKg'
      ? { ...units.mass, decimals: 2 }
      : getSeriesUnit('moodScore', units),
  );
}

interface FindingStatementProps {
  finding: Finding;
  analyzedTo: Day;
  units: DisplayUnits;
}

export function FindingStatement({ finding, analyzedTo, units }: FindingStatementProps): ReactNode {
  const today = useToday();
  const { outcome, direction, groups, dayCount } = finding;
  const factor = t(`factor.${finding.factor}`);
  return (
    <ToneContext value={SERIES_STYLES[OUTCOME_SERIES[outcome]].tone}>
      <Text variant="row">{t(`finding.${outcome}`, { direction: t(direction), factor })}</Text>
      {groups && (
        <Row gap={12} align="flex-start">
          <Column grow>
            <Stat color="strong" parts={splitOutcome(finding, groups.above, units)} />
            <Text variant="caption" color="muted">
              {t('groupAbove', { count: groups.above.dayCount, factor })}
            </Text>
          </Column>
          <Column grow>
            <Stat parts={splitOutcome(finding, groups.others, units)} />
            <Text variant="caption" color="muted">
              {t('groupOthers', { count: groups.others.dayCount })}
            </Text>
          </Column>
        </Row>
      )}
      <Text variant="caption" color="muted">
        {t('findingNote', { count: dayCount, day: formatShortDay(analyzedTo, today) })}
      </Text>
    </ToneContext>
  );
}

export function WaitingStatement({
  missingDayCount,
  nextAnalysisOn,
}: Extract<LinkReport, { status: 'waiting' }>): ReactNode {
  const today = useToday();
  const needsDays = missingDayCount > 0;
  return (
    <Column gap={2}>
      <Text variant="row">
        {needsDays ? t('needsDaysTitle', { count: missingDayCount }) : t('noLinkTitle')}
      </Text>
      <Text variant="caption" color="muted">
        {needsDays
          ? t('needsDaysMessage')
          : t('nextLook', { day: formatShortDay(nextAnalysisOn, today) })}
      </Text>
    </Column>
  );
}
