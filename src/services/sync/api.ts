import { z } from 'zod';
import {
  BLOB_CONTENT_TYPE,
  BLOBS_PATH,
  CHANGES_PATH,
  feedPageSchema,
  receiptSchema,
  REFUSAL_STATUS,
  type FeedPage,
  type Receipt,
} from '../../contracts/sync';
import type { CorePorts } from '../../ports/core';
import { Refusal } from '../../utils/refusal';
import { retryAfterMsOf } from '../../utils/retryAfter';

export type SyncProblem =
  | 'unreachable'
  | 'unavailable'
  | 'notASyncServer'
  | 'unauthorized'
  | 'closed'
  | 'rateLimited'
  | 'quota'
  | 'tooLarge'
  | 'unknownCode'
  | 'interrupted';

export class SyncFailure extends Refusal {
  readonly problem: SyncProblem;
  readonly retryAfterMs: number;

  constructor(problem: SyncProblem, retryAfterMs = 0) {
    super(`sync.problems.${problem}`);
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

export const isFailure = (error: unknown, ...problems: SyncProblem[]): error is SyncFailure =>
  error instanceof SyncFailure && problems.includes(error.problem);

/** The two calls, for one group or mailbox. Each throws a `SyncFailure`. */
export interface SyncApi {
  /** Writes over the blob with that tag, or over none. Null if the server holds something else. */
  put(id: string, body: Uint8Array, expectedTag?: string): Promise<Receipt | null>;
  changes(since: number): Promise<FeedPage>;
}

interface Endpoint {
  serverUrl: string;
  authorization: string;
  timeoutMs: number;
  signal: AbortSignal;
}

interface Answer {
  response: Response;
  text: string;
}

const reasonSchema = z.object({ reason: z.string() });

function parsed<Body>(schema: z.ZodType<Body>, { text }: Answer): Body | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Goes by the status where it can, since a proxy's refusal has no reason in it. */
function problemOf(answer: Answer): SyncProblem {
  const { status } = answer.response;
  const reason = parsed(reasonSchema, answer)?.reason;
  if (status === REFUSAL_STATUS.unauthorized) return reason === 'closed' ? 'closed' : 'unauthorized';
  if (status === REFUSAL_STATUS.rate_limited) return 'rateLimited';
  if (status === REFUSAL_STATUS.too_large) return 'tooLarge';
  if (status === REFUSAL_STATUS.quota) return 'quota';
  if (reason === 'unknown_code') return 'unknownCode';
  return status >= 500 ? 'unavailable' : 'notASyncServer';
}

export function createSyncApi(
  { network, clock }: Pick<CorePorts, 'network' | 'clock'>,
  { serverUrl, authorization, timeoutMs, signal }: Endpoint,
): SyncApi {
  function send(path: string, init: RequestInit): Promise<Answer> {
    return new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new SyncFailure('interrupted'));
      const request = new AbortController();
      const cancelTimeout = clock.after(timeoutMs, () => giveUp('unreachable'));
      const interrupt = (): void => giveUp('interrupted');
      function stopWaiting(): void {
        cancelTimeout();
        signal.removeEventListener('abort', interrupt);
      }
      function giveUp(problem: SyncProblem): void {
        stopWaiting();
        reject(new SyncFailure(problem));
        request.abort();
      }
      signal.addEventListener('abort', interrupt);
      network
        .fetch(serverUrl + path, {
          ...init,
          headers: { ...init.headers, authorization },
          signal: request.signal,
        })
        .then(async (response) => resolve({ response, text: await response.text() }))
        .then(stopWaiting, () => giveUp('unreachable'));
    });
  }

  function bodyOf<Body>(schema: z.ZodType<Body>, answer: Answer): Body {
    const body = answer.response.ok && parsed(schema, answer);
    if (body) return body;
    const retryAfterMs = retryAfterMsOf(answer.response.headers.get('retry-after'), clock.now());
    throw new SyncFailure(problemOf(answer), retryAfterMs);
  }

  return {
    changes: async (since) => bodyOf(feedPageSchema, await send(`${CHANGES_PATH}?since=${since}`, {})),

    async put(id, body, expectedTag) {
      const [condition, value] = expectedTag ? ['if-match', `"${expectedTag}"`] : ['if-none-match', '*'];
      const answer = await send(`${BLOBS_PATH}/${id}`, {
        method: 'PUT',
        headers: { 'content-type': BLOB_CONTENT_TYPE, [condition]: value },
        body: body as Uint8Array<ArrayBuffer>,
      });
      return answer.response.status === REFUSAL_STATUS.stale ? null : bodyOf(receiptSchema, answer);
    },
  };
}
