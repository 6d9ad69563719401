import { CLOSE_BLOB_ID, EMPTY_DIGEST, type FeedPage, type Receipt } from '../../src/contracts/sync';
import type { Limits } from '../limits';
import type { GroupView, Storage } from '../storage';
import { spendAllowance } from './addresses';
import { Rejection, requireWithin } from './rejection';
import {
  blobIdSchema,
  expectedTagOf,
  requireBody,
  tagOf,
  valid,
  type Caller,
  type PutRequest,
} from './requests';

/** The two calls, for one kind of place that blobs go to. */
export interface BlobRules {
  put(name: string, request: PutRequest): Promise<Receipt>;
  changes(name: string, since: number, caller: Caller): Promise<FeedPage>;
}

export function createGroupRules(storage: Storage, limits: Limits): BlobRules {
  const { group: quota, groupRequests } = limits;

  async function admit(groupId: string): Promise<void> {
    requireWithin(groupRequests, await storage.countRequest(groupId, groupRequests.windowS));
  }

  async function create(groupId: string, { address }: Caller): Promise<void> {
    await spendAllowance({ storage, limits }, 'newGroups', address);
    await storage.createGroup(groupId);
  }

  async function close(groupId: string, request: PutRequest): Promise<Receipt> {
    // A restored server may not know the group, and the lost device must not be able to create it again.
    if (!(await storage.inspect(groupId, ''))) await create(groupId, request);
    await storage.closeGroup(groupId);
    return { seq: 0, tag: tagOf(request.body) };
  }

  function fits({ usage, blob: replaced }: GroupView, bytes: number): boolean {
    if (!replaced) return usage.blobs < quota.blobs && usage.bytes + bytes <= quota.bytes;
    return (
      bytes <= Math.max(replaced.bytes, limits.tombstoneBytes, quota.bytes - usage.bytes + replaced.bytes)
    );
  }

  return {
    async put(groupId, request) {
      if (request.id === CLOSE_BLOB_ID) return close(groupId, request);
      const { body } = request;
      const id = valid(blobIdSchema, request.id);
      requireBody(request, limits.blobBytes);
      const expectedTag = expectedTagOf(request);
      const tag = tagOf(body);
      const write = { groupId, blob: { id, tag, body }, expectedTag };
      // Nearly every write passes this first, cautious attempt. Only the rest pay for finding out why not.
      const roomy = { blobs: quota.blobs - 1, bytes: quota.bytes - body.length };
      let seq = await storage.swap({ ...write, maxUsage: roomy, maxRequests: groupRequests.max - 1 });
      while (seq === null) {
        await admit(groupId);
        const group = await storage.inspect(groupId, id);
        if (group?.isClosed) throw new Rejection('closed');
        if (group?.blob?.tag === tag) return { seq: group.blob.seq, tag };
        if ((group?.blob?.tag ?? null) !== expectedTag) throw new Rejection('stale');
        if (!group) await create(groupId, request);
        else if (!fits(group, body.length)) throw new Rejection('quota');
        const { blobs, bytes } = group?.usage ?? roomy;
        const maxUsage = { blobs: Math.max(blobs, roomy.blobs), bytes: Math.max(bytes, roomy.bytes) };
        seq = await storage.swap({ ...write, maxUsage, maxRequests: groupRequests.max });
      }
      return { seq, tag };
    },

    async changes(groupId, since) {
      await admit(groupId);
      const page = await storage.readPage(groupId, since, limits.page);
      if (!page) return { items: [], next: 0, more: false, digest: EMPTY_DIGEST };
      if (page.isClosed) throw new Rejection('closed');
      const next = page.blobs.at(-1)?.seq ?? page.counter;
      const items = page.blobs.map((blob) => ({ ...blob, body: blob.body.toString('base64') }));
      return { items, next, more: next < page.counter, digest: page.digest };
    },
  };
}
