import type { BodyRecord } from '@bht/domain/body';
import { type DisplayUnits, getSubject, type Profile, type Subject } from '@bht/domain/profiles';
import { formatQuantity, splitQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { Column, HERO_COLORS, HeroCard, RADIUS, Row, Stat, Text } from '../../ui';
import { ProfileAvatar, useUnits } from '../profiles';
import { MetricList } from './metric-list';
import { useAssessment, usePreviousReading } from './queries';
import { t } from './strings';
import { WeightChange } from './weight-change';

interface ReadingDetailsProps {
  record: BodyRecord;
  profile: Profile;
}

function describeBands(
  { category, sex, ageYears, heightCm }: Subject,
  units: DisplayUnits,
): string {
  if (category !== 'adult') return t(`${category}Note`);
  if (!sex || ageYears === undefined || !heightCm) return t('incompleteProfileNote');
  return t(`bandsFor.${sex}`, {
    age: ageYears,
    height: formatQuantity(heightCm, { ...units.height, decimals: 0 }),
  });
}

function ReadingHero({ record, profile }: ReadingDetailsProps): ReactNode {
  const units = useUnits(profile);
  const previous = usePreviousReading(record);
  return (
    <HeroCard gap={12} style={{ padding: 12 }}>
      <Column align="center" style={{ paddingTop: 4 }}>
        <Stat variant="display" parts={splitQuantity(record.weightKg, units.weight)} />
        {previous && <WeightChange from={previous} to={record} unit={units.mass} />}
      </Column>
      <Row
        gap={8}
        style={{ padding: 10, borderRadius: RADIUS.tile, backgroundColor: HERO_COLORS.tint }}
      >
        <ProfileAvatar profile={profile} size={32} />
        <Column grow>
          <Text variant="label">{t('savedFor', { name: profile.name })}</Text>
          <Text variant="caption" color="muted">
            {record.syncedToHealth ? t('sentToHealth') : t(`source.${record.source}`)}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

export function ReadingDetails({ record, profile }: ReadingDetailsProps): ReactNode {
  const units = useUnits(profile);
  const metrics = useAssessment(record, profile);
  const hasEstimatedComposition = metrics.some(
    ({ key, origin }) => origin === 'estimated' && key !== 'bmrKcal',
  );
  return (
    <>
      <ReadingHero record={record} profile={profile} />
      <MetricList metrics={metrics} units={units} />
      <Text variant="caption" color="muted" align="center">
        {describeBands(getSubject(profile, record.day), units)}{' '}
        {hasEstimatedComposition && t('estimateNote')}
      </Text>
    </>
  );
}
