import { randomBytes } from 'node:crypto';
import type { Meter, Storage, StoredBlob, Tally, Usage } from '../../server/storage';
import { EMPTY_DIGEST, xorTags } from '../../src/contracts/sync';

export interface MemoryGroup {
  isClosed: boolean;
  counter: number;
  digest: string;
  bytes: number;
  /** In the order of their `seq`. */
  blobs: Map<string, StoredBlob>;
}

export interface MemoryStorage extends Storage {
  groups: Map<string, MemoryGroup>;
  /** Takes a backup. The result restores it. */
  backUp(): () => void;
}

const emptyGroup = (isClosed: boolean): MemoryGroup => ({
  isClosed,
  counter: 0,
  digest: EMPTY_DIGEST,
  bytes: 0,
  blobs: new Map(),
});
const usageOf = ({ blobs, bytes }: MemoryGroup): Usage => ({ blobs: blobs.size, bytes });
const isWithin = (usage: Usage, max: Usage): boolean => usage.blobs <= max.blobs && usage.bytes <= max.bytes;
const copyOf = (groups: Iterable<[string, MemoryGroup]>): [string, MemoryGroup][] =>
  [...groups].map(([id, group]) => [id, { ...group, blobs: new Map(group.blobs) }]);

export function createMemoryStorage(): MemoryStorage {
  const groups = new Map<string, MemoryGroup>();
  const meters = new Map<string, { count: number; expiresAt: number }>();
  const mailboxes = new Map<string, { bodies: Buffer[]; expiresAt: number }>();

  function live<Entry extends { expiresAt: number }>(
    entries: Map<string, Entry>,
    key: string,
  ): Entry | undefined {
    if ((entries.get(key)?.expiresAt ?? 0) <= Date.now()) entries.delete(key);
    return entries.get(key);
  }

  function count({ key, windowS }: Meter, by: number): Tally {
    const meter = live(meters, key) ?? { count: 0, expiresAt: Date.now() + windowS * 1000 };
    meter.count = Math.max(0, meter.count + by);
    meters.set(key, meter);
    return { count: meter.count, resetsInS: (meter.expiresAt - Date.now()) / 1000 };
  }

  return {
    groups,
    addressKey: randomBytes(32),
    count: async (meter, by) => count(meter, by),
    createGroup: async (groupId) => void groups.set(groupId, groups.get(groupId) ?? emptyGroup(false)),
    closeGroup: async (groupId) => void groups.set(groupId, emptyGroup(true)),

    countRequest: async (groupId, windowS) => count({ key: groupId, windowS }, groups.has(groupId) ? 1 : 0),

    async swap({ groupId, blob, expectedTag, maxUsage, maxRequests }) {
      const group = groups.get(groupId);
      const before = group?.blobs.get(blob.id);
      const requests = meters.get(groupId) ?? { count: 0, expiresAt: 0 };
      const isExpected = requests.count <= maxRequests && (before?.tag ?? null) === expectedTag;
      if (!isExpected || !group || group.isClosed || !isWithin(usageOf(group), maxUsage)) return null;
      meters.set(groupId, { ...requests, count: requests.count + 1 });
      group.blobs.delete(blob.id);
      group.blobs.set(blob.id, { ...blob, seq: ++group.counter });
      group.bytes += blob.body.length - (before?.body.length ?? 0);
      group.digest = xorTags(group.digest, xorTags(blob.tag, before?.tag ?? EMPTY_DIGEST));
      return group.counter;
    },

    async inspect(groupId, blobId) {
      const group = groups.get(groupId);
      if (!group) return null;
      const found = group.blobs.get(blobId);
      const blob = found ? { seq: found.seq, tag: found.tag, bytes: found.body.length } : null;
      return { isClosed: group.isClosed, usage: usageOf(group), blob };
    },

    async readPage(groupId, since, max) {
      const group = groups.get(groupId);
      if (!group) return null;
      const blobs: StoredBlob[] = [];
      let bytes = 0;
      for (const blob of since < group.counter ? group.blobs.values() : []) {
        if (blob.seq <= since) continue;
        bytes += blob.body.length;
        if (!isWithin({ blobs: blobs.length + 1, bytes }, max)) break;
        blobs.push(blob);
      }
      return { ...group, blobs };
    },

    async openMailbox(code, first, lifetimeS) {
      if (live(mailboxes, code)) return false;
      mailboxes.set(code, { bodies: [first], expiresAt: Date.now() + lifetimeS * 1000 });
      return true;
    },
    async appendToMailbox(code, position, body) {
      const bodies = live(mailboxes, code)?.bodies;
      if (bodies?.length !== position - 1) return false;
      bodies.push(body);
      return true;
    },
    readMailbox: async (code) => live(mailboxes, code)?.bodies ?? null,

    async sweep() {
      for (const key of meters.keys()) live(meters, key);
      for (const code of mailboxes.keys()) live(mailboxes, code);
    },
    ping: async () => undefined,
    close: async () => undefined,

    backUp() {
      const backup = copyOf(groups);
      return () => {
        groups.clear();
        for (const [id, group] of copyOf(backup)) groups.set(id, group);
      };
    },
  };
}
