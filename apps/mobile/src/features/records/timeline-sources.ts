import type { EntityKind } from '@bht/domain/entities';
import { useFeatures, type TimelineSource } from '../feature';

export function useTimelineSources(): TimelineSource[] {
  return useFeatures().flatMap(({ timelineSources = [] }) => timelineSources);
}

export function useTimelineSource(kind: EntityKind): TimelineSource | undefined {
  return useTimelineSources().find((source) => source.kind === kind);
}
