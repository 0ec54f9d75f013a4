import { Text } from '@bht/mobile/src/ui';
import { sql } from 'kysely';
import type { ReactNode } from 'react';
import type { AppBridge } from '../app-bridge';
import { usePreview } from '../create-preview';
import { PanelSection } from '../panel/controls';
import { usePolledValue } from '../panel/use-polled-value';
import { fetchDevJson } from './fetch-dev-json';

interface DeletionRequest {
  requested_at: string;
  completed_at: string | null;
}

async function countLocalRows(bridge: AppBridge): Promise<number | undefined> {
  const db = bridge.state.getState().services?.store.db;
  if (!db) return undefined;
  let rowCount = 0;
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<{
      count: number;
    }>`select count(*) as count from ${sql.table(name)}`.execute(db);
    rowCount += rows[0]?.count ?? 0;
  }
  return rowCount;
}

function describeDeletion({ requested_at, completed_at }: DeletionRequest): string {
  return `Deletion request recorded at ${new Date(requested_at).toLocaleTimeString()}, ${completed_at ? 'wiped' : 'wipe pending'}`;
}

export function StorageSection(): ReactNode {
  const { bridge } = usePreview();
  const rowCount = usePolledValue(() => countLocalRows(bridge));
  const [deletion] = usePolledValue(() => fetchDevJson<DeletionRequest[]>('deletions')) ?? [];
  return (
    <PanelSection title="Storage">
      {rowCount !== undefined && <Text>Local rows: {rowCount}</Text>}
      <Text>{deletion ? describeDeletion(deletion) : 'No deletion request'}</Text>
    </PanelSection>
  );
}
