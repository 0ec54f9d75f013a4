import {
  BODY_PARTS,
  createExerciseIndex,
  DEFAULT_METS,
  EXERCISE_GROUPS,
  toExerciseDef,
  type BodyPart,
  type CustomExercise,
  type ExerciseDef,
  type ExerciseGroup,
} from '@bht/domain/exercise';
import { union } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../../../data';
import { IconButton, SearchField, Segmented } from '../../../ui';
import { ChipScroller } from '../fields/chip-scroller';
import { t } from '../strings';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseList } from './exercise-list';
import { useExerciseDefs, useRecentExercises } from './queries';

type PickerTab = ExerciseGroup | 'recent';

const RECENT_TAB = { value: 'recent', label: t('recent') } as const;
const GROUP_TABS = EXERCISE_GROUPS.map((value) => ({ value, label: t(`group.${value}`) }));
const BODY_PART_OPTIONS = [
  { value: null, label: t('allParts') },
  ...BODY_PARTS.map((value) => ({ value, label: t(`part.${value}`) })),
];

interface ExercisePickerProps {
  profileId: string;
  onPick: (def: ExerciseDef) => void;
  /** False in a sheet, which would cover the Undo of a delete. */
  canEditCustom?: boolean;
  /** Shown below the search box while it is empty. */
  shortcuts?: ReactNode;
}

export function ExercisePicker({
  profileId,
  onPick,
  canEditCustom,
  shortcuts,
}: ExercisePickerProps): ReactNode {
  const { generateId } = useServices();
  const defsById = useExerciseDefs();
  const recentDefs = useRecentExercises(profileId);
  const defs = useMemo(() => union(recentDefs, [...defsById.values()]), [recentDefs, defsById]);
  const index = useMemo(() => createExerciseIndex(defs), [defs]);
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<PickerTab>(recentDefs.length > 0 ? 'recent' : 'strength');
  const [bodyPart, setBodyPart] = useState<BodyPart | null>(null);
  const [customForm, setCustomForm] = useState<{ exercise: CustomExercise; isNew: boolean }>();

  const isSearching = query.trim() !== '';
  const tabDefs = tab === 'recent' ? recentDefs : defs.filter(({ group }) => group === tab);
  const listedDefs = isSearching
    ? index.search(query)
    : tabDefs.filter(({ bodyParts }) => bodyPart === null || bodyParts.includes(bodyPart));

  function createCustomExercise(): void {
    const group = tab === 'recent' ? 'strength' : tab;
    const exercise: CustomExercise = {
      id: generateId(),
      name: query.trim(),
      group,
      tracking: group === 'strength' ? 'weight' : 'duration',
      bodyParts: [],
      met: DEFAULT_METS[group],
    };
    setCustomForm({ exercise, isNew: true });
  }

  return (
    <>
      <SearchField label={t('search')} value={query} onChange={setQuery}>
        <IconButton
          icon={Plus}
          fill="strong"
          size={48}
          label={t('createExercise')}
          onPress={createCustomExercise}
        />
      </SearchField>
      {!isSearching && (
        <>
          {shortcuts}
          <Segmented<PickerTab>
            label={t('group')}
            options={recentDefs.length > 0 ? [RECENT_TAB, ...GROUP_TABS] : GROUP_TABS}
            value={tab}
            onChange={setTab}
          />
          <ChipScroller
            label={t('bodyPart')}
            options={BODY_PART_OPTIONS}
            value={bodyPart}
            onChange={setBodyPart}
          />
        </>
      )}
      <ExerciseList
        defs={listedDefs}
        onPick={onPick}
        onEditCustom={
          canEditCustom ? (exercise) => setCustomForm({ exercise, isNew: false }) : undefined
        }
      />
      {customForm && (
        <CustomExerciseSheet
          {...customForm}
          onCreated={(exercise) => onPick(toExerciseDef(exercise))}
          onClose={() => setCustomForm(undefined)}
        />
      )}
    </>
  );
}
