// How every feature's forms keep a draft and save. It contributes no screens of its own.
export { useDraftForm } from './use-draft-form';
export { useDraftGuard } from './use-draft-guard';
export { useSaveWithUndo } from './use-save-with-undo';
