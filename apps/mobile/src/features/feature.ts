import type { EntityKind } from '@bht/domain/entities';
import type { DisplayUnits, Profile } from '@bht/domain/profiles';
import type { Day, DayRange, Timestamp } from '@bht/domain/time';
import type { QuantityPart } from '@bht/domain/units';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ComponentType } from 'react';
import type { StoreReader, StoreWriter, Topic } from '../data';
import type { Routes, RouteTarget, TabName } from '../navigation';
import type { KindTone } from '../ui';
import type { TrendMetric } from './trend-metric';

export interface Tab {
  name: TabName;
  label: string;
  icon: LucideIcon;
  Screen: ComponentType;
  /** Fills a tablet's detail pane while no screen is pushed. */
  DefaultDetail: ComponentType;
}

export interface HomeCardProps {
  profile: Profile;
  day: Day;
}

export interface HomeCard {
  id: string;
  /** `top` and `bottom` cards span the width; `grid` cards share rows between them. */
  section: 'top' | 'grid' | 'bottom';
  appliesToPets: boolean;
  Component: ComponentType<HomeCardProps>;
}

export interface TimelineEntry {
  /** The records that the row stands for. They are moved and deleted together. */
  recordIds: string[];
  day: Day;
  timestamp?: Timestamp;
  title: string;
  caption?: string;
  value: QuantityPart[];
  target: RouteTarget;
  /** The form that edits the records, if `target` is not that. */
  editTarget?: RouteTarget;
}

/** One record kind in the Records timeline, its filter chips and the week strip's dots. */
export interface TimelineSource {
  kind: EntityKind;
  label: string;
  tone: KindTone;
  icon: LucideIcon;
  appliesToPets: boolean;
  /** False for records that belong to something of their profile, such as a habit's checks. */
  isMovable?: boolean;
  /** Runs in the transaction of a move, to replace what the records copied from their owner. */
  onMoved?: (writer: StoreWriter, recordIds: string[]) => Promise<void>;
  /** Everything that `loadEntries` reads. */
  topics: Topic[];
  loadEntries(
    store: StoreReader,
    query: { profile: Profile; range: DayRange; units: DisplayUnits },
  ): Promise<TimelineEntry[]>;
}

/** A row of the My tab. */
export interface SettingsRow {
  id: string;
  section: 'family' | 'preferences' | 'data' | 'help' | 'account';
  Component: ComponentType;
}

/** What a feature contributes to the app's shared screens. */
export interface Feature {
  name: string;
  /** A screen receives its route parameters as props. */
  screens?: { [Name in keyof Routes]?: ComponentType<Routes[Name]> };
  tab?: Tab;
  homeCards?: HomeCard[];
  timelineSources?: TimelineSource[];
  trendMetrics?: TrendMetric[];
  settingsRows?: SettingsRow[];
  /** Renders nothing. It is mounted while an account is signed in. */
  Background?: ComponentType;
  /** Like `Background`, but inside the navigator and the selection, so it can use both. */
  NavigationListener?: ComponentType;
}

/** Leaves out the contributions that do not apply to `profile`. */
export function filterForProfile<Contribution extends { appliesToPets: boolean }>(
  contributions: Contribution[],
  profile: Profile,
): Contribution[] {
  return contributions.filter(({ appliesToPets }) => appliesToPets || profile.type !== 'pet');
}

export const FeaturesContext = createContext<Feature[]>([]);

export function useFeatures(): Feature[] {
  return use(FeaturesContext);
}
