import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/ports/clock';
import type { PersistedStoreFactory } from '../../src/store/persistedStore';
import { createSerialQueue } from '../../src/utils/serialQueue';
import { createVirtualClock, type VirtualClock } from './virtualClock';

const STEP_MS = 50;

const paceSchema = z.object({
  /** 1 is real time, and 0 stops the clock. */
  speed: z.number().catch(1),
  /** Kept across reloads, so that time never runs backwards. */
  reachedAt: z.number().catch(0),
});

export interface AdjustableClock extends VirtualClock {
  pace: StoreApi<z.infer<typeof paceSchema>>;
}

/** A clock that follows the real one at a speed that the dev panel sets. */
export async function createAdjustableClock(
  real: Clock,
  persistedStore: PersistedStoreFactory,
): Promise<AdjustableClock> {
  const pace = await persistedStore('dev.clock', paceSchema);
  const { speed, reachedAt } = pace.getState();
  const virtual = createVirtualClock(
    speed === 0 && reachedAt > 0 ? reachedAt : Math.max(real.now(), reachedAt),
    real,
  );
  const inTurn = createSerialQueue();
  const advance = (durationMs: number): Promise<void> =>
    inTurn(() => {
      pace.setState({ reachedAt: virtual.now() + durationMs });
      return virtual.advance(durationMs);
    });

  let lastStepAt = real.monotonic();
  function step(): void {
    const realMs = real.monotonic() - lastStepAt;
    lastStepAt += realMs;
    const { speed: times } = pace.getState();
    // Only one step's worth is multiplied, so a machine that cannot keep up falls no further behind.
    const done =
      times === 0 ? Promise.resolve() : advance(realMs + Math.min(realMs, 2 * STEP_MS) * (times - 1));
    void done.finally(() => real.after(STEP_MS, step));
  }
  real.after(STEP_MS, step);

  return { ...virtual, advance, pace };
}
