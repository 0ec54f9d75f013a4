import type { Database } from '../database/schema';

/** A JSON value that stays on this phone and is cleared on sign-out. */
export interface Preference<Value> {
  key: `preference:${string}`;
  defaultValue: Value;
}

export function definePreference<Value>(name: string, defaultValue: Value): Preference<Value> {
  return { key: `preference:${name}`, defaultValue };
}

export async function selectPreference<Value>(
  db: Database,
  preference: Preference<Value>,
): Promise<Value> {
  const row = await db
    .selectFrom('preferences')
    .select('value')
    .where('key', '=', preference.key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Value) : preference.defaultValue;
}

export async function upsertPreference<Value>(
  db: Database,
  { key }: Preference<Value>,
  value: Value,
): Promise<void> {
  await db
    .replaceInto('preferences')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}
