import { useState, type ReactNode } from 'react';
import { Button } from '../buttons/button';
import { t } from '../strings';
import { ListCard } from './card';

const NEXT_PAGE_SIZE = 30;

interface PagedListCardProps<Item> {
  /** The accessible name. */
  label: string;
  items: Item[];
  firstPageSize: number;
  /** Returns an element with a `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A `ListCard` that renders its first rows, and further ones on request. */
export function PagedListCard<Item>({
  label,
  items,
  firstPageSize,
  renderItem,
}: PagedListCardProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  return (
    <ListCard role="group" aria-label={label}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="plain"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
