import { REFUSAL_STATUS, type FeedPage, type Receipt } from '../../src/contracts/sync';
import type { Limits } from '../limits';
import type { Storage } from '../storage';
import { createGroupRules } from './groups';
import { createMailboxRules } from './mailboxes';
import type { Rejection } from './rejection';
import { identify, sinceSchema, valid, type Caller, type PutRequest } from './requests';

/** The two calls, apart from HTTP and from storage. Each throws a `Rejection` to refuse. */
export interface Protocol {
  put(request: PutRequest): Promise<Receipt>;
  changes(request: Caller & { since: unknown }): Promise<FeedPage>;
}

export function createProtocol(storage: Storage, limits: Limits): Protocol {
  const rules = { group: createGroupRules(storage, limits), mailbox: createMailboxRules(storage, limits) };
  return {
    async put(request) {
      const { kind, name } = identify(request);
      return rules[kind].put(name, request);
    },
    async changes(request) {
      const { kind, name } = identify(request);
      return rules[kind].changes(name, valid(sinceSchema, request.since), request);
    },
  };
}

export function answerTo({ reason, retryAfterS }: Rejection): {
  status: number;
  headers: Record<string, string>;
  body: object;
} {
  return {
    status: REFUSAL_STATUS[reason],
    headers: retryAfterS === undefined ? {} : { 'retry-after': String(retryAfterS) },
    body: { reason },
  };
}
