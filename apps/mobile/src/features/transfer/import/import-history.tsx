import type { Entity } from '@bht/domain/entities';
import { useState, type ReactNode } from 'react';
import { useEntities, useToday } from '../../../data';
import {
  Button,
  formatTimestamp,
  joinCaption,
  ListRow,
  ListSection,
  Sheet,
  Text,
} from '../../../ui';
import { t } from '../strings';

export function ImportHistory({ onUndo }: { onUndo: (batchId: string) => void }): ReactNode {
  const today = useToday();
  const batches = useEntities('importBatch', { order: 'desc' });
  const [selected, setSelected] = useState<Entity<'importBatch'>>();
  const closeSheet = (): void => setSelected(undefined);
  return (
    <>
      <ListSection title={t('earlierImports')}>
        {batches.map((batch) => (
          <ListRow
            key={batch.id}
            title={batch.fileName}
            caption={joinCaption(
              t('recordCount', { count: batch.recordCount }),
              formatTimestamp(batch.importedAt, today),
            )}
            action={
              <Button
                compact
                variant="tint"
                tone="neutral"
                label={t('undo')}
                accessibleName={t('undoFile', { name: batch.fileName })}
                onPress={() => setSelected(batch)}
              />
            }
          />
        ))}
      </ListSection>
      {selected && (
        <Sheet title={t('undoTitle')} onClose={closeSheet}>
          <Text color="muted">{t('undoMessage', { name: selected.fileName })}</Text>
          <Button
            tone="danger"
            label={t('undoImport')}
            onPress={() => {
              closeSheet();
              onUndo(selected.id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
