import type { CustomExercise } from '@bht/domain/exercise';
import type { Services } from '../../../data';

export function saveCustomExercise({ store }: Services, exercise: CustomExercise): Promise<void> {
  return store.write((writer) => writer.upsert('customExercise', [exercise]));
}
