import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Mood',
  prompt: 'How does today feel? Pick a face or two.',
  emptyTitle: 'No moods yet',
});
