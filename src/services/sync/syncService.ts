import type { Database } from '../../db/database';
import { memberRepository } from '../../db/repositories/memberRepository';
import { syncStateRepository } from '../../db/repositories/syncStateRepository';
import type { LinkStage, Profile } from '../../domain/sync/state';
import type { Clock } from '../../ports/clock';
import type { Unsubscribe } from '../../utils/emitter';
import type { RiderService } from '../rider/riderService';
import { SyncFailure } from './api';
import { claimAlone, claimInGroup, type ClaimOutcome } from './claim';
import type { Engine } from './engine';
import type { GroupService } from './groupService';
import type { MembershipKeeper } from './membership';
import { readOverview, type SyncOverview } from './overview';

export interface SyncService extends Pick<GroupService, 'leave' | 'replaceKey'>, Pick<Engine, 'watch'> {
  isLinked(): boolean;
  /** True while a newly linked device holds only part of the history. Derive no record from it then. */
  isCatchingUp(): boolean;
  overview(): Promise<SyncOverview | null>;
  /** Never rejects: a failure shows in the status, and leaves changes pending. */
  now(): Promise<void>;
  /** Defers sync until the result is called, so that encryption never competes with a recording. */
  hold(): Unsubscribe;
  /** Is called after each sync that went through. */
  onSynced(listener: () => void): Unsubscribe;
  /** Makes this device the one owner of a delivery. Deliver only after `won`. */
  claim(deliveryId: string, options?: { takeOver?: boolean }): Promise<ClaimOutcome>;
  renameDevice(name: string): Promise<void>;
  /** Answers the question that two differing profiles raise. */
  keepProfile(profile: Profile): Promise<void>;
}

interface Dependencies extends Pick<SyncService, 'onSynced'> {
  db: Database;
  clock: Clock;
  deviceId: string;
  engine: Engine;
  group: GroupService;
  membership: MembershipKeeper;
  rider: RiderService;
}

export function createSyncService({
  db,
  clock,
  deviceId,
  engine,
  group,
  membership,
  rider,
  onSynced,
}: Dependencies): SyncService {
  const stage = (): LinkStage | undefined => membership.current()?.stage;
  return {
    isLinked: () => stage() === 'linked' || stage() === 'firstSync',
    onSynced,
    isCatchingUp: () => stage() === 'firstSync',
    overview: () => db.read(readOverview),
    now: engine.runNow,
    hold: engine.hold,
    watch: engine.watch,
    leave: group.leave,
    replaceKey: group.replaceKey,

    claim: (deliveryId, { takeOver = false } = {}) =>
      engine.inTurn(async (signal) => {
        const claim = { deliveryId, deviceId, takeOver };
        if (!stage() || stage() === 'awaitingJoiner') return claimAlone(db, claim);
        if (stage() !== 'linked' || engine.isHeld()) return 'later';
        try {
          return await engine.converse(signal, (link) => claimInGroup(link, claim, [clock.now(), deviceId]));
        } catch (error) {
          if (error instanceof SyncFailure) return 'later';
          throw error;
        }
      }),

    renameDevice: (name) =>
      db.write((tx) => memberRepository.update(tx, membership.current()?.memberId ?? '', { name })),

    // The question goes last, so that it is asked again if the app is killed halfway.
    async keepProfile({ weightKg, maxHr, ftpW }) {
      await rider.edit({ weightKg, maxHr });
      if (ftpW !== null && (await rider.ftpLog()).at(-1)?.ftpW !== ftpW) await rider.setFtp(ftpW, 'manual');
      await db.write((tx) => syncStateRepository.set(tx, 'profiles', null));
      engine.runWithin(0);
    },
  };
}
