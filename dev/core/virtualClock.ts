import type { CancelTimer, Clock } from '../../src/ports/clock';

interface Timer {
  dueAt: number;
  intervalMs: number | null;
  run(): void;
}

export interface VirtualClock extends Clock {
  /** Moves time on. Each timer fires at its own instant, and what it started settles before the next. */
  advance(durationMs: number): Promise<void>;
  /** Moves the wall time alone, as when a rider sets the clock or the device sleeps. */
  shiftWallTime(byMs: number): void;
  /** Forgets every timer, as a killed process does. */
  cancelAll(): void;
}

export function createVirtualClock(
  startAt: number,
  host: Pick<Clock, 'breathe' | 'utcOffsetMin'>,
): VirtualClock {
  const timers = new Set<Timer>();
  let wallOrigin = startAt;
  let elapsed = 0;

  function schedule(delayMs: number, intervalMs: number | null, run: () => void): CancelTimer {
    const timer = { dueAt: elapsed + Math.max(0, delayMs), intervalMs, run };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function firstDueBy(limit: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of timers)
      if (timer.dueAt <= limit && (!first || timer.dueAt < first.dueAt)) first = timer;
    return first;
  }

  return {
    now: () => Math.round(wallOrigin + elapsed),
    monotonic: () => elapsed,
    utcOffsetMin: host.utcOffsetMin,
    breathe: host.breathe,
    after: (delayMs, run) => schedule(delayMs, null, run),
    every: (intervalMs, run) => schedule(intervalMs, intervalMs, run),
    shiftWallTime: (byMs) => void (wallOrigin += byMs),
    cancelAll: () => timers.clear(),

    async advance(durationMs) {
      const end = elapsed + durationMs;
      await host.breathe();
      for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
        elapsed = Math.max(elapsed, timer.dueAt);
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueAt += timer.intervalMs;
        timer.run();
        await host.breathe();
      }
      elapsed = Math.max(elapsed, end);
    },
  };
}
