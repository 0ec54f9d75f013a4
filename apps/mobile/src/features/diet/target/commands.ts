import { getDietTargetId } from '@bht/domain/diet';
import type { Services } from '../../../data';

/** A null `dailyKcal` clears the target. */
export function saveTarget(
  { store }: Services,
  target: { profileId: string; dailyKcal: number | null },
): Promise<void> {
  const id = getDietTargetId(target.profileId);
  return store.write((writer) => writer.upsert('dietTarget', [{ ...target, id }]));
}
