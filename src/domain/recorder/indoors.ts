import type { Position } from '../geo';
import { speedAfter } from '../physics';
import { gainBetween, pointAt, segmentAt, type Course } from '../route/course';
import type { Sample } from '../samples';
import { clamp, lastIndexAtMost } from '../../utils/numbers';
import type { IndoorView } from './rideView';
import { sensedAt, type Phase, type Ridden, type Sensed, type Span } from './second';
import type { RideSetup } from './setup';

const FLAT_ROAD = { gradePct: 0, surface: 'paved' } as const;

/** A virtual rider, moved by power. */
export interface Indoors extends IndoorView {
  kind: 'indoor';
  distanceM: number;
  gainM: number;
  /** What the rider rolls on with when power returns. */
  momentumMs: number;
  /** Null while there is no power to ride by. */
  speedMs: number | null;
  elevationM: number | null;
  position: Position | null;
  headingDeg: number | null;
}

/** `course` is null on a free ride, and for a recovered ride whose route has been deleted. */
function placed(motion: Indoors, { fromM, toM }: RideSetup, course: Course | null): Indoors {
  if (!course)
    return { ...motion, ...FLAT_ROAD, routeM: null, position: null, elevationM: null, headingDeg: null };
  const endM = Math.min(toM ?? Infinity, course.route.distanceM);
  const startM = clamp(fromM, 0, endM);
  const routeM = Math.min(startM + motion.distanceM, endM);
  const isRouteFinished = routeM >= endM;
  const { lat, lon, elevationM, headingDeg } = pointAt(course.points, routeM);
  const { gradePct, surface } = isRouteFinished ? FLAT_ROAD : segmentAt(course.segments, routeM);
  return {
    ...motion,
    routeM,
    gradePct,
    surface,
    isRouteFinished,
    headingDeg,
    position: { lat, lon },
    elevationM: course.route.hasElevation ? elevationM : null,
    gainM: gainBetween(course, startM, routeM),
  };
}

export function startIndoors(setup: RideSetup, course: Course | null): Indoors {
  const atRest: Indoors = {
    kind: 'indoor',
    ...FLAT_ROAD,
    routeM: null,
    isRouteFinished: false,
    distanceM: 0,
    gainM: 0,
    momentumMs: 0,
    speedMs: null,
    elevationM: null,
    position: null,
    headingDeg: null,
  };
  return placed(atRest, setup, course);
}

function pedal(motion: Indoors, sensed: Sensed, setup: RideSetup, course: Course | null): Indoors {
  if (sensed.powerW === null || (sensed.isTrainerLost && !setup.isPowerFree)) {
    return { ...motion, speedMs: null };
  }
  const { gradePct, surface, momentumMs } = motion;
  const speedMs = speedAfter(momentumMs, sensed.powerW, { massKg: setup.massKg, gradePct, surface }, 1);
  const distanceM = motion.distanceM + speedMs;
  return placed({ ...motion, speedMs, momentumMs: speedMs, distanceM }, setup, course);
}

/** Whether the route jumps from one of its parts to the next between these two places. */
function crossesJump({ points }: Course, fromM: number, toM: number): boolean {
  const from = lastIndexAtMost(points.distanceM, fromM);
  return points.trackBreak.subarray(from + 1, lastIndexAtMost(points.distanceM, toM) + 1).includes(1);
}

export function rideIndoors(
  before: Indoors,
  phase: Phase,
  span: Span,
  setup: RideSetup,
  course: Course | null,
): Ridden<Indoors> {
  if (phase.status !== 'riding') return { motion: { ...before, momentumMs: 0 }, phase, samples: [] };
  if (span.isAsleep) return { motion: before, phase, samples: [] };
  const samples: Sample[] = [];
  let motion = before;
  for (let timeS = span.fromS; timeS < span.toS; timeS++) {
    const sensed = sensedAt(span, timeS);
    const fromM = motion.routeM ?? 0;
    motion = pedal(motion, sensed, setup, course);
    samples.push({
      timeS,
      powerW: sensed.powerW,
      heartRate: sensed.heartRate,
      cadence: sensed.cadence,
      speedMs: motion.speedMs,
      distanceM: motion.distanceM,
      elevationM: motion.elevationM,
      ...motion.position,
      trackBreak: course !== null && crossesJump(course, fromM, motion.routeM ?? 0),
    });
  }
  return { motion, phase, samples };
}
