import { createTranslator } from '../../ui';

export const t = createTranslator({
  petTitle: 'This is for people',
  petMessage: 'Pets have weight and measurements only. Switch to a person to go on.',
  deleteNamed: 'Delete {{title}}',
});
