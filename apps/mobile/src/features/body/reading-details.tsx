import { type BodyRecord, hasStaleHeight } from '@bht/domain/body';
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

/** Says whose standards the bands are, or what the profile lacks for them. */
function BandsNote({ profile, subject }: { profile: Profile; subject: Subject }): ReactNode {
  const { open } = useNavigator();
  const units = useUnits(profile);
  const { category, sex, ageYears, heightCm } = subject;
  const renderNotice = (message: string, route: 'EditProfile' | 'Heights'): ReactNode => (
    <Notice
      message={message}
      action={
        <Button
          compact
          variant="plain"
          label={t('add')}
          onPress={() => open(route, { profileId: profile.id })}
        />
      }
    />
  );

  if (category === 'pet') return <Footnote text={t('petNote')} />;
  if (!sex || ageYears === undefined)
    return renderNotice(t('incompleteProfileNote'), 'EditProfile');
  if (!heightCm) return renderNotice(t('missingHeightNote'), 'Heights');
  if (hasStaleHeight(subject)) return renderNotice(t('staleHeightNote'), 'Heights');
  if (category === 'child') return <Footnote text={t('childNote')} />;
  return (
    <Footnote
      text={t(`bandsFor.${sex}`, {
        age: ageYears,
        height: formatQuantity(heightCm, { ...units.height, decimals: 0 }),
      })}
    />
  );
}

export function ReadingDetails({
  record,
  profile,
}: {
  record: BodyRecord;
  profile: Profile;
}): ReactNode {
  const { isTwoPane } = useWindowLayout();
  const subject = getSubject(profile, record.day);
  const metrics = useAssessment(record, profile);
  const hasEstimatedComposition = metrics.some(
    ({ key, origin }) => origin === 'estimated' && key !== 'bmrKcal',
  );
  return (
    <>
      <ReadingHero record={record} profile={profile} />
      <MetricList metrics={metrics} record={record} profile={profile} />
      <GrowthCard
        profile={profile}
        day={record.day}
        bmi={metrics.find(({ key }) => key === 'bmi')?.value}
      />
      <BandsNote profile={profile} subject={subject} />
      {hasEstimatedComposition && <Footnote text={t('estimateNote')} />}
      {isTwoPane && (
        <Boundary>
          <TrendExplorer profile={profile} />
        </Boundary>
      )}
    </>
  );
}
