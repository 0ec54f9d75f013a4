import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Diet',
  prompt: 'Add a meal and we’ll count kcal and carbs.',
  emptyTitle: 'No meals yet',
});
