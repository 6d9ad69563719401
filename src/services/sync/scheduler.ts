import type { CancelTimer } from '../../ports/clock';
import type { CorePorts } from '../../ports/core';
import type { Unsubscribe } from '../../utils/emitter';
import { createSerialQueue } from '../../utils/serialQueue';
import { isFailure, SyncFailure } from './api';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SchedulerStatus {
  isHeld: boolean;
  /** Why the last sync failed, if it did. */
  error: unknown;
}

type Job<Result> = (signal: AbortSignal) => Promise<Result>;

/** Decides when to sync, and lets one thing at a time talk to the server. */
export interface Scheduler {
  /** Never rejects: a failure is published and retried. */
  runNow(): Promise<void>;
  /** Leaves an earlier plan alone, and waits out a backoff. */
  runWithin(delayMs: number): void;
  /** Something has changed that may end a failure, so only the server's `Retry-After` is waited for. */
  wake(): void;
  hold(): Unsubscribe;
  isHeld(): boolean;
  inTurn<Result>(job: Job<Result>): Promise<Result>;
  /** Breaks off what is running, does the job, then syncs afresh. */
  interruptFor<Result>(job: Job<Result>): Promise<Result>;
  stop(): Promise<void>;
}

interface Dependencies extends Pick<CorePorts, 'clock' | 'random'> {
  canRun(): boolean;
  /** Gives how long to wait before going on, if the server asked it to slow down in mid-transfer. */
  run: Job<number | void>;
  /** When to look for other devices' changes after a sync. Null is never. */
  pollInMs(): number | null;
  publish(status: Partial<SchedulerStatus>): void;
}

export function createScheduler({ clock, random, canRun, run, pollInMs, publish }: Dependencies): Scheduler {
  const enqueue = createSerialQueue();
  const holds = new Set<object>();
  let interruption = new AbortController();
  let plan: { dueAt: number; cancel: CancelTimer } | null = null;
  let queuedRun: Promise<void> | null = null;
  let failures = 0;
  let backoffUntil = 0;
  let retryAfterUntil = 0;
  let isStopped = false;

  const isOn = (): boolean => !isStopped && holds.size === 0 && canRun();

  function inTurn<Result>(job: Job<Result>): Promise<Result> {
    const { signal } = interruption;
    return enqueue(() => job(signal));
  }

  function cancelPlan(): void {
    plan?.cancel();
    plan = null;
  }

  function interrupt(): void {
    cancelPlan();
    interruption.abort();
    interruption = new AbortController();
    queuedRun = null;
  }

  function runWithin(delayMs: number): void {
    const dueAt = Math.max(clock.monotonic() + delayMs, backoffUntil, retryAfterUntil);
    if (!isOn() || (plan && plan.dueAt <= dueAt)) return;
    cancelPlan();
    // A sync that is ahead in the queue may fail, and replace this plan with its backoff.
    const carryOut = (): void => void inTurn(async (signal) => plan?.dueAt === dueAt && attempt(signal));
    plan = { dueAt, cancel: clock.after(dueAt - clock.monotonic(), carryOut) };
  }

  function retryAfter(serverWaitMs: number, backoffMs: number): void {
    retryAfterUntil = clock.monotonic() + serverWaitMs;
    backoffUntil = clock.monotonic() + backoffMs;
    cancelPlan();
    runWithin(0);
  }

  function backOff(error: unknown): void {
    const longestMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** ++failures);
    const jitter = 0.5 + random.bytes(1)[0] / 510;
    retryAfter(error instanceof SyncFailure ? error.retryAfterMs : 0, longestMs * jitter);
    publish({ error });
  }

  async function attempt(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    queuedRun = null;
    cancelPlan();
    if (!isOn()) return;
    try {
      const resumeInMs = await run(signal);
      failures = backoffUntil = retryAfterUntil = 0;
      const pollMs = pollInMs();
      if (resumeInMs !== undefined) retryAfter(resumeInMs, FIRST_RETRY_MS);
      else if (pollMs !== null) runWithin(pollMs);
      publish({ error: null });
    } catch (error) {
      if (!isFailure(error, 'interrupted')) backOff(error);
    }
  }

  function runNow(): Promise<void> {
    return (queuedRun ??= inTurn(attempt));
  }

  function wake(): void {
    backoffUntil = 0;
    runWithin(0);
  }

  return {
    runNow,
    runWithin,
    wake,
    inTurn,
    isHeld: () => holds.size > 0,

    hold() {
      const hold = {};
      holds.add(hold);
      interrupt();
      publish({ isHeld: true });
      return () => {
        holds.delete(hold);
        publish({ isHeld: holds.size > 0 });
        wake();
      };
    },

    async interruptFor(job) {
      interrupt();
      try {
        return await inTurn(job);
      } finally {
        failures = retryAfterUntil = 0;
        publish({ error: null });
        wake();
      }
    },

    async stop() {
      isStopped = true;
      interrupt();
      await enqueue(async () => undefined);
    },
  };
}
