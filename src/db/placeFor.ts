import { derivedId } from '../utils/derivedId';
import type { Transaction } from './database';
import { versionRepository } from './repositories/versionRepository';

/**
 * A delete is final for its id, on every synced device, so such a record returns under another. That id is
 * derived, so a second restore finds the record and does not add it again.
 */
export async function placeFor(
  tx: Transaction,
  type: string,
  id: string,
): Promise<{ id: string; isNew: boolean }> {
  const stored = await versionRepository.get(tx, type, id);
  return stored?.deleted ? placeFor(tx, type, derivedId(`restored ${id}`)) : { id, isNew: !stored };
}
