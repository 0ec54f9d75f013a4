import { hasStaleHeight, type BodyRecord } from '@bht/domain/body';
import { getSubject, type Profile, type Subject } from '@bht/domain/profiles';
import { formatQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Boundary, Button, Notice, Text, useWindowLayout } from '../../ui';
import { useUnits } from '../profiles';
import { TrendExplorer } from '../trends';
import { GrowthCard } from './growth-card';
import { MetricList } from './metric-list';
import { useAssessment } from './queries';
import { ReadingHero } from './reading-hero';
import { t } from './strings';

function Footnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" align="center">
      {text}
    </Text>
  );
}

interface MissingDetail {
  message: string;
  route: 'EditProfile' | 'Heights';
}

/** What the profile lacks for the bands, and the screen on which to add it. */
function findMissingDetail(subject: Subject): MissingDetail | undefined {
  const { category, sex, ageYears, heightCm } = subject;
  if (category === 'pet') return undefined;
  if (!sex || ageYears === undefined)
    return { message: t('incompleteProfileNote'), route: 'EditProfile' };
  if (!heightCm) return { message: t('missingHeightNote'), route: 'Heights' };
  return hasStaleHeight(subject) ? { message: t('staleHeightNote'), route: 'Heights' } : undefined;
}

/** Says whose standards the bands are. */
function BandsNote({ profile, subject }: { profile: Profile; subject: Subject }): ReactNode {
  const units = useUnits(profile);
  const { category, sex, ageYears, heightCm } = subject;
  if (category !== 'adult') return <Footnote text={t(`${category}Note`)} />;
  if (!sex || ageYears === undefined || !heightCm) return null;
  const height = formatQuantity(heightCm, { ...units.height, decimals: 0 });
  return <Footnote text={t(`bandsFor.${sex}`, { age: ageYears, height })} />;
}

export function ReadingDetails({
  record,
  profile,
}: {
  record: BodyRecord;
  profile: Profile;
}): ReactNode {
  const { open } = useNavigator();
  const { isTwoPane } = useWindowLayout();
  const subject = getSubject(profile, record.day);
  const missingDetail = findMissingDetail(subject);
  const metrics = useAssessment(record, profile);
  const hasEstimatedComposition = metrics.some(
    ({ key, origin }) => origin === 'estimated' && key !== 'bmrKcal',
  );
  return (
    <>
      <ReadingHero record={record} profile={profile} />
      {missingDetail && (
        <Notice
          message={missingDetail.message}
          action={
            <Button
              compact
              variant="plain"
              label={t('add')}
              onPress={() => open(missingDetail.route, { profileId: profile.id })}
            />
          }
        />
      )}
      <MetricList metrics={metrics} record={record} profile={profile} />
      <GrowthCard
        profile={profile}
        day={record.day}
        bmi={metrics.find(({ key }) => key === 'bmi')?.value}
      />

      {isTwoPane && (
        <Boundary>
          <TrendExplorer profile={profile} />
        </Boundary>
      )}
      <BandsNote profile={profile} subject={subject} />
      {hasEstimatedComposition && <Footnote text={t('estimateNote')} />}
    </>
  );
}
