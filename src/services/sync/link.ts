import type { Database } from '../../db/database';
import type { AnyRecordRepository } from '../../db/recordRepository';
import { RECORD_REPOSITORIES } from '../../db/repositories';
import { memberRepository } from '../../db/repositories/memberRepository';
import type { Random } from '../../ports/system';
import type { SyncApi } from './api';
import type { GroupKeys } from './keys';

/** Members come last, so that another device's arrival proves that its first upload is complete. */
export const SYNCED_REPOSITORIES: readonly AnyRecordRepository[] = [...RECORD_REPOSITORIES, memberRepository];

/** One conversation with a group's server. */
export interface Link {
  db: Database;
  random: Random;
  keys: GroupKeys;
  api: SyncApi;
  apiFor(otherGroup: GroupKeys): SyncApi;
  /** Lets the screen paint, and throws if the conversation has been interrupted. */
  pause(): Promise<void>;
  /** Is called before records from the group are stored. */
  onContact(): Promise<void>;
  movedBlobs: number;
  hasStartedOver: boolean;
}
