import { shallow } from 'zustand/vanilla/shallow';
import { releaseFrom, type Load, type LoadMode } from '../../domain/bluetooth/loads';
import type { TrainerProblem, TrainerProtocol } from '../../domain/bluetooth/vocabulary';
import type { Driver, Failure } from './drivers/driver';
import type { Session } from './session';
import { createAlarm, type Timers } from './timing';

const COMMAND_GAP_MS = 2000;
const FAILURES_BEFORE_FALLBACK = 3;
/** Losing control twice within this time means that another app is pulling too. */
const TUG_OF_WAR_MS = 60_000;
const ROUNDING_MS = 0.001;
const LACKING = { simulation: 'noGradient', erg: 'noErg' } as const;

export interface Steering {
  /** The wanted load may have changed. */
  nudge(): void;
  retryControl(): void;
}

interface SteeringOptions {
  session: Session;
  timers: Timers;
  drivers: readonly Driver[];
  /** Null when the brake should be off. */
  wanted(): Load | null;
  brake: { get(): LoadMode | null; set(mode: LoadMode | null): void };
  onState(protocol: TrainerProtocol, problem: TrainerProblem | null): void;
}

/**
 * Brings the trainer to the wanted load, one procedure at a time, until the session ends. Nothing is
 * queued: each turn looks at what is wanted now, so the newest target wins and none is lost.
 */
export function startSteering({
  session,
  timers,
  drivers,
  wanted,
  brake,
  onState,
}: SteeringOptions): Steering {
  const alarm = createAlarm(timers);
  let [driver, ...fallbacks] = drivers;
  let modes = driver.modes;
  let control: 'wanted' | 'held' | 'yielded' = 'wanted';
  let confirmed: Load | null = null;
  let failure: Failure | null = null;
  let failuresInARow = 0;
  let notBeforeMs = -Infinity;
  let takenAtMs = -Infinity;
  const wasJustTaken = (): boolean => timers.monotonic() - takenAtMs < TUG_OF_WAR_MS;

  function startAfresh(): void {
    control = 'wanted';
    failure = null;
    failuresInARow = 0;
    notBeforeMs = takenAtMs = -Infinity;
  }

  function fallBack(): void {
    [driver, ...fallbacks] = fallbacks;
    modes = driver.modes;
    session.note(`falling back to ${driver.protocol} control`);
    startAfresh();
  }

  function countFailure(): void {
    if (++failuresInARow >= FAILURES_BEFORE_FALLBACK && fallbacks.length > 0) fallBack();
  }

  async function takeControl(): Promise<void> {
    const outcome = await driver.takeControl();
    confirmed = null;
    if (outcome === 'done') {
      control = 'held';
      return;
    }
    failure = outcome === 'unsupported' ? 'refused' : outcome;
    notBeforeMs = timers.monotonic() + COMMAND_GAP_MS;
    if (outcome === 'controlTaken' && wasJustTaken()) control = 'yielded';
    else countFailure();
  }

  async function apply(load: Load): Promise<void> {
    const outcome = await driver.apply(load);
    confirmed = outcome === 'done' ? load : null;
    notBeforeMs = session.lastWriteAtMs() + COMMAND_GAP_MS;
    if (outcome === 'done') {
      failure = null;
      failuresInARow = 0;
    } else if (outcome !== 'unsupported') {
      // One slip is retried quietly. After two, the rider is told and the handshake is repeated.
      const isRepeat = failuresInARow > 0;
      if (isRepeat) failure = outcome;
      else if (outcome === 'controlTaken') notBeforeMs = -Infinity;
      if (control === 'held' && (isRepeat || outcome === 'controlTaken')) control = 'wanted';
      countFailure();
    } else if (load.mode === 'simulation' && fallbacks.length > 0) fallBack();
    else modes = modes.filter((mode) => mode !== load.mode);
  }

  function turn(): Promise<void> {
    const asked = wanted();
    const possible = asked && modes.includes(asked.mode) ? asked : null;
    const load = possible ?? releaseFrom(brake.get(), modes);
    const isSettled = control === 'held' && (load === null || shallow(load, confirmed));
    if (isSettled) failure = null;
    if (isSettled && !possible) brake.set(null);
    const lacking = asked && !possible ? LACKING[asked.mode] : null;
    onState(driver.protocol, control === 'yielded' ? 'controlTaken' : (failure ?? lacking));

    if (isSettled || control === 'yielded') return alarm.sleep();
    const waitMs = notBeforeMs - timers.monotonic();
    if (waitMs > ROUNDING_MS) return alarm.sleep(waitMs);
    if (control === 'wanted' || load === null) return takeControl();
    if (possible) brake.set(possible.mode);
    return apply(load);
  }

  async function run(): Promise<void> {
    while (session.isOpen()) await turn();
  }

  for (const each of drivers) {
    each.onControlLost?.((cause) => {
      if (each !== driver || control === 'yielded') return;
      control = cause === 'taken' && wasJustTaken() ? 'yielded' : 'wanted';
      if (cause === 'taken') takenAtMs = timers.monotonic();
      notBeforeMs = session.lastWriteAtMs() + COMMAND_GAP_MS;
      alarm.ring();
    });
  }
  void session.ended.then(alarm.ring);
  void Promise.resolve().then(run);

  return {
    nudge: alarm.ring,
    retryControl() {
      startAfresh();
      alarm.ring();
    },
  };
}
