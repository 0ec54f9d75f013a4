import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Exercise',
  prompt: 'Any movement counts, even a short walk.',
  emptyTitle: 'No exercise yet',
});
