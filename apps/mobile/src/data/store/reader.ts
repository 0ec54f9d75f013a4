import type { Entity, EntityKind } from '@bht/domain/entities';
import { decodeEntity, type RecordData } from '@bht/domain/sync';
import type { Day } from '@bht/domain/time';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import { toSqlList } from '../database/record-table';
import type { Database, Tables } from '../database/schema';
import { selectPreference, type Preference } from './preferences';

export interface RecordFilter {
  ids?: readonly string[];
  profileId?: string;
  /** The value of the entity's `lookupField`. */
  lookupKey?: string;
  /** Inclusive. */
  from?: Day;
  /** Inclusive. */
  to?: Day;
}

export interface RecordQuery extends RecordFilter {
  /** By day, then instant, then creation. Defaults to ascending. */
  order?: 'asc' | 'desc';
  limit?: number;
}

export interface StoreReader {
  find<Kind extends EntityKind>(kind: Kind, id: string): Promise<Entity<Kind> | null>;
  findLatest<Kind extends EntityKind>(
    kind: Kind,
    filter: RecordFilter,
  ): Promise<Entity<Kind> | null>;
  findEarliest<Kind extends EntityKind>(
    kind: Kind,
    filter: RecordFilter,
  ): Promise<Entity<Kind> | null>;
  list<Kind extends EntityKind>(kind: Kind, query?: RecordQuery): Promise<Entity<Kind>[]>;
  /** The matching live rows as a query builder, for aggregates that should run in SQLite. */
  selectRows(kind: EntityKind, filter: RecordFilter): SelectQueryBuilder<Tables, 'records', object>;
  getPreference<Value>(preference: Preference<Value>): Promise<Value>;
  db: Database;
}

export function createReader(db: Database): StoreReader {
  const selectRows: StoreReader['selectRows'] = (kind, { ids, profileId, lookupKey, from, to }) => {
    let query = db.selectFrom('records').where('kind', '=', kind).where('data', 'is not', null);
    if (ids) query = query.where('id', 'in', toSqlList(ids));
    if (profileId !== undefined) query = query.where('profile_id', '=', profileId);
    if (lookupKey !== undefined) query = query.where('lookup_key', '=', lookupKey);
    if (from) query = query.where('day', '>=', from);
    if (to) query = query.where('day', '<=', to);
    return query;
  };

  const list: StoreReader['list'] = async (kind, { order = 'asc', limit = -1, ...filter } = {}) => {
    const rows = await selectRows(kind, filter)
      .select(['id', 'data'])
      .$narrowType<{ data: NotNull }>()
      .orderBy('day', order)
      .orderBy('time_ms', order)
      .orderBy('id', order)
      .limit(limit)
      .execute();
    return rows.map(({ id, data }) => decodeEntity(kind, id, JSON.parse(data) as RecordData));
  };

  async function findFirst<Kind extends EntityKind>(
    kind: Kind,
    query: RecordQuery,
  ): Promise<Entity<Kind> | null> {
    const [entity = null] = await list(kind, { ...query, limit: 1 });
    return entity;
  }

  return {
    db,
    list,
    selectRows,
    find: (kind, id) => findFirst(kind, { ids: [id] }),
    findLatest: (kind, filter) => findFirst(kind, { ...filter, order: 'desc' }),
    findEarliest: findFirst,
    getPreference: (preference) => selectPreference(db, preference),
  };
}
