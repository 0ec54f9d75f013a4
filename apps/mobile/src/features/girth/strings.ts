import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Measurements',
  prompt: 'Start with waist and hip. Any tape will do.',
  emptyTitle: 'No measurements yet',
});
