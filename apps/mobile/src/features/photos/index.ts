export { Photo } from './photo';
export { PhotoField } from './photo-field';
export { usePhotoUri } from './queries';
