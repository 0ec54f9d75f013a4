import type { EntityKind } from '@bht/domain/entities';
import type { DisplayUnits, Profile } from '@bht/domain/profiles';
import type { DayRange } from '@bht/domain/time';
import type { TrendSample } from '@bht/domain/trends';
import type { DisplayUnit } from '@bht/domain/units';
import type { StoreReader, Topic } from '../data';
import type { KindTone, Tone } from '../ui';

declare module '../navigation' {
  interface Routes {
    Trend: { metricId?: string };
  }
}

/** Resolves to samples in ascending order and stored units. */
export type SampleLoader = (
  store: StoreReader,
  query: { profile: Profile; range: DayRange },
) => Promise<TrendSample[]>;

/** A series that the trend graph can show. */
export interface TrendMetric {
  /** Also the cache key of its samples. */
  id: string;
  label: string;
  /** The heading under which the metric picker lists it. */
  group: string;
  tone: KindTone;
  shape: 'line' | 'bar';
  appliesToPets: boolean;
  /** Has its own chip above the graph. */
  isFeatured?: boolean;
  /** Adds the moving average behind the records. */
  isSmoothed?: boolean;
  /** Breaks the line at a day without a sample. For a metric with at most one sample a day. */
  hasDayGaps?: boolean;
  /** The kind whose earliest and latest records bound the time axis. */
  kind: EntityKind;
  /** Restricts those records to one value of the kind's `lookupField`. */
  lookupKey?: string;
  /** Everything that `loadSamples` reads. */
  topics: Topic[];
  getUnit(units: DisplayUnits): DisplayUnit;
  /** In stored units. */
  getGoal?(profile: Profile): number | undefined;
  loadSamples: SampleLoader;
  /** Series in the same unit that are drawn behind this one. */
  secondary?: { label: string; tone: Tone; shape: 'line' | 'bar'; loadSamples: SampleLoader }[];
}
