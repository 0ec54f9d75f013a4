import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { FlashList } from '@shopify/flash-list';
import { useSuspenseInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, GUTTER } from '../../ui';
import type { TimelineSource } from '../feature';
import { useUnits } from '../profiles';
import { RecordMenuSheet } from './record-menu';
import { t } from './strings';
import { loadTimelinePage, type TimelineItem } from './timeline-page';
import { TimelineRow } from './timeline-row';
import { usePendingRecordIds } from './use-pending-record-ids';

interface TimelineProps {
  profile: Profile;
  sources: TimelineSource[];
  /** The newest day to list. */
  lastDay: Day | undefined;
  emptyState: ReactNode;
}

export function Timeline({ profile, sources, lastDay, emptyState }: TimelineProps): ReactNode {
  const { store } = useServices();
  const { open } = useNavigator();
  const units = useUnits(profile);
  const [menuItem, setMenuItem] = useState<TimelineItem>();
  const kinds = sources.map(({ kind }) => kind);
  const { data, hasNextPage, isFetching, fetchNextPage } = useSuspenseInfiniteQuery({
    queryKey: ['timeline', profile, units, kinds, lastDay],
    meta: { topics: sources.flatMap(({ topics }) => topics) },
    initialPageParam: lastDay,
    queryFn: ({ pageParam }) => loadTimelinePage(store, { sources, profile, units, to: pageParam }),
    getNextPageParam: ({ nextDay }) => nextDay,
  });
  const items = data.pages.flatMap((page) => page.items);
  const pendingIds = usePendingRecordIds(profile.id, items.at(-1)?.day);
  if (items.length === 0 && !hasNextPage) return emptyState;

  // Without `cancelRefetch: false`, this would discard a reload that an edit has started.
  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });
  const footer = (
    <Button variant="plain" label={t('loadEarlier')} busy={isFetching} onPress={loadNextPage} />
  );
  return (
    <>
      <FlashList
        key={[profile.id, lastDay, ...kinds].join()}
        data={items}
        keyExtractor={({ kind, recordIds }) => `${kind}:${recordIds.join()}`}
        getItemType={({ isFirstOfDay }) => (isFirstOfDay ? 'withHeading' : 'plain')}
        renderItem={({ item }) => (
          <TimelineRow
            item={item}
            isPending={item.recordIds.some((id) => pendingIds.has(id))}
            onOpenMenu={setMenuItem}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={hasNextPage ? footer : null}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      />
      {menuItem && (
        <RecordMenuSheet
          {...menuItem}
          profileId={profile.id}
          onEdit={() => open(...(menuItem.editTarget ?? menuItem.target))}
          onClose={() => setMenuItem(undefined)}
        />
      )}
    </>
  );
}
