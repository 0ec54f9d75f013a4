import type { ExerciseDef } from '@bht/domain/exercise';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { EmptyState, IconButton, joinCaption, ListRow, PagedListCard } from '../../../ui';
import { formatBodyParts } from '../format-exercise';
import { GROUP_ICONS } from '../group-icons';
import { t } from '../strings';

const FIRST_PAGE_SIZE = 20;

interface ExerciseListProps {
  defs: ExerciseDef[];
  onPick: (def: ExerciseDef) => void;
  onEditCustom?: (def: ExerciseDef) => void;
}

export function ExerciseList({ defs, onPick, onEditCustom }: ExerciseListProps): ReactNode {
  if (defs.length === 0)
    return <EmptyState icon={Search} title={t('noMatchTitle')} message={t('noMatchMessage')} />;
  return (
    <PagedListCard
      label={t('exercises')}
      items={defs}
      firstPageSize={FIRST_PAGE_SIZE}
      renderItem={(def) => (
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
      )}
    />
  );
}
