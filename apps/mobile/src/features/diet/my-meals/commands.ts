import type { Services } from '../../../data';
import {
  writeRecordEdit,
  type RecordChange,
  type RecordEdit,
} from '../../../data/store/record-edits';

export function saveMyMeal({ store }: Services, edit: RecordEdit<'myMeal'>): Promise<RecordChange> {
  return store.write((writer) => writeRecordEdit(writer, 'myMeal', edit));
}
