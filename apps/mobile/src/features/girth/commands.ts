import type { Services } from '../../data';
import { writeRecordEdit, type RecordChange, type RecordEdit } from '../../data/store/record-edits';

export function saveGirths(
  { store }: Services,
  edit: RecordEdit<'measureRecord'>,
): Promise<RecordChange> {
  return store.write((writer) => writeRecordEdit(writer, 'measureRecord', edit));
}
