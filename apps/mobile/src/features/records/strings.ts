import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Records',
  emptyTitle: 'Your timeline',
  emptyMessage: 'Everything you record appears here, day by day.',
});
