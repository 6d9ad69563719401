import type { Database } from '../../db/database';
import type { CorePorts } from '../../ports/core';
import type { Unsubscribe } from '../../utils/emitter';
import type { LocalDate } from '../../utils/localDate';
import { createSyncApi, isFailure, SyncFailure, type SyncApi } from './api';
import type { GroupKeys } from './keys';
import type { Link } from './link';
import type { MembershipKeeper } from './membership';
import { retryParked } from './pull';
import { createScheduler, type Scheduler, type SchedulerStatus } from './scheduler';
import { runSync } from './syncRun';

// Long enough for a full page at 250 kbit/s.
const REQUEST_TIMEOUT_MS = 90_000;
const AFTER_CHANGE_MS = 1000;
const POLL_MS = { justPaired: 2000, watched: 5000, foreground: 2 * 60_000 } as const;
const JUST_PAIRED_MS = 10 * 60_000;

export interface EngineStatus extends SchedulerStatus {
  /** Records from other devices are arriving. */
  isReceiving: boolean;
}

/** Keeps this device in step with its group, for as long as it has one. */
export interface Engine extends Scheduler {
  /** Talks to the current group. Call it from a job that has the scheduler's turn. */
  converse<Result>(
    signal: AbortSignal,
    job: (link: Link) => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result>;
  /** Polls quickly until the result is called, for a screen that shows sync at work. */
  watch(): Unsubscribe;
}

export interface EngineDependencies {
  db: Database;
  ports: CorePorts;
  membership: MembershipKeeper;
  today(): LocalDate;
  /** Throws if there is none. */
  serverUrl(): string;
  publish(status: Partial<EngineStatus>): void;
  report(error: unknown): void;
  onUnseenProfileQuestion(): void;
  onSynced(hasMovedRecords: boolean): void;
}

export function startEngine(dependencies: EngineDependencies): Engine {
  const { db, ports, membership, serverUrl, publish, report } = dependencies;
  const { clock, random } = ports;
  const watchers = new Set<object>();
  let isForeground = true;
  let hasRetriedParked = false;

  const converse: Engine['converse'] = async (signal, job, timeoutMs = REQUEST_TIMEOUT_MS) => {
    const apiFor = ({ token }: GroupKeys): SyncApi =>
      createSyncApi(ports, { serverUrl: serverUrl(), authorization: `Bearer ${token}`, signal, timeoutMs });
    try {
      // A system backup can bring the database to a new phone, but never the key.
      const keys = await membership.keyring.find(membership.current()?.keyName ?? '');
      if (!keys) throw new SyncFailure('closed');
      return await job({
        db,
        random,
        keys,
        apiFor,
        api: apiFor(keys),
        movedBlobs: 0,
        hasStartedOver: false,
        async pause() {
          await clock.breathe();
          if (signal.aborted) throw new SyncFailure('interrupted');
        },
        async onContact() {
          publish({ isReceiving: true });
          if (membership.current()?.stage === 'awaitingJoiner') await membership.setStage('firstSync');
        },
      });
    } catch (error) {
      if (isFailure(error, 'closed')) await membership.setStage('closed');
      throw error;
    } finally {
      publish({ isReceiving: false });
    }
  };

  function onProfileQuestion(): void {
    if (watchers.size === 0) dependencies.onUnseenProfileQuestion();
  }

  async function sync(link: Link): Promise<number | void> {
    try {
      if (!hasRetriedParked) await retryParked(link);
      hasRetriedParked = true;
      await runSync(link, { ...dependencies, clock, onProfileQuestion });
      dependencies.onSynced(link.movedBlobs > 0);
    } catch (error) {
      // A long transfer, by this device or the one that it just joined, meets the rate limit as a matter of course.
      const isTransferring = link.movedBlobs > 0 || membership.current()?.stage === 'firstSync';
      if (isTransferring && isFailure(error, 'rateLimited') && error.retryAfterMs > 0)
        return error.retryAfterMs;
      throw error;
    }
  }

  function pollInMs(): number | null {
    const own = membership.current();
    if (own && own.stage !== 'linked' && Math.abs(clock.now() - own.joinedAt) < JUST_PAIRED_MS)
      return POLL_MS.justPaired;
    if (!isForeground) return null;
    return watchers.size > 0 ? POLL_MS.watched : POLL_MS.foreground;
  }

  const canRun = (): boolean => (membership.current()?.stage ?? 'closed') !== 'closed';
  const scheduler = createScheduler({
    clock,
    random,
    canRun,
    pollInMs,
    publish,
    run: (signal) => converse(signal, sync),
  });

  const subscriptions = [
    ports.network.onChange((isOnline) => isOnline && scheduler.wake()),
    ports.device.onForegroundChange((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) scheduler.wake();
    }),
    db.onChange((tables) => {
      // Sync's own writes also change its state, and need no sync after them.
      if (tables.has('record_versions') && !tables.has('sync_state')) scheduler.runWithin(AFTER_CHANGE_MS);
    }),
  ];
  scheduler.inTurn(membership.pruneKeys).catch(report);
  scheduler.runWithin(AFTER_CHANGE_MS);

  return {
    ...scheduler,
    converse,
    watch() {
      const watcher = {};
      watchers.add(watcher);
      scheduler.runWithin(0);
      return () => void watchers.delete(watcher);
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return scheduler.stop();
    },
  };
}
