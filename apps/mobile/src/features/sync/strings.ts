import { createTranslator } from '../../ui';

export const t = createTranslator({ pending: '{{count}} pending' });
