import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import { startTransition, useState, type ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { Button, EmptyState, Screen, Segmented } from '../../ui';
import { SelectionHeader, useSelection } from '../profiles';
import { CalendarView } from './history/calendar-view';
import { GraphView } from './history/graph-view';
import { MemosView } from './history/memos-view';
import { t } from './strings';
import { SupportLink } from './support-link';

const VIEWS = { graph: GraphView, calendar: CalendarView, memos: MemosView };

type ViewName = keyof typeof VIEWS;

const VIEW_OPTIONS = (Object.keys(VIEWS) as ViewName[]).map((value) => ({
  value,
  label: t(`view.${value}`),
}));

export function MoodScreen(): ReactNode {
  const { open } = useNavigator();
  const { profile, day } = useSelection();
  const [viewName, setViewName] = useState<ViewName>('graph');
  const SelectedView = VIEWS[viewName];
  const header = <SelectionHeader title={t('title')} />;
  if (profile.type === 'pet') {
    return (
      <Screen tone="mood" header={header}>
        <EmptyState icon={PawPrint} title={t('petTitle')} message={t('petMessage')} />
      </Screen>
    );
  }

  return (
    <Screen
      tone="mood"
      header={header}
      footer={
        <Button
          grow
          icon={Plus}
          label={t('addMood')}
          onPress={() => open('NewMood', { profileId: profile.id, day })}
        />
      }
    >
      <Segmented
        label={t('view')}
        options={VIEW_OPTIONS}
        value={viewName}
        onChange={(name) => startTransition(() => setViewName(name))}
      />
      <SelectedView />
      <SupportLink />
    </Screen>
  );
}
