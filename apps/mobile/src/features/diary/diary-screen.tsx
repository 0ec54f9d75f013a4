import type { Day } from '@bht/domain/time';
import { startTransition, useState, type ComponentType, type ReactNode } from 'react';
import { Screen, ViewBar, type KindTone } from '../../ui';
import type { HomeCardProps } from '../feature';
import { SelectionHeader, useSelection } from '../profiles';
import { PetEmptyState } from './pet-empty-state';

export interface DiaryViewProps<Name extends string = never> extends HomeCardProps {
  /** Selects `day` and shows the first view. */
  showDay: (day: Day) => void;
  showView: (name: Name) => void;
}

interface DiaryView<Name extends string> {
  name: Name;
  label: string;
  Content: ComponentType<DiaryViewProps<Name>>;
  Footer: ComponentType<DiaryViewProps<Name>>;
  /** The content is the same on every day, so picking a day shows the first view. */
  ignoresDay?: boolean;
}

interface DiaryScreenProps<Name extends string> {
  title: string;
  tone: KindTone;
  views: readonly [DiaryView<Name>, ...DiaryView<Name>[]];
  /** False if one of `views` is a calendar. */
  hasDayPicker?: boolean;
  /** Shown below every view. */
  children?: ReactNode;
}

/** The selected person's records of one kind, with a switch between `views`. */
export function DiaryScreen<Name extends string>({
  title,
  tone,
  views,
  hasDayPicker = true,
  children,
}: DiaryScreenProps<Name>): ReactNode {
  const { profile, day, today, selectDay } = useSelection();
  const [firstView] = views;
  const [viewName, setViewName] = useState(firstView.name);
  const { Content, Footer, ignoresDay } = views.find(({ name }) => name === viewName) ?? firstView;

  // A transition keeps the current view on screen while the next one loads.
  const showView = (name: Name): void => startTransition(() => setViewName(name));

  function showDay(shownDay: Day): void {
    selectDay(shownDay);
    showView(firstView.name);
  }

  const header = <SelectionHeader title={title} />;
  if (profile.type === 'pet') {
    return (
      <Screen tone={tone} header={header}>
        <PetEmptyState />
      </Screen>
    );
  }

  const viewProps = { profile, day, showDay, showView };
  const dayPicker = { value: day, today, onSelect: ignoresDay ? showDay : selectDay };
  return (
    <Screen tone={tone} header={header} footer={<Footer {...viewProps} />}>
      <ViewBar
        options={views.map(({ name, label }) => ({ value: name, label }))}
        value={viewName}
        onChange={showView}
        dayPicker={hasDayPicker ? dayPicker : undefined}
      />
      <Content {...viewProps} />
      {children}
    </Screen>
  );
}
