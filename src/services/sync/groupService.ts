import type { Database } from '../../db/database';
import { memberRepository } from '../../db/repositories/memberRepository';
import { syncStateRepository } from '../../db/repositories/syncStateRepository';
import { versionRepository } from '../../db/repositories/versionRepository';
import type { Random } from '../../ports/system';
import { Refusal } from '../../utils/refusal';
import type { Engine } from './engine';
import { deriveGroupKeys, KEY_BYTES, type GroupKeys } from './keys';
import type { MembershipKeeper } from './membership';
import type { Invitation } from './pairing/exchange';
import { noteOwnProfile } from './profiles';
import { pull } from './pull';
import { sendRecords } from './push';
import { closeOldGroups } from './syncRun';

const FAREWELL_TIMEOUT_MS = 4000;

/** Making, joining and leaving a group. None of it deletes a record on any device. */
export interface GroupService {
  /** What a joiner needs. Makes a group if this device has none. */
  invite(): Promise<Invitation>;
  join(invitation: Invitation): Promise<void>;
  leave(): Promise<void>;
  /** Shuts out a lost device: everything moves to a new key, and the other devices must link again. */
  replaceKey(): Promise<void>;
}

interface Dependencies {
  db: Database;
  random: Random;
  engine: Engine;
  membership: MembershipKeeper;
}

export function createGroupService({ db, random, engine, membership }: Dependencies): GroupService {
  const newKeys = (): GroupKeys => deriveGroupKeys(random.bytes(KEY_BYTES));

  /** Takes this device off the others' lists if the server answers soon. Leaving never depends on it. */
  async function sayFarewell(signal: AbortSignal): Promise<void> {
    const own = membership.current();
    if (own?.stage !== 'linked' && own?.stage !== 'firstSync') return;
    const record = { type: memberRepository.type, id: own.memberId, deleted: 0 };
    try {
      await db.write((tx) => memberRepository.update(tx, own.memberId, { hasLeft: true }));
      await engine.converse(
        signal,
        (link) => closeOldGroups(link, membership).then(() => sendRecords(link, [record])),
        FAREWELL_TIMEOUT_MS,
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }

  return {
    invite: () =>
      engine.interruptFor(async () => {
        const own = membership.current();
        let keys = own && own.stage !== 'closed' ? await membership.keyring.find(own.keyName) : null;
        if (!keys || own?.stage === 'awaitingJoiner') {
          keys ??= newKeys();
          await membership.enter(keys, { stage: 'awaitingJoiner', expectedRecords: 0 });
        }
        return { groupKey: keys.groupKey, recordCount: await versionRepository.count(db) };
      }),

    join: ({ groupKey, recordCount }) =>
      engine.interruptFor(async (signal) => {
        const keys = deriveGroupKeys(groupKey);
        const own = membership.current();
        if (own?.keyName === keys.name && own.stage !== 'closed') return;
        await sayFarewell(signal);
        await membership.enter(keys, { stage: 'firstSync', expectedRecords: recordCount }, noteOwnProfile);
      }),

    leave: () =>
      engine.interruptFor(async (signal) => {
        await sayFarewell(signal);
        await membership.forget();
      }),

    replaceKey: () =>
      engine.interruptFor((signal) =>
        engine.converse(signal, async (link) => {
          // The lost device's last ride may be on the server and nowhere else.
          await pull(link);
          await membership.enter(newKeys(), { stage: 'linked', expectedRecords: 0 }, async (tx) => {
            const closing = (await syncStateRepository.get(tx, 'closing')) ?? [];
            await syncStateRepository.set(tx, 'closing', [...closing, link.keys.name]);
          });
        }),
      ),
  };
}
