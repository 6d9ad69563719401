import { z } from 'zod';

export const BLOBS_PATH = '/sync/blobs';
export const CHANGES_PATH = '/sync/changes';
export const BLOB_CONTENT_TYPE = 'application/octet-stream';

/** A PUT to this id erases the group, and its token is refused from then on. */
export const CLOSE_BLOB_ID = 'close';

export const PAIRING_CODE_DIGITS = 6;
export const MAILBOX_LIFETIME_S = 600;

export const tagSchema = z.string().regex(/^[0-9a-f]{16}$/);

export const receiptSchema = z.object({ seq: z.number(), tag: tagSchema });
export type Receipt = z.infer<typeof receiptSchema>;

export const feedPageSchema = z.object({
  /** Bodies are in base64. */
  items: z.array(receiptSchema.extend({ id: z.string(), body: z.string() })),
  next: z.number(),
  more: z.boolean(),
  /** The XOR of all the group's current tags. */
  digest: tagSchema,
});
export type FeedPage = z.infer<typeof feedPageSchema>;
export type FeedItem = FeedPage['items'][number];

/** Every answer but 200 has the body `{ reason }`. */
export const REFUSAL_STATUS = {
  invalid: 400,
  unauthorized: 401,
  closed: 401,
  unknown_code: 404,
  not_found: 404,
  stale: 412,
  too_large: 413,
  wrong_content_type: 415,
  condition_required: 428,
  rate_limited: 429,
  unavailable: 503,
  quota: 507,
} as const;
export type RefusalReason = keyof typeof REFUSAL_STATUS;

export const EMPTY_DIGEST = '0'.repeat(16);

/** Adds a tag to a digest, or takes it out again. */
export function xorTags(one: string, other: string): string {
  return (BigInt(`0x${one}`) ^ BigInt(`0x${other}`)).toString(16).padStart(16, '0');
}
