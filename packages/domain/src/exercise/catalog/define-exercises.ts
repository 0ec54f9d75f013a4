import { splitWords } from '../../search';
import type { BodyPart, ExerciseDef } from '../exercise-def';
import { COMPENDIUM_METS, type CompendiumCode } from './compendium-mets';

type ExerciseRow = [
  code: CompendiumCode,
  bodyParts: readonly BodyPart[],
  name: string,
  ...aliases: string[],
];

/** Records refer to the id, which is the slug of `name`. Never edit a released name: add an alias. */
export function defineExercises(
  group: ExerciseDef['group'],
  tracking: ExerciseDef['tracking'],
  rows: ExerciseRow[],
): ExerciseDef[] {
  return rows.map(([compendiumCode, bodyParts, name, ...aliases]) => ({
    id: splitWords(name).join('-'),
    name,
    aliases,
    group,
    tracking,
    bodyParts: [...bodyParts],
    compendiumCode,
    met: COMPENDIUM_METS[compendiumCode],
    custom: false,
  }));
}
