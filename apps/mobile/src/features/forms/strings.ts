import { createTranslator } from '../../ui';

export const t = createTranslator({
  draftRestored: 'Your unsaved draft is back.',
  discardDraft: 'Discard',
});
