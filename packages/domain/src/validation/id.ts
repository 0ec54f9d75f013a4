import { v5 } from 'uuid';
import { z } from 'zod';

const ID_NAMESPACE = '6f1d2c0e-7b0a-4c53-9d55-3f6b8a41e2c7';

/** Lower case only, so that PostgreSQL's `uuid` and SQLite's text agree on equality. */
export const idSchema = z.uuid().lowercase();

/** A deterministic id, for a record that two phones can create independently. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), ID_NAMESPACE);
}
