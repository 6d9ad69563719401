import type { Database } from '../../db/database';
import { deliveryAttemptRepository } from '../../db/repositories/deliveryAttemptRepository';
import { deliveryRepository } from '../../db/repositories/deliveryRepository';
import type { LaneProgress, Setback } from '../../domain/deliveries/standing';
import type { Delivery, Destination } from '../../domain/records/delivery';
import type { CorePorts } from '../../ports/core';
import { ServiceFailure } from '../../ports/services';
import { createScheduler, type Scheduler } from '../sync/scheduler';
import type { SyncService } from '../sync/syncService';
import type { Courier } from './courier';
import { settle } from './settle';

const FIRST_POLL_MS = 1000;
const LONGEST_POLL_MS = 5 * 60_000;
const MAX_UNEXPECTED_FAILURES = 3;

export interface LaneNeeds extends Pick<CorePorts, 'clock' | 'random'>, Pick<SyncService, 'claim'> {
  db: Database;
  deviceId: string;
  explain(error: unknown): string;
  publish(destination: Destination, progress: Partial<LaneProgress>): void;
}

export type Lane = Pick<Scheduler, 'runNow' | 'runWithin' | 'wake' | 'stop'>;

/** Null if the delivery is to be given up. */
function setbackOf(error: unknown, failures: number): Setback | null {
  if (!(error instanceof ServiceFailure)) return failures < MAX_UNEXPECTED_FAILURES ? 'unavailable' : null;
  return error.problem === 'refused' || error.problem === 'notFound' ? null : error.problem;
}

/** Works off one destination's share of the queue, so that a slow service holds up no other. */
export function createLane(destination: Destination, courier: Courier, needs: LaneNeeds): Lane {
  const { db, clock, random, deviceId, claim, explain } = needs;
  const publish = (progress: Partial<LaneProgress>): void => needs.publish(destination, progress);
  let pollMs: number | null = null;
  let quietUntil = 0;

  const noteFailure = (delivery: Delivery, error: unknown): Promise<Setback | null> =>
    db.write(async (tx) => {
      if ((await deliveryRepository.get(tx, delivery.id))?.status !== 'pending') return null;
      const failures = (await deliveryAttemptRepository.get(tx, delivery.id)).failures + 1;
      const setback = setbackOf(error, failures);
      if (setback) await deliveryAttemptRepository.note(tx, delivery, { failures });
      else await settle(tx, delivery.id, { status: 'failed', failure: explain(error) });
      return setback;
    });

  /** False while the service is still working on it. A setback is thrown, and ends the round. */
  async function carry(id: string, signal: AbortSignal): Promise<boolean> {
    const delivery = await deliveryRepository.get(db, id);
    if (delivery?.status !== 'pending' || delivery.ownerDeviceId !== deviceId) return true;
    publish({ sendingId: id });
    try {
      const state = await courier.deliver(delivery, signal);
      publish({ setback: null });
      if (state.status === 'processing') return false;
      await db.write((tx) => settle(tx, id, { status: 'done', remoteId: state.activityId }));
    } catch (error) {
      const setback = signal.aborted ? null : await noteFailure(delivery, error);
      publish({ setback });
      if (setback) throw error;
    }
    return true;
  }

  /** False if something must be asked about again. */
  async function carryAll(signal: AbortSignal): Promise<boolean> {
    const waiting = await deliveryRepository.waiting(db, destination, deviceId);
    if (waiting.length === 0 || !(await courier.canDeliver())) return true;
    let isFinished = true;
    for (const { id, ownerDeviceId } of waiting) {
      if (signal.aborted || (ownerDeviceId === null && (await claim(id)) === 'later')) return false;
      if (!(await carry(id, signal))) isFinished = false;
    }
    return isFinished;
  }

  return createScheduler({
    clock,
    random,
    canRun: () => true,
    pollInMs: () => pollMs,
    publish: () => undefined,
    async run(signal) {
      if (clock.monotonic() < quietUntil) return quietUntil - clock.monotonic();
      try {
        const isFinished = await carryAll(signal);
        pollMs = isFinished ? null : Math.min(pollMs ? pollMs * 2 : FIRST_POLL_MS, LONGEST_POLL_MS);
        if (isFinished) publish({ sendingId: null, setback: null });
      } catch (error) {
        if (!(error instanceof ServiceFailure) || error.retryAfterMs <= 0) throw error;
        quietUntil = clock.monotonic() + error.retryAfterMs;
        return error.retryAfterMs;
      }
    },
  });
}
