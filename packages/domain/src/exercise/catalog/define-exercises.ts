import { splitWords } from '../../search';
import type { BodyPart, ExerciseDef } from '../exercise-def';
import { COMPENDIUM_METS, type CompendiumCode } from './compendium-mets';

type ExerciseRow = [
  code: CompendiumCode,
  bodyParts: readonly BodyPart[],
  name: string,
  ...aliases: string[],
];

export interface ExerciseSection extends Pick<ExerciseDef, 'group' | 'tracking'> {
  rows: ExerciseRow[];
}

/** Records refer to the id, which is the slug of `name`. Never edit a released name: add an alias. */
export function defineExercises({ group, tracking, rows }: ExerciseSection): ExerciseDef[] {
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
