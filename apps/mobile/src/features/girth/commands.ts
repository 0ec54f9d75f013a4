import type { MeasureRecord } from '@bht/domain/body';
import type { Services } from '../../data';

export type TypedGirths = Pick<MeasureRecord, 'measuredAt' | 'parts'>;

export function addGirths(
  { store }: Services,
  girths: TypedGirths & { profileId: string },
): Promise<string> {
  return store.write((writer) => writer.create('measureRecord', girths));
}

/** Returns the record as it was, with which a second call undoes the edit. */
export function updateGirths(
  { store }: Services,
  { id, measuredAt, parts }: TypedGirths & { id: string },
): Promise<MeasureRecord> {
  return store.write(async (writer) => {
    const previous = await writer.find('measureRecord', id);
    if (!previous) throw new Error('The edited measureRecord does not exist');
    await writer.update('measureRecord', id, { measuredAt, parts });
    return previous;
  });
}

export function deleteGirths({ store }: Services, recordId: string): Promise<void> {
  return store.write((writer) => writer.delete('measureRecord', [recordId]));
}
