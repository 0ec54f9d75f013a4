import { getEntityDefinition, type EntityKind } from '@bht/domain/entities';
import { getCollectionFields } from '@bht/domain/sync';
import { idSchema } from '@bht/domain/validation';
import { mapValues, omit } from 'es-toolkit';
import { v7 } from 'uuid';
import { z } from 'zod';
import type { Fields } from './representation';
import { getRepresentation } from './representations';

const generatedIdSchema = idSchema.optional().transform((id) => id ?? v7());

/** A list is stored by item id, so a repeated id would drop an item. */
function hasDistinctIds(items: unknown[]): boolean {
  return new Set(items.map((item) => (item as Fields).id)).size === items.length;
}

/** In a request, null clears an optional field, and a list item may omit its id. */
function toRequestField(field: z.core.$ZodType): z.ZodType {
  if (field instanceof z.ZodOptional) return field.nullish();
  if (field instanceof z.ZodArray && field.element instanceof z.ZodObject) {
    return field
      .clone({
        ...field.def,
        element: field.element.safeExtend({ id: generatedIdSchema }),
      })
      .refine(hasDistinctIds, 'Expected a different id for each item');
  }
  return field as z.ZodType;
}

function getRequestShape(kind: EntityKind): Record<string, z.ZodType> {
  return mapValues(
    { ...getEntityDefinition(kind).schema.shape, ...getRepresentation(kind).inputShape },
    toRequestField,
  );
}

export function getCreateSchema(kind: EntityKind): z.ZodType<Fields & { id: string }> {
  const { lists, maps } = getCollectionFields(kind);
  const defaults: Fields = {
    ...Object.fromEntries(lists.map((name) => [name, []])),
    ...Object.fromEntries(maps.map((name) => [name, {}])),
    ...getRepresentation(kind).defaults,
  };
  const shape = mapValues(getRequestShape(kind), (field, name) =>
    name in defaults ? field.prefault(defaults[name]) : field,
  );
  return z.object({ id: generatedIdSchema, ...shape });
}

export function getPatchSchema(kind: EntityKind): z.ZodType<Fields> {
  return z.object(omit(getRequestShape(kind), ['id'])).partial();
}

export function getResponseSchema(kind: EntityKind): z.ZodType<Fields> {
  const { schema, owner, timeField } = getEntityDefinition(kind);
  return z.object({
    id: idSchema,
    ...(owner === 'account' && { accountId: idSchema }),
    ...(timeField && { day: z.iso.date() }),
    ...schema.shape,
    ...getRepresentation(kind).derivedShape,
  });
}
