import type { EmotionTag } from '@bht/domain/mood';
import { defineDrafts } from '../../../data/store/drafts';

export interface MoodDraft {
  tags: EmotionTag[];
  intensity: number;
  memo: string;
}

/** Unsaved forms, by the id of the edited entry or, for a new entry, of its profile. */
export const MOOD_DRAFTS = defineDrafts<MoodDraft>('moodDrafts', ['profile', 'emotionEntry']);
