import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Button } from '../../ui';
import { DiaryScreen } from '../diary';
import type { HomeCardProps } from '../feature';
import { CalendarView } from './history/calendar-view';
import { GraphView } from './history/graph-view';
import { MemosView } from './history/memos-view';
import { t } from './strings';
import { SupportLink } from './support-link';

function AddMoodButton({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  return (
    <Button
      grow
      icon={Plus}
      label={t('addMood')}
      onPress={() => open('NewMood', { profileId: profile.id, day })}
    />
  );
}

const VIEWS = [
  { name: 'graph', label: t('view.graph'), Content: GraphView, Footer: AddMoodButton },
  { name: 'calendar', label: t('view.calendar'), Content: CalendarView, Footer: AddMoodButton },
  { name: 'memos', label: t('view.memos'), Content: MemosView, Footer: AddMoodButton },
] as const;

export function MoodScreen(): ReactNode {
  return (
    <DiaryScreen title={t('title')} tone="mood" views={VIEWS} hasDayPicker={false}>
      <SupportLink />
    </DiaryScreen>
  );
}
