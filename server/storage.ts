/** Ids and tags are hex. */
export interface StoredBlob {
  id: string;
  seq: number;
  tag: string;
  body: Buffer;
}

export interface Usage {
  blobs: number;
  bytes: number;
}

/** A counter that starts again `windowS` after its first count. */
export interface Meter {
  key: string;
  windowS: number;
}

export interface Tally {
  count: number;
  resetsInS: number;
}

export interface Swap {
  groupId: string;
  blob: Omit<StoredBlob, 'seq'>;
  /** Null expects no blob. */
  expectedTag: string | null;
  /** The most that the group may hold beforehand. */
  maxUsage: Usage;
  /** The most requests that may have been counted. A write counts itself, which saves a round trip. */
  maxRequests: number;
}

export interface GroupView {
  isClosed: boolean;
  usage: Usage;
  blob: { seq: number; tag: string; bytes: number } | null;
}

export interface GroupPage {
  isClosed: boolean;
  counter: number;
  digest: string;
  blobs: StoredBlob[];
}

/** Atomic steps with no policy in them: the protocol decides what is allowed. */
export interface Storage {
  /** Keys the hashes that stand for network addresses. All processes share it. */
  addressKey: Buffer;
  count(meter: Meter, by: number): Promise<Tally>;

  /** Does nothing if the group exists. */
  createGroup(groupId: string): Promise<void>;
  closeGroup(groupId: string): Promise<void>;
  /** A group that does not exist has made none. */
  countRequest(groupId: string, windowS: number): Promise<Tally>;
  /** Compare and swap, in an open group. Gives the blob's number, or null if any expectation fails. */
  swap(swap: Swap): Promise<number | null>;
  inspect(groupId: string, blobId: string): Promise<GroupView | null>;
  /** The blobs after `since` that fit, with the counter and digest of that same moment. */
  readPage(groupId: string, since: number, max: Usage): Promise<GroupPage | null>;

  /** False if a live mailbox has that code. */
  openMailbox(code: string, first: Buffer, lifetimeS: number): Promise<boolean>;
  /** False unless the mailbox is live and holds `position - 1` blobs. */
  appendToMailbox(code: string, position: number, body: Buffer): Promise<boolean>;
  readMailbox(code: string): Promise<Buffer[] | null>;

  /** Deletes expired mailboxes and counters. */
  sweep(): Promise<void>;
  ping(): Promise<void>;
  close(): Promise<void>;
}
