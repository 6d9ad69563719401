/** With no new turn for this long, a crank or wheel has stopped. */
export const STOPPED_AFTER_MS = 3000;
const TIMER_SPAN = 2 ** 16;

export interface Counter {
  ticksPerSecond: number;
  /** Where the count of turns wraps. */
  span: number;
  maxRpm: number;
}

export const COUNTERS = {
  crank: { ticksPerSecond: 1024, span: 2 ** 16, maxRpm: 250 },
  wheel: { ticksPerSecond: 1024, span: 2 ** 32, maxRpm: 1200 },
  powerMeterWheel: { ticksPerSecond: 2048, span: 2 ** 32, maxRpm: 1200 },
} satisfies Record<string, Counter>;

/** A sensor's count of turns, and its own time of the last one. */
export interface Turn {
  revs: number;
  ticks: number;
}

export interface Spin extends Turn {
  turnedAtMs: number;
  /** Null while there is only a baseline. */
  rpm: number | null;
}

/** Null when no new turn lies between the two. */
export function rpmBetween(earlier: Turn, later: Turn, { ticksPerSecond, span }: Counter): number | null {
  const revs = (later.revs - earlier.revs + span) % span;
  const ticks = (later.ticks - earlier.ticks + TIMER_SPAN) % TIMER_SPAN;
  return revs === 0 || ticks === 0 ? null : (60 * ticksPerSecond * revs) / ticks;
}

export function spinAfter(spin: Spin | undefined, turn: Turn, counter: Counter, nowMs: number): Spin {
  const baseline = { ...turn, turnedAtMs: nowMs, rpm: null };
  if (!spin) return baseline;
  const rpm = rpmBetween(spin, turn, counter);
  const hasStopped = nowMs - spin.turnedAtMs >= STOPPED_AFTER_MS;
  if (rpm === null) return hasStopped ? { ...spin, rpm: 0 } : spin;
  // The sensor's timer may have wrapped unseen since the last turn.
  if (hasStopped) return { ...baseline, rpm: spin.rpm === 0 ? 0 : null };
  return rpm > counter.maxRpm ? baseline : { ...baseline, rpm };
}
