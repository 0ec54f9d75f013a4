import type { ExerciseDef } from '@bht/domain/exercise';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, IconButton, ListCard, ListRow } from '../../../ui';
import { joinCaption } from '../../../ui/display/join-caption';
import { formatBodyParts } from '../format-exercise';
import { GROUP_ICONS } from '../group-icons';
import { t } from '../strings';

const FIRST_PAGE_SIZE = 20;
const NEXT_PAGE_SIZE = 50;

interface ExerciseListProps {
  defs: ExerciseDef[];
  onPick: (def: ExerciseDef) => void;
  onEditCustom?: (def: ExerciseDef) => void;
}

export function ExerciseList({ defs, onPick, onEditCustom }: ExerciseListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (defs.length === 0)
    return <EmptyState icon={Search} title={t('noMatchTitle')} message={t('noMatchMessage')} />;
  return (
    <ListCard role="group" aria-label={t('exercises')}>
      {defs.slice(0, visibleCount).map((def) => (
        <ListRow
          key={def.id}
          icon={GROUP_ICONS[def.group]}
          title={def.name}
          caption={joinCaption(def.custom && t('custom'), formatBodyParts(def.bodyParts))}
          onPress={() => onPick(def)}
          action={
            def.custom &&
            onEditCustom && (
              <IconButton
                icon={Pencil}
                label={t('editNamed', { name: def.name })}
                onPress={() => onEditCustom(def)}
              />
            )
          }
        />
      ))}
      {defs.length > visibleCount && (
        <Button
          variant="plain"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
