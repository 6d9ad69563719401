import type { Reader } from '../../db/database';
import { memberRepository } from '../../db/repositories/memberRepository';
import { syncBlobRepository } from '../../db/repositories/syncBlobRepository';
import { syncPendingRepository } from '../../db/repositories/syncPendingRepository';
import { syncStateRepository } from '../../db/repositories/syncStateRepository';
import { versionRepository } from '../../db/repositories/versionRepository';
import type { Member } from '../../domain/records/member';
import type { LinkStage, Membership } from '../../domain/sync/state';
import { readProfileQuestion, type ProfileQuestion } from './profiles';

export const OVERVIEW_TABLES = ['sync_state', 'record_versions'] as const;

export interface SyncOverview {
  stage: LinkStage;
  /** This device comes first. */
  members: (Member & { isThisDevice: boolean })[];
  syncedAt: number | null;
  pendingCount: number;
  /** Records moved so far, during a first sync. */
  progress: { done: number; total: number } | null;
  /** A removed device keeps its access until everything has moved to the new key. */
  isReplacingKey: boolean;
  needsUpdate: boolean;
  unreadableCount: number;
  profileQuestion: ProfileQuestion | null;
}

async function readProgress(
  reader: Reader,
  { stage, expectedRecords }: Membership,
): Promise<SyncOverview['progress']> {
  if (stage !== 'firstSync') return null;
  const done = await syncBlobRepository.countRecords(reader);
  return { done, total: Math.max(done + 1, expectedRecords, await versionRepository.count(reader)) };
}

/** Null on a device that is in no group. */
export async function readOverview(reader: Reader): Promise<SyncOverview | null> {
  const membership = await syncStateRepository.get(reader, 'membership');
  if (!membership) return null;
  return {
    stage: membership.stage,
    members: (await memberRepository.present(reader))
      .map((member) => ({ ...member, isThisDevice: member.id === membership.memberId }))
      .sort((one, other) => Number(other.isThisDevice) - Number(one.isThisDevice)),
    syncedAt: await syncStateRepository.get(reader, 'syncedAt'),
    pendingCount: await syncPendingRepository.count(reader),
    progress: await readProgress(reader, membership),
    isReplacingKey: (await syncStateRepository.get(reader, 'closing')) !== null,
    needsUpdate: (await syncBlobRepository.countIn(reader, 'newer')) > 0,
    unreadableCount: await syncBlobRepository.countIn(reader, 'unreadable'),
    profileQuestion: await readProfileQuestion(reader),
  };
}
