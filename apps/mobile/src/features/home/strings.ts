import { createTranslator } from '../../ui';

export const t = createTranslator({
  home: 'Home',
  pickDay: 'Pick a day',
  laterRecords: 'Some records are dated {{day}}, from a time zone ahead of yours.',
  seeThem: 'See them',
});
