import { randomBytes } from 'node:crypto';
import {
  BLOB_CONTENT_TYPE,
  BLOBS_PATH,
  CHANGES_PATH,
  type FeedItem,
  type FeedPage,
  type Receipt,
} from '../../src/contracts/sync';

type Answer<Body> = Body & { status: number; reason?: string; retryAfter: string | null };

export interface WireClient {
  put(id: string, body: string | Uint8Array, tag?: string): Promise<Answer<Receipt>>;
  changes(since?: number | string): Promise<Answer<FeedPage>>;
  readAll(): Promise<{ items: FeedItem[]; digest: string }>;
}

export const newBlobId = (): string => randomBytes(16).toString('hex');
export const newBearer = (): string => `Bearer ${randomBytes(32).toString('hex')}`;

/** Speaks the two calls with none of the app's code, for tests of a server. */
export function wireClient(
  url: string,
  authorization = newBearer(),
  extraHeaders: Record<string, string> = {},
): WireClient {
  async function call<Body>(path: string, init: RequestInit = {}): Promise<Answer<Body>> {
    const response = await fetch(url + path, {
      ...init,
      headers: { authorization, ...init.headers, ...extraHeaders },
    });
    return {
      ...((await response.json()) as Body),
      status: response.status,
      retryAfter: response.headers.get('retry-after'),
    };
  }
  const changes: WireClient['changes'] = (since = 0) => call(`${CHANGES_PATH}?since=${since}`);
  return {
    changes,
    put: (id, body, tag) =>
      call(`${BLOBS_PATH}/${id}`, {
        method: 'PUT',
        body: Buffer.from(body),
        headers: {
          'content-type': BLOB_CONTENT_TYPE,
          ...(tag ? { 'if-match': `"${tag}"` } : { 'if-none-match': '*' }),
        },
      }),
    async readAll() {
      let page = await changes();
      const items = [...page.items];
      while (page.more) items.push(...(page = await changes(page.next)).items);
      return { items, digest: page.digest };
    },
  };
}
