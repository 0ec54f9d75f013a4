import type { Feature } from '../feature';
import { BmiStandardRow } from './bmi-standard-row';
import { GoalCard } from './goal-card';
import { AddReadingScreen, EditReadingScreen } from './reading-editor';
import type { ReadingDraft } from './reading-form';
import { ReadingScreen } from './reading-screen';
import { bodyTimelineSource } from './timeline-source';
import { bodyTrendMetrics } from './trend-metrics';
import { UnassignedReadingsCard } from './unassigned-readings-card';
import { WeightCard } from './weight-card';

export { type JumpConfirmation, useJumpConfirmation } from './jump-confirmation';
export { GoalSheet } from './goal-sheet';
export { GoalSummary } from './goal-summary';
export { getMetricLabel, getMetricUnit } from './metric-display';
export { useGoalWeights } from './queries';
export { LatestReadingPane } from './latest-reading-pane';
export { saveReading } from './commands';
export { receiveLiveReading, receiveStoredReading, UNASSIGNED_READINGS } from './scale-readings';
export { ScaleArtwork } from './scale-artwork';
export { WeightEntrySheet } from './weight-entry-sheet';

declare module '../../navigation' {
  interface Routes {
    /** Asks whose the reading is if it has no owner yet. `isNew` adds Undo and Done, for a reading that was just taken. */
    Reading: { recordId: string; isNew?: boolean };
    AddReading: { profileId: string; draft: ReadingDraft };
    EditReading: { recordId: string };
  }
}

export const bodyFeature: Feature = {
  name: 'body',
  screens: { Reading: ReadingScreen, AddReading: AddReadingScreen, EditReading: EditReadingScreen },
  settingsRows: [{ id: 'bmiStandard', section: 'preferences', Component: BmiStandardRow }],
  homeCards: [
    { id: 'unassigned', section: 'top', appliesToPets: true, Component: UnassignedReadingsCard },
    { id: 'weight', section: 'top', appliesToPets: true, Component: WeightCard },
    { id: 'goal', section: 'top', appliesToPets: true, Component: GoalCard },
  ],
  trendMetrics: bodyTrendMetrics,
  timelineSources: [bodyTimelineSource],
};
