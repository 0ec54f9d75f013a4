import { createTranslator } from '../../ui';

export const t = createTranslator({ home: 'Home', pickDay: 'Pick a day' });
