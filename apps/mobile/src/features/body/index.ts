import type { Feature } from '../feature';
import { GoalCard } from './goal-card';
import { ReadingScreen } from './reading-screen';
import { bodyTimelineSource } from './timeline-source';
import { WeightCard } from './weight-card';

export { LatestReadingPane } from './latest-reading-pane';
export { saveReading } from './commands';
export { ScaleArtwork } from './scale-artwork';
export { WeightEntrySheet } from './weight-entry-sheet';

declare module '../../navigation' {
  interface Routes {
    /** `isNew` adds Undo and Done, for a reading that was just taken. */
    Reading: { recordId: string; isNew?: boolean };
  }
}

export const bodyFeature: Feature = {
  name: 'body',
  screens: { Reading: ReadingScreen },
  homeCards: [
    { id: 'weight', section: 'top', appliesToPets: true, Component: WeightCard },
    { id: 'goal', section: 'top', appliesToPets: true, Component: GoalCard },
  ],
  timelineSources: [bodyTimelineSource],
};
