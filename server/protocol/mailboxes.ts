import { EMPTY_DIGEST, xorTags } from '../../src/contracts/sync';
import type { Limits } from '../limits';
import type { Storage } from '../storage';
import { spendAllowance } from './addresses';
import type { BlobRules } from './groups';
import { Rejection } from './rejection';
import { mailboxPositionSchema, requireBody, tagOf, valid, type Caller } from './requests';

/** A pairing code selects a short-lived mailbox of four blobs, each written once and in order. */
export function createMailboxRules(storage: Storage, limits: Limits): BlobRules {
  // Paying first and refunding a right code keeps parallel guesses within the allowance.
  async function find(code: string, { address }: Caller): Promise<Buffer[]> {
    const refund = await spendAllowance({ storage, limits }, 'wrongCodes', address);
    const bodies = await storage.readMailbox(code);
    if (!bodies) throw new Rejection('unknown_code');
    await refund();
    return bodies;
  }

  return {
    async put(code, request) {
      const { body } = request;
      const position = valid(mailboxPositionSchema, request.id);
      requireBody(request, limits.mailboxBlobBytes);
      let isWritten: boolean;
      if (position === 1) {
        await spendAllowance({ storage, limits }, 'offers', request.address);
        isWritten = await storage.openMailbox(code, body, limits.mailboxLifetimeS);
      } else {
        await find(code, request);
        isWritten = await storage.appendToMailbox(code, position, body);
      }
      if (!isWritten && !(await storage.readMailbox(code))?.[position - 1]?.equals(body))
        throw new Rejection('stale');
      return { seq: position, tag: tagOf(body) };
    },

    async changes(code, since, caller) {
      const items = (await find(code, caller)).map((body, index) => ({
        id: String(index + 1),
        seq: index + 1,
        tag: tagOf(body),
        body: body.toString('base64'),
      }));
      const digest = items.reduce((sum, { tag }) => xorTags(sum, tag), EMPTY_DIGEST);
      return { items: items.slice(since), next: items.length, more: false, digest };
    },
  };
}
