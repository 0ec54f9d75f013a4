// What the diet, exercise, mood and habit features share. It contributes no screens of its own.
export { DeleteButton } from './delete-button';
export { DiaryScreen, type DiaryViewProps } from './diary-screen';
export { PetEmptyState } from './pet-empty-state';
export { useDaySubtitle } from './use-day-subtitle';
export { useOtherPeople } from './use-other-people';
