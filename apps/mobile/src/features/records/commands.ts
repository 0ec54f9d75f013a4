import type { Entity, EntityKind } from '@bht/domain/entities';
import type { Services } from '../../data';
import type { TimelineSource } from '../feature';

export interface RecordSelection {
  kind: EntityKind;
  recordIds: string[];
}

interface RecordMove extends RecordSelection, Pick<TimelineSource, 'onMoved'> {
  profileId: string;
}

interface RecordSnapshot {
  kind: EntityKind;
  entities: Entity<EntityKind>[];
}

/** Returns the argument for `restoreRecords`. */
export function deleteRecords(
  { store }: Services,
  { kind, recordIds }: RecordSelection,
): Promise<RecordSnapshot> {
  return store.write(async (writer) => {
    const entities = await writer.list(kind, { ids: recordIds });
    await writer.delete(kind, recordIds);
    return { kind, entities };
  });
}

export function restoreRecords(
  { store }: Services,
  { kind, entities }: RecordSnapshot,
): Promise<void> {
  return store.write((writer) => writer.upsert(kind, entities));
}

export function moveRecords(
  { store }: Services,
  { kind, recordIds, profileId, onMoved }: RecordMove,
): Promise<void> {
  return store.write(async (writer) => {
    for (const id of recordIds) await writer.update(kind, id, { profileId });
    await onMoved?.(writer, recordIds);
  });
}
