import type { RideFacts } from '../records/ride';
import type { Samples } from '../samples';
import { STOP_BELOW_MS } from '../track/autoPause';
import { qualityOf, type GpsQuality } from '../track/fix';
import { decayedSpeed, lockAt } from '../track/track';
import type { Indoors } from './indoors';
import type { Outdoors } from './outdoors';
import { isGainApproximate } from './outdoorTotals';
import { distanceOf, openLapLabel } from './progress';
import type { Recorder } from './recorder';
import type { RideView } from './rideView';
import { pauseOf, type Sensed } from './second';

type MotionView = Pick<
  RideView,
  'gainM' | 'gainApproximate' | 'speedMs' | 'elevationM' | 'position' | 'headingDeg' | 'indoor' | 'outdoor'
>;

function indoorView(motion: Indoors): MotionView {
  const { gainM, speedMs, elevationM, position, headingDeg, routeM, gradePct, surface, isRouteFinished } =
    motion;
  const indoor = { routeM, gradePct, surface, isRouteFinished };
  return { gainM, gainApproximate: false, speedMs, elevationM, position, headingDeg, indoor, outdoor: null };
}

function gpsQuality({ track, fixS }: Outdoors, clockS: number): GpsQuality {
  const { lock } = track;
  if (!lock) return 'searching';
  // An iPhone that stands still may send nothing at all.
  const isResting = lock.speedMs < STOP_BELOW_MS && fixS === lock.fix.timeS;
  return isResting || lockAt(track, clockS) ? qualityOf(lock.fix.accuracyM) : 'lost';
}

function outdoorView(motion: Outdoors, clockS: number, { wheelSpeedMs }: Sensed): MotionView {
  const { totals, sleptS } = motion;
  const lock = lockAt(motion.track, clockS);
  return {
    gainM: totals.climb.gainM,
    gainApproximate: isGainApproximate(totals),
    speedMs: lock ? decayedSpeed(lock, clockS) : (wheelSpeedMs ?? 0),
    elevationM: totals.elevationM,
    position: totals.placed?.position ?? null,
    headingDeg: totals.placed?.headingDeg ?? null,
    indoor: null,
    outdoor: { gps: gpsQuality(motion, clockS), accuracyM: lock?.fix.accuracyM ?? null, sleptS },
  };
}

export function viewOf({ setup, live, sensed }: Recorder): RideView {
  const { phase, motion, timerS, clockS, isEnduro, laps, lapStart } = live;
  const moving = motion.kind === 'indoor' ? indoorView(motion) : outdoorView(motion, clockS, sensed);
  const distanceM = distanceOf(live);
  return {
    setup,
    ...moving,
    speedMs: phase.status === 'riding' || moving.speedMs === null ? moving.speedMs : 0,
    status: phase.status,
    pause: pauseOf(phase),
    timerS,
    clockS,
    distanceM,
    powerW: sensed.powerW,
    heartRate: sensed.heartRate,
    cadence: sensed.cadence,
    isEnduro,
    laps,
    lap: {
      index: laps.length,
      label: openLapLabel(live),
      startS: lapStart.clockS,
      timerS: timerS - lapStart.timerS,
      clockS: clockS - lapStart.clockS,
      distanceM: distanceM - lapStart.distanceM,
    },
  };
}

/** A ride lasts until its last counted second or its last lap, not until it is saved. */
export function factsOf(view: RideView, samples: Samples): RideFacts {
  const { id, name, startAt, utcOffsetMin, kind, type, device, bikeId, routeId, workoutId, workout } =
    view.setup;
  const { distanceM, gainM, gainApproximate, laps } = view;
  const riddenUntilS = samples.length > 0 ? samples.timeS[samples.length - 1] + 1 : 0;
  return {
    ...{ id, name, startAt, utcOffsetMin, kind, type, device, bikeId, routeId, workoutId, workout },
    ...{ distanceM, gainM, gainApproximate, laps },
    origin: 'recorded',
    elapsedS: Math.max(riddenUntilS, laps.at(-1)?.endS ?? 0),
  };
}
