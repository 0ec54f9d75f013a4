import type { Day } from '@bht/domain/time';

/** The best done set of one exercise entry. */
export interface BestSetRow {
  entry_id: string;
  profile_id: string;
  def_id: string;
  day: Day;
  weight_kg: number;
  reps: number;
}

const REFRESH_BEST_SET = `when new.kind = 'exerciseEntry' begin
  delete from best_sets where entry_id = new.id;
  insert into best_sets (entry_id, profile_id, def_id, day, weight_kg, reps)
  select new.id, new.profile_id, new.lookup_key, new.day,
    round(coalesce(value ->> '$.weightKg', 0), 3) as weight_kg, value ->> '$.reps' as reps
  from json_each(new.data, '$.sets')
  where value ->> '$.planned' is not true
  order by weight_kg desc, reps desc
  limit 1;
end`;

/**
 * SQLite cannot index the items of a JSON list, so triggers maintain this table for local and
 * synced writes alike. A personal best is then one index lookup instead of a scan of all history.
 */
export const BEST_SET_STATEMENTS = [
  `create table best_sets (
    entry_id text primary key,
    profile_id text,
    def_id text,
    day text,
    weight_kg real,
    reps integer
  ) without rowid`,
  'create index best_sets_by_rank on best_sets (profile_id, def_id, weight_kg desc, reps desc, day)',
  `create trigger best_sets_on_insert after insert on records ${REFRESH_BEST_SET}`,
  `create trigger best_sets_on_update after update of data on records ${REFRESH_BEST_SET}`,
];
