import type { Swap } from '../storage';

// Few writers make large batches, and leave most of the pool to reads.
const MAX_RUNNING = 3;
const MAX_BATCH_BYTES = 512 * 1024;

type Seq = number | null;

interface Waiting {
  swap: Swap;
  resolve(seq: Seq): void;
  reject(error: unknown): void;
}

/**
 * Lets writes that arrive while the database is busy share one statement and one commit, so a write on a
 * quiet server waits for nothing. A batch has at most one write for each group, and `write` answers by group.
 */
export function inBatches(
  write: (swaps: Swap[]) => Promise<Map<string, number>>,
): (swap: Swap) => Promise<Seq> {
  const waiting = new Set<Waiting>();
  let running = 0;

  function takeBatch(): Waiting[] {
    const byGroup = new Map<string, Waiting>();
    let bytes = 0;
    for (const entry of waiting) {
      if (byGroup.has(entry.swap.groupId)) continue;
      byGroup.set(entry.swap.groupId, entry);
      waiting.delete(entry);
      bytes += entry.swap.blob.body.length;
      if (bytes >= MAX_BATCH_BYTES) break;
    }
    return [...byGroup.values()];
  }

  async function drain(): Promise<void> {
    running++;
    while (waiting.size > 0) {
      const batch = takeBatch();
      try {
        const written = await write(batch.map(({ swap }) => swap));
        for (const { swap, resolve } of batch) resolve(written.get(swap.groupId) ?? null);
      } catch (error) {
        // Those still waiting would meet the same database, one timeout after another.
        for (const { reject } of [...batch, ...waiting]) reject(error);
        waiting.clear();
      }
    }
    running--;
  }

  return (swap) =>
    new Promise((resolve, reject) => {
      waiting.add({ swap, resolve, reject });
      if (running < MAX_RUNNING) void drain();
    });
}
