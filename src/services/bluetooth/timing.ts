import type { CancelTimer, Clock } from '../../ports/clock';

export interface Timers extends Pick<Clock, 'after' | 'monotonic'> {
  /** Runs whatever is overdue. A locked phone stops timers, but still delivers packets and GPS fixes. */
  catchUp(): void;
}

const OVERDUE_MS = 500;

export function createTimers(clock: Clock): Timers {
  const dueAt = new Map<() => void, number>();
  return {
    monotonic: () => clock.monotonic(),

    after(delayMs, run) {
      const cancelTimer = clock.after(delayMs, fire);
      dueAt.set(fire, clock.monotonic() + delayMs);
      function cancel(): boolean {
        cancelTimer();
        return dueAt.delete(fire);
      }
      function fire(): void {
        if (cancel()) run();
      }
      return cancel;
    },

    catchUp() {
      const limit = clock.monotonic() - OVERDUE_MS;
      dueAt.forEach((due, fire) => due < limit && void Promise.resolve().then(fire));
    },
  };
}

/** Lets a loop sleep until something changes. A ring while it is awake ends its next sleep at once. */
export interface Alarm {
  ring(): void;
  sleep(atMostMs?: number): Promise<void>;
}

export function createAlarm(timers: Timers): Alarm {
  let hasRung = false;
  let wake: (() => void) | null = null;
  return {
    ring() {
      hasRung = true;
      wake?.();
    },
    async sleep(atMostMs) {
      if (!hasRung) {
        let cancel: CancelTimer | undefined;
        await new Promise<void>((resolve) => {
          wake = resolve;
          if (atMostMs !== undefined) cancel = timers.after(atMostMs, resolve);
        });
        cancel?.();
      }
      hasRung = false;
      wake = null;
    },
  };
}

/** Rejects when the work takes too long, or when `onAbort` calls back first. */
export function withinLimit<Result>(
  timers: Timers,
  limitMs: number,
  work: Promise<Result>,
  onAbort?: (abort: () => void) => () => void,
): Promise<Result> {
  const stops: ((() => void) | undefined)[] = [];
  return new Promise<Result>((resolve, reject) => {
    stops.push(
      timers.after(limitMs, () => reject(new Error(`no answer in ${limitMs} ms`))),
      onAbort?.(() => reject(new Error('called off'))),
    );
    work.then(resolve, reject);
  }).finally(() => stops.forEach((stop) => stop?.()));
}
