import { fromBase64 } from '@exodus/bytes/base64.js';
import type { FeedItem } from '../../contracts/sync';
import { syncBlobRepository } from '../../db/repositories/syncBlobRepository';
import { syncPendingRepository } from '../../db/repositories/syncPendingRepository';
import type { Link } from './link';
import { receiveBlobs } from './receive';

/** A screen's read waits behind at most this many blobs. */
const BLOBS_PER_COMMIT = 50;

function bytesOf({ body }: FeedItem): Uint8Array {
  try {
    return fromBase64(body);
  } catch {
    // No bytes fail authentication like any other damage, and so do not hold up the feed.
    return new Uint8Array();
  }
}

/** The cursor commits with the records, so an interrupted pull resumes where it stopped. */
async function receiveItems(link: Link, items: readonly FeedItem[]): Promise<void> {
  const known = await syncBlobRepository.find(
    link.db,
    items.map(({ id }) => id),
  );
  const fresh = items.filter(({ id, tag }) => known.get(id)?.tag !== tag);
  const changes = fresh.map(({ id, tag }) => ({ from: known.get(id)?.tag, to: tag }));
  await receiveBlobs(
    link,
    fresh.map((item) => ({ id: item.id, tag: item.tag, body: bytesOf(item) })),
    (tx) => syncBlobRepository.advance(tx, changes, () => items[items.length - 1].seq),
  );
  link.movedBlobs += fresh.length;
}

/** Gives whether the server then holds exactly the blobs that this device knows of. */
async function readToEnd(link: Link): Promise<boolean> {
  let feed = await syncBlobRepository.feed(link.db);
  for (;;) {
    const since = feed.cursor;
    const { items, more, digest } = await link.api.changes(since);
    for (let start = 0; start < items.length; start += BLOBS_PER_COMMIT) {
      await receiveItems(link, items.slice(start, start + BLOBS_PER_COMMIT));
      feed = await syncBlobRepository.feed(link.db);
      await link.pause();
    }
    if (!more || feed.cursor <= since) return digest === feed.digest;
  }
}

/**
 * Merges all that is new on the server. Digests that differ mean that it was restored from a backup, so
 * the feed is read again from its start, once. False if they differ even then.
 */
export async function pull(link: Link): Promise<boolean> {
  if (await readToEnd(link)) return true;
  if (link.hasStartedOver) return false;
  link.hasStartedOver = true;
  await link.db.write(async (tx) => {
    await syncBlobRepository.forgetAll(tx);
    await syncPendingRepository.addEverything(tx);
  });
  return readToEnd(link);
}

/** Tries again what a later release wrote, in case this one is that release now. */
export async function retryParked(link: Link): Promise<void> {
  const parked = await syncBlobRepository.parked(link.db);
  if (parked.length > 0) await receiveBlobs(link, parked);
}
