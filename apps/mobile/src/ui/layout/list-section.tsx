import { Children, type ReactNode } from 'react';
import { Text } from '../display/text';
import { ListCard } from './card';
import { Column } from './stack';

/** Renders nothing while it has no rows. */
export function ListSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Column gap={6} role="group" aria-label={title}>
      <Text role="heading" variant="label" color="muted" style={{ paddingLeft: 4, paddingTop: 4 }}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}
