import type { Profile } from '@bht/domain/profiles';
import { startTransition, useState, type ReactNode } from 'react';
import type { Routes } from '../../navigation';
import { Column, Screen, ScreenHeader, TabHeader } from '../../ui';
import { filterForProfile, useFeatures } from '../feature';
import { ProfileAvatarButton, useSelection } from '../profiles';
import { MetricPicker } from './metric-picker';
import { t } from './strings';
import { TrendPanel } from './trend-panel';

/** A trend panel with a choice of every metric that applies to `profile`. */
export function TrendExplorer({
  profile,
  metricId,
}: Routes['Trend'] & { profile: Profile }): ReactNode {
  const [selectedId, setSelectedId] = useState(metricId);
  const metrics = filterForProfile(
    useFeatures().flatMap(({ trendMetrics = [] }) => trendMetrics),
    profile,
  );
  const selected = metrics.find(({ id }) => id === selectedId) ?? metrics[0];
  if (!selected) return null;
  return (
    <Column gap={2} style={{ flexGrow: 1 }}>
      <MetricPicker
        metrics={metrics}
        selected={selected}
        onSelect={(id) => startTransition(() => setSelectedId(id))}
      />
      <TrendPanel metric={selected} profile={profile} />
    </Column>
  );
}

export function TrendScreen({ metricId }: Routes['Trend']): ReactNode {
  const { profile } = useSelection();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('trend')}
          subtitle={profile.name}
          actions={<ProfileAvatarButton />}
        />
      }
    >
      <TrendExplorer profile={profile} metricId={metricId} />
    </Screen>
  );
}

/** For a tablet's detail pane, where there is nothing to go back to. */
export function TrendPane(): ReactNode {
  const { profile } = useSelection();
  return (
    <Screen header={<TabHeader title={t('trend')} />}>
      <TrendExplorer profile={profile} />
    </Screen>
  );
}
