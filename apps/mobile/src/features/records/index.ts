import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { Feature } from '../feature';
import { TrendPane } from '../trends';
import { RecordsScreen } from './records-screen';
import { t } from './strings';

export { restoreRecords } from './commands';
export { MoveSheet } from './move-sheet';
export { RecordMenuButton } from './record-menu';
export { useTimelineSources } from './timeline-sources';
export { useDeleteWithUndo } from './use-delete-with-undo';
export { useRecordActions } from './use-record-actions';

export const recordsFeature: Feature = {
  name: 'records',
  tab: {
    name: 'Records',
    label: t('title'),
    icon: NotebookText,
    Screen: RecordsScreen,
    DefaultDetail: TrendPane,
  },
};
