import type { Entity, EntityKind } from '@bht/domain/entities';
import type { z } from 'zod';
import type { AccountScope, LockedAccountScope } from '../../database/account-scope';

export type Fields = Record<string, unknown>;

/** How an entity's REST form differs from its stored form. Most entities need none. */
export interface Representation<Kind extends EntityKind> {
  /** Values for required fields that a create request may omit. Lists and maps default to empty. */
  defaults?: Fields;
  /** Request fields that are added to the entity's schema, or replace fields of it. */
  inputShape?: z.ZodRawShape;
  /** For an entity whose id is derived from its content. It replaces the request's id. */
  deriveId?(fields: Fields): string;
  /** Converts validated request fields to stored fields. `current` is undefined on create. */
  prepareWrite?(
    scope: AccountScope,
    fields: Fields,
    current: Entity<Kind> | undefined,
  ): Promise<Fields>;
  /** Updates the records that depend on `entity`. `fields` are the request's. */
  afterWrite?(scope: LockedAccountScope, entity: Entity<Kind>, fields: Fields): Promise<void>;
  /** Deletes the records that depend on the entity. */
  afterDelete?(scope: LockedAccountScope, id: string): Promise<void>;
  /** The ids in `entity` that must exist in the account. `profileId` is always checked. */
  listReferences?(entity: Entity<Kind>): { field: string; kind: EntityKind; id: string }[];
  /** Read-only response fields. */
  derivedShape?: z.ZodRawShape;
  /** Returns the values of `derivedShape` for each of `entities`, in order. */
  deriveFields?(scope: AccountScope, entities: Entity<Kind>[]): Promise<Fields[]>;
}

export type Representations = { [Kind in EntityKind]?: Representation<Kind> };
