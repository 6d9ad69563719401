import type { Database, Transaction } from '../../db/database';
import { memberRepository } from '../../db/repositories/memberRepository';
import { syncBlobRepository } from '../../db/repositories/syncBlobRepository';
import { syncPendingRepository } from '../../db/repositories/syncPendingRepository';
import { syncStateRepository } from '../../db/repositories/syncStateRepository';
import type { LinkStage, Membership } from '../../domain/sync/state';
import type { CorePorts } from '../../ports/core';
import type { LocalDate } from '../../utils/localDate';
import { createKeyring, type GroupKeys, type Keyring } from './keys';

/** Which group this device is in. Changing it never touches the rider's records. */
export interface MembershipKeeper {
  keyring: Keyring;
  current(): Membership | null;
  setStage(stage: LinkStage): Promise<void>;
  /** Replaces the current group, and makes every record pending. `alongside` commits with it. */
  enter(
    keys: GroupKeys,
    start: Pick<Membership, 'stage' | 'expectedRecords'>,
    alongside?: (tx: Transaction) => Promise<void>,
  ): Promise<void>;
  forget(): Promise<void>;
  /** Drops the keys that the database no longer names. */
  pruneKeys(): Promise<void>;
}

interface Dependencies {
  db: Database;
  ports: CorePorts;
  deviceId: string;
  today(): LocalDate;
  onStage(stage: LinkStage | null): void;
}

async function clearGroup(tx: Transaction): Promise<void> {
  for (const key of ['membership', 'syncedAt', 'profiles'] as const)
    await syncStateRepository.set(tx, key, null);
  await memberRepository.forgetAll(tx);
  await syncBlobRepository.forgetAll(tx);
  await syncPendingRepository.clear(tx);
}

export async function openMembership({
  db,
  ports,
  deviceId,
  today,
  onStage,
}: Dependencies): Promise<MembershipKeeper> {
  const keyring = createKeyring(ports.secrets);
  let current: Membership | null = null;

  function show(membership: Membership | null): void {
    current = membership;
    onStage(membership?.stage ?? null);
  }

  async function pruneKeys(): Promise<void> {
    const closing = (await syncStateRepository.get(db, 'closing')) ?? [];
    await keyring.keepOnly(current ? [current.keyName, ...closing] : closing);
  }

  show(await syncStateRepository.get(db, 'membership'));

  return {
    keyring,
    pruneKeys,
    current: () => current,

    async setStage(stage) {
      const next = current && { ...current, stage };
      // Shown first, so that whoever hears of the commit reads the new stage.
      show(next);
      await db.write((tx) => syncStateRepository.set(tx, 'membership', next));
    },

    async enter(keys, start, alongside) {
      const next = {
        ...start,
        keyName: keys.name,
        memberId: ports.random.uuid(),
        joinedAt: ports.clock.now(),
      };
      await keyring.add(keys);
      await db.write(async (tx) => {
        const before = current && (await memberRepository.get(tx, current.memberId));
        await clearGroup(tx);
        await syncStateRepository.set(tx, 'membership', next);
        await syncPendingRepository.addEverything(tx);
        await memberRepository.insert(tx, {
          id: next.memberId,
          deviceId,
          kind: ports.device.kind,
          name: before?.name ?? null,
          linkedOn: today(),
          seenOn: today(),
          hasLeft: false,
        });
        await alongside?.(tx);
      });
      show(next);
      await pruneKeys();
    },

    async forget() {
      await db.write(clearGroup);
      show(null);
      await pruneKeys();
    },
  };
}
