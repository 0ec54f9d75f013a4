import type { Services } from '../../../data';
import {
  writeRecordEdit,
  type RecordChange,
  type RecordEdit,
} from '../../../data/store/record-edits';

export function saveMood(
  { store }: Services,
  edit: RecordEdit<'emotionEntry'>,
): Promise<RecordChange> {
  return store.write((writer) => writeRecordEdit(writer, 'emotionEntry', edit));
}
