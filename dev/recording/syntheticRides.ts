import type { RideView } from '../../src/domain/recorder/rideView';
import type { Fix } from '../../src/domain/track/fix';
import { moved, velocityOf } from '../../src/domain/track/kalman';
import { HOME } from './paths';
import { perfectReceiver, type Measurement, type Receiver, type Truth } from './receiver';
import { REPLAY_START_AT, startReplay, type Replay } from './replay';

export interface Leg {
  forS: number;
  speedMs: number;
  /** Over the whole leg. */
  turnDeg?: number;
  riseM?: number;
}

/** Where a rider is at Start and after each second of these legs, setting off north. */
function rideLegs(legs: readonly Leg[]): Truth[] {
  const truths: Truth[] = [{ ...HOME, elevationM: 200, headingDeg: 0, speedMs: legs[0].speedMs }];
  for (const { forS, speedMs, turnDeg = 0, riseM = 0 } of legs) {
    for (let second = 0; second < forS; second++) {
      const last = truths[truths.length - 1];
      const { eastMs, northMs } = velocityOf(speedMs, last.headingDeg + turnDeg / forS / 2);
      truths.push({
        ...moved(last, eastMs, northMs),
        elevationM: last.elevationM + riseM / forS,
        headingDeg: (last.headingDeg + turnDeg / forS + 360) % 360,
        speedMs,
      });
    }
  }
  return truths;
}

/** Entry `n` is measured `n` seconds after Start. */
export function measureLegs(legs: readonly Leg[], receiver: Receiver = perfectReceiver): Measurement[] {
  return rideLegs(legs).map((truth, timeS) => receiver(truth, REPLAY_START_AT + timeS * 1000));
}

interface RecordingOptions {
  autoPause?: boolean;
  powerW?: number;
  /** By the second at which the rider presses them. */
  commands?: Record<number, Parameters<Replay['send']>[0]>;
  /** The fixes that arrive at that second. By default, the one just measured. */
  deliver?(timeS: number): Fix[];
}

/** Records to the end. `views[n]` is what the rider saw at second `n`. */
export function recordLive(
  seconds: readonly { fix: Fix | null; pressureHpa: number | null }[],
  { autoPause, powerW, commands = {}, deliver }: RecordingOptions = {},
): Replay & { views: RideView[]; ride: RideView } {
  const replay = startReplay({ autoPause });
  const views = seconds.map(({ fix, pressureHpa }, timeS) => {
    const fixes = deliver?.(timeS) ?? (fix ? [fix] : []);
    const view = replay.at(timeS, { fixes, sensed: { pressureHpa, powerW: powerW ?? null } });
    return timeS in commands ? replay.send(commands[timeS]) : view;
  });
  return { ...replay, views, ride: replay.send('end') };
}

const repeated = (times: number, legs: Leg[]): Leg[] => Array.from({ length: times }, () => legs).flat();

/** Each lasts half an hour. */
export const TERRAINS = {
  flatRoad: repeated(15, [
    { forS: 112, speedMs: 8, turnDeg: 30 },
    { forS: 8, speedMs: 6, turnDeg: -90 },
  ]),
  rollingRoad: repeated(4, [
    { forS: 320, speedMs: 4.5, turnDeg: 120, riseM: 70 },
    { forS: 10, speedMs: 8 },
    { forS: 110, speedMs: 12, turnDeg: -150, riseM: -70 },
    { forS: 10, speedMs: 8 },
  ]),
  town: repeated(15, [
    { forS: 3, speedMs: 3 },
    { forS: 84, speedMs: 6, turnDeg: 20 },
    { forS: 3, speedMs: 3, turnDeg: -90 },
    { forS: 30, speedMs: 0 },
  ]),
  switchbacks: repeated(25, [
    { forS: 30, speedMs: 3, riseM: 7 },
    { forS: 6, speedMs: 2.5, turnDeg: 170, riseM: 1 },
    { forS: 30, speedMs: 3, riseM: 7 },
    { forS: 6, speedMs: 2.5, turnDeg: -170, riseM: 1 },
  ]),
  slowClimb: repeated(6, [
    { forS: 150, speedMs: 1.3, turnDeg: 100, riseM: 28 },
    { forS: 150, speedMs: 1.3, turnDeg: -100, riseM: 28 },
  ]),
};
