import type { z } from 'zod';
import { BODY_ENTITIES } from '../body/entities';
import { DEVICE_ENTITIES } from '../devices/entities';
import { DIET_ENTITIES } from '../diet/entities';
import { EXERCISE_ENTITIES } from '../exercise/entities';
import { HABITS_ENTITIES } from '../habits/entities';
import { MOOD_ENTITIES } from '../mood/entities';
import { PROFILE_ENTITIES } from '../profiles/entities';
import { SUPPORT_ENTITIES } from '../support/entities';
import type { Day } from '../time';
import { TRANSFER_ENTITIES } from '../transfer/entities';

export interface EntityDefinition {
  /** The REST collection path. */
  path: string;
  /** A profile-owned entity has a `profileId` field and is deleted with that profile. */
  owner: 'account' | 'profile';
  /** Excludes `id`, and has no defaults or object-level refinements, which `.partial()` mishandles. */
  schema: z.ZodObject;
  /** The `Timestamp` or `Day` field from which `day` and the sort order are derived. */
  timeField?: string;
  /** A string field that the phone indexes, for queries by `lookupKey`. */
  lookupField?: string;
  /** The field that holds a photo's media id, or an array of them. */
  mediaField?: string;
}

const ENTITIES = {
  ...PROFILE_ENTITIES,
  ...BODY_ENTITIES,
  ...DEVICE_ENTITIES,
  ...DIET_ENTITIES,
  ...EXERCISE_ENTITIES,
  ...MOOD_ENTITIES,
  ...HABITS_ENTITIES,
  ...SUPPORT_ENTITIES,
  ...TRANSFER_ENTITIES,
} satisfies Record<string, EntityDefinition>;

type Registry = typeof ENTITIES;

export type EntityKind = keyof Registry;

export type EntityFields<Kind extends EntityKind> = z.infer<Registry[Kind]['schema']>;

export type Entity<Kind extends EntityKind> = EntityFields<Kind> & {
  id: string;
} & (Registry[Kind] extends { timeField: string } ? { day: Day } : unknown);

type WithNullableOptionals<Fields> = {
  [Name in keyof Fields]: undefined extends Fields[Name] ? Fields[Name] | null : Fields[Name];
};

/** The fields to write. `null` and `undefined` both clear an optional field. */
export type EntityInput<Kind extends EntityKind> = WithNullableOptionals<EntityFields<Kind>>;

export const ENTITY_KINDS = Object.keys(ENTITIES) as EntityKind[];

export function isEntityKind(kind: string): kind is EntityKind {
  return Object.hasOwn(ENTITIES, kind);
}

export function getEntityDefinition(kind: EntityKind): EntityDefinition {
  return ENTITIES[kind];
}
