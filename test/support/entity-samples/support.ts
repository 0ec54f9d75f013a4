import { uploadTestPhoto } from '../images';

export const ENTITY_SAMPLES = {
  inquiry: {
    create: async ({ api }) => ({
      category: 'device',
      text: 'My scale blinks.',
      photoIds: [await uploadTestPhoto(api)],
    }),
    update: { text: 'My scale blinks twice.' },
    invalid: { text: '' },
  },
};
