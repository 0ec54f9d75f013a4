import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Discover',
  emptyTitle: 'Nothing to read yet',
  emptyMessage: 'Articles and the shop appear here.',
});
