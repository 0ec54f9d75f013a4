import type { GirthPart } from '@bht/domain/body';
import type { Day } from '@bht/domain/time';
import type { NoParams } from '../../navigation';
import type { Feature } from '../feature';
import { EditGirthsScreen, TapeMeasureScreen } from './editor-screens';
import { GirthCard } from './girth-card';
import { GirthScreen } from './girth-screen';
import { girthTimelineSource } from './timeline-source';
import { girthTrendMetrics } from './trend-metrics';

declare module '../../navigation' {
  interface Routes {
    Girth: NoParams;
    TapeMeasure: { profileId: string; day: Day };
    EditGirths: { recordId: string; part?: GirthPart };
  }
}

export const girthFeature: Feature = {
  name: 'girth',
  screens: { Girth: GirthScreen, TapeMeasure: TapeMeasureScreen, EditGirths: EditGirthsScreen },
  homeCards: [{ id: 'girth', section: 'grid', appliesToPets: true, Component: GirthCard }],
  timelineSources: [girthTimelineSource],
  trendMetrics: girthTrendMetrics,
};
