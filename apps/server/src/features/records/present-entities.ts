import { getEntityDefinition, type Entity, type EntityKind } from '@bht/domain/entities';
import type { AccountScope } from '../../database/account-scope';
import type { Fields } from './representation';
import { getRepresentation } from './representations';

/** Adds the read-only fields of the REST form. */
export async function presentEntities<Kind extends EntityKind>(
  scope: AccountScope,
  kind: Kind,
  entities: Entity<Kind>[],
): Promise<Fields[]> {
  if (entities.length === 0) return [];
  const derived = await getRepresentation(kind).deriveFields?.(scope, entities);
  const owner =
    getEntityDefinition(kind).owner === 'account' ? { accountId: scope.accountId } : undefined;
  return entities.map((entity, index) => Object.assign(entity as Fields, owner, derived?.[index]));
}
