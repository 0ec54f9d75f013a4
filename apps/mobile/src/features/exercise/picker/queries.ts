import { EXERCISE_CATALOG, toExerciseDef, type ExerciseDef } from '@bht/domain/exercise';
import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useEntities } from '../../../data';

const RECENT_ENTRY_COUNT = 100;

/** The account's custom exercises, then the catalogue, by id. */
export function useExerciseDefs(): Map<string, ExerciseDef> {
  const customExercises = useEntities('customExercise');
  return useMemo(() => {
    const defs = [...customExercises.map(toExerciseDef), ...EXERCISE_CATALOG.bundledItems];
    return new Map(defs.map((def) => [def.id, def]));
  }, [customExercises]);
}

/** The most recently logged first. */
export function useRecentExercises(profileId: string): ExerciseDef[] {
  const defsById = useExerciseDefs();
  const query = { profileId, order: 'desc', limit: RECENT_ENTRY_COUNT } as const;
  const entries = useEntities('exerciseEntry', query);
  return useMemo(
    () => uniq(entries.flatMap(({ defId }) => defsById.get(defId) ?? [])),
    [entries, defsById],
  );
}
