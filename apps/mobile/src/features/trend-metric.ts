import type { EntityKind } from '@bht/domain/entities';
import type { DisplayUnits, Profile } from '@bht/domain/profiles';
import type { Day, DayRange, Timestamp } from '@bht/domain/time';
import type { DisplayUnit } from '@bht/domain/units';
import type { StoreReader, Topic } from '../data';
import type { KindTone } from '../ui';

declare module '../navigation' {
  interface Routes {
    Trend: { metricId?: string };
  }
}

/** A series that the trend graph can show. */
export interface TrendMetric {
  id: string;
  label: string;
  /** The heading under which the metric picker lists it. */
  group: string;
  tone: KindTone;
  shape: 'line' | 'bar';
  appliesToPets: boolean;
  /** The kind whose earliest and latest records bound the time axis. */
  kind: EntityKind;
  /** Everything that `loadSamples` reads. */
  topics: Topic[];
  getUnit(units: DisplayUnits): DisplayUnit;
  /** In ascending order and stored units. A daily total has no `timestamp`. */
  loadSamples(
    store: StoreReader,
    query: { profile: Profile; range: DayRange },
  ): Promise<{ day: Day; timestamp?: Timestamp; value: number }[]>;
}
