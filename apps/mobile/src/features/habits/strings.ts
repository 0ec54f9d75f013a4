import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Habits',
  emptyTitle: 'No habits yet',
  emptyMessage: 'Small things, done most days, add up.',
});
