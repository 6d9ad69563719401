/** A record travels as its header, which is part 0, and its payload's chunks, which are parts 1 and up. */
export const HEADER = 0;

export interface RecordKey {
  type: string;
  id: string;
}

/**
 * - `stored`: this device holds the record.
 * - `erased`: a tombstone.
 * - `waiting`: the record's other parts have not arrived.
 * - `newer`: a later release wrote it. It is kept for after an update, and never overwritten.
 * - `unreadable`: it failed authentication. A device that holds the record writes it again.
 */
export type BlobState = 'stored' | 'erased' | 'waiting' | 'newer' | 'unreadable';

export interface KnownPart {
  part: number;
  state: BlobState;
  /** The local revision that a header equals, if any. */
  revision: number | null;
}

export const chunkParts = (chunkCount: number): number[] =>
  Array.from({ length: chunkCount }, (_, index) => index + 1);

/** What the server lacks of a record, in sending order: chunks go before their header and are erased after it. */
export function partsToSend(
  local: { revision: number; deleted: boolean },
  known: readonly KnownPart[],
  chunkCount: number,
): number[] {
  const header = known.some(({ part, revision }) => part === HEADER && revision === local.revision)
    ? []
    : [HEADER];
  if (local.deleted) {
    const lingering = known.filter(({ part, state }) => part !== HEADER && state !== 'erased');
    return [...header, ...lingering.map(({ part }) => part)];
  }
  const present = known
    .filter(({ state }) => state === 'stored' || state === 'waiting')
    .map(({ part }) => part);
  return [...chunkParts(chunkCount).filter((part) => !present.includes(part)), ...header];
}
