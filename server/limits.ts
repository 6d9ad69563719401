import { MAILBOX_LIFETIME_S } from '../src/contracts/sync';

const KIB = 1024;
const MIB = 1024 * KIB;

export interface Rate {
  max: number;
  windowS: number;
}

export const LIMITS = {
  blobBytes: MIB,
  page: { blobs: 200, bytes: 2 * MIB },
  group: { blobs: 100_000, bytes: 1024 * MIB },
  /** A replacement of this size fits even in a full group, so a rider can always delete. */
  tombstoneBytes: KIB,
  mailboxBlobBytes: KIB,
  mailboxLifetimeS: MAILBOX_LIFETIME_S,
  groupRequests: { max: 200, windowS: 10 },
  wrongCodes: { max: 10, windowS: 600 },
  offers: { max: 10, windowS: 600 },
  newGroups: { max: 20, windowS: 86_400 },
};
export type Limits = typeof LIMITS;
