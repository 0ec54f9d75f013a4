import type { EntityKind } from '@bht/domain/entities';
import type { Day } from '@bht/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { startTransition, useState, type ReactNode } from 'react';
import { useNavigator, useTabState } from '../../navigation';
import {
  Button,
  CalendarSheet,
  EmptyState,
  formatRelativeDay,
  GUTTER,
  IconButton,
  Row,
  Screen,
  TabHeader,
  Text,
} from '../../ui';
import { filterForProfile } from '../feature';
import { ProfilePill, useSelection } from '../profiles';
import { KindFilter } from './kind-filter';
import { t } from './strings';
import { Timeline } from './timeline';
import { useTimelineSources } from './timeline-sources';

interface TimelineFilter {
  kind?: EntityKind;
  lastDay?: Day;
}

function EmptyTimeline({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean;
  onClearFilter: () => void;
}): ReactNode {
  const { openTab } = useNavigator();
  return isFiltered ? (
    <EmptyState icon={NotebookText} title={t('noMatchTitle')} message={t('noMatchMessage')}>
      <Button variant="tint" label={t('showEverything')} onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState icon={NotebookText} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button label={t('recordOnHome')} onPress={() => openTab('Home')} />
    </EmptyState>
  );
}

export function RecordsScreen(): ReactNode {
  const { profile, today } = useSelection();
  const [{ kind, lastDay }, setFilter] = useTabState<TimelineFilter>('records.filter', {});
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const sources = filterForProfile(useTimelineSources(), profile);
  const selectedSource = sources.find((source) => source.kind === kind);
  const changeFilter = (filter: TimelineFilter): void => startTransition(() => setFilter(filter));
  const headerActions = (
    <>
      <ProfilePill />
      <IconButton
        icon={CalendarDays}
        label={t('pickDay')}
        onPress={() => setIsCalendarOpen(true)}
      />
    </>
  );

  return (
    <Screen scroll={false} header={<TabHeader title={t('title')} actions={headerActions} />}>
      <KindFilter
        sources={sources}
        value={selectedSource?.kind}
        onChange={(nextKind) => changeFilter({ lastDay, kind: nextKind })}
      />
      {lastDay && (
        <Row style={{ paddingLeft: GUTTER + 4 }}>
          <Text grow color="muted">
            {t('upTo', { day: formatRelativeDay(lastDay, today) })}
          </Text>
          <Button
            compact
            variant="plain"
            label={t('backToToday')}
            onPress={() => changeFilter({ kind })}
          />
        </Row>
      )}
      <Timeline
        profile={profile}
        sources={selectedSource ? [selectedSource] : sources}
        lastDay={lastDay}
        emptyState={
          <EmptyTimeline
            isFiltered={Boolean(selectedSource ?? lastDay)}
            onClearFilter={() => changeFilter({})}
          />
        }
      />
      {isCalendarOpen && (
        <CalendarSheet
          value={lastDay ?? today}
          today={today}
          onSelect={(day) => changeFilter({ kind, lastDay: day < today ? day : undefined })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
