import { createTranslator } from '../../ui';

export const t = createTranslator({
  camera: 'Take photo',
  gallery: 'Choose photo',
  photoNumber: 'Photo {{number}}',
  removePhoto: 'Remove photo {{number}}',
  unavailable: '{{label}}, not on this phone yet',
  'denied.camera': 'Camera access is off, so taking a photo is hidden.',
  'denied.gallery': 'Photo access is off, so choosing a photo is hidden.',
  settings: 'Settings',
  unreadable: 'That photo could not be read. Try another one.',
});
