import { listProgressMeasures, type ProgressMeasure } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Trophy from 'lucide-react-native/icons/trophy';
import { startTransition, useState, type ReactNode } from 'react';
import { useToday } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import {
  Button,
  DeletedScreen,
  EmptyState,
  formatRelativeDay,
  joinCaption,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../../ui';
import { useProfile, useUnits } from '../../profiles';
import { TrendPanel } from '../../trends';
import { useBestSet, useHistory } from '../entries/queries';
import { ChipScroller } from '../fields/chip-scroller';
import { formatSets, formatTotals, formatWork } from '../format-exercise';
import { t } from '../strings';
import { createProgressMetric } from './progress-metric';

const PAGE_SIZE = 10;

function ExerciseProgress({ profile, defId }: { profile: Profile; defId: string }): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const unit = useUnits(profile).mass;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [pickedMeasure, setPickedMeasure] = useState<ProgressMeasure>();
  const entries = useHistory({ profileId: profile.id, defId }, visibleCount + 1);
  const bestSet = useBestSet({ profileId: profile.id, defId });
  const measures = listProgressMeasures(entries);
  const measure = measures.find((candidate) => candidate === pickedMeasure) ?? measures[0];

  const header = <ScreenHeader title={entries[0]?.name ?? t('progress')} subtitle={profile.name} />;
  if (!measure) {
    return (
      <Screen tone="exercise" header={header}>
        <EmptyState icon={ChartSpline} title={t('emptyTitle')} message={t('progressEmpty')} />
      </Screen>
    );
  }
  return (
    <Screen tone="exercise" header={header}>
      {bestSet && (
        <ListCard role="group" aria-label={t('personalBest')}>
          <ListRow
            icon={Trophy}
            title={formatSets([bestSet], unit)}
            caption={joinCaption(t('personalBest'), formatRelativeDay(bestSet.day, today))}
          />
        </ListCard>
      )}
      {measures.length > 1 && (
        <ChipScroller
          label={t('measure')}
          options={measures.map((value) => ({ value, label: t(`measure.${value}`) }))}
          value={measure}
          onChange={(value) => startTransition(() => setPickedMeasure(value))}
        />
      )}
      <TrendPanel metric={createProgressMetric(defId, measure)} profile={profile} />
      <SectionHeading title={t('history')} />
      <ListCard role="group" aria-label={t('history')}>
        {entries.slice(0, visibleCount).map((entry) => (
          <ListRow
            key={entry.id}
            title={formatRelativeDay(entry.day, today)}
            caption={joinCaption(formatWork(entry, unit), formatTotals([entry]))}
            onPress={() => open('ExerciseEntry', { entryId: entry.id })}
          />
        ))}
        {entries.length > visibleCount && (
          <Button
            variant="plain"
            label={t('showMore')}
            onPress={() => startTransition(() => setVisibleCount(visibleCount + PAGE_SIZE))}
          />
        )}
      </ListCard>
    </Screen>
  );
}

export function ProgressScreen({ profileId, defId }: Routes['ExerciseProgress']): ReactNode {
  const profile = useProfile(profileId);
  if (!profile) return <DeletedScreen title={t('progress')} />;
  return <ExerciseProgress profile={profile} defId={defId} />;
}
