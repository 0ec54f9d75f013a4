import { useDraftCleaner } from '../../../data/hooks/use-drafts';
import { MOOD_DRAFTS } from './drafts';

export function DraftCleaner(): null {
  useDraftCleaner(MOOD_DRAFTS);
  return null;
}
