import type { Services } from '../../../data';
import {
  writeRecordEdit,
  type RecordChange,
  type RecordEdit,
} from '../../../data/store/record-edits';

export function saveCustomExercise(
  { store }: Services,
  edit: RecordEdit<'customExercise'>,
): Promise<RecordChange> {
  return store.write((writer) => writeRecordEdit(writer, 'customExercise', edit));
}
