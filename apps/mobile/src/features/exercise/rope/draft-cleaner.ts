import { useDraftCleaner } from '../../../data/hooks/use-drafts';
import { ROPE_DRAFTS } from './drafts';

export function DraftCleaner(): null {
  useDraftCleaner(ROPE_DRAFTS);
  return null;
}
