import { createTranslator } from '../../ui';

export const t = createTranslator({
  pending: '{{count}} pending',
  firstSync: 'First sync',
  firstSyncMessage: 'Fetching your records. You can carry on meanwhile.',
});
