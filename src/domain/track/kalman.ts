import CheapRuler from 'cheap-ruler';
import { compassHeading, RADIANS, wrapDegrees, type Position } from '../geo';
import type { Fix } from './fix';

/** In m²/s³. */
const PROCESS_NOISE = 1;
const VELOCITY_VARIANCE = 1;
const UNKNOWN_VELOCITY_VARIANCE = 100;
const BEST_ACCURACY_M = 3;
const UNSTATED_ACCURACY_M = 15;
/** Chi-squared on two axes: one honest fix in a thousand lies further out. */
const WILD_INNOVATION = 13.8;

export interface Velocity {
  eastMs: number;
  northMs: number;
}

/** A constant-velocity Kalman filter. Both axes are measured alike, so they share one covariance. */
export interface Estimate extends Position, Velocity {
  positionVariance: number;
  covariance: number;
  velocityVariance: number;
}

type Measured = Pick<Fix, 'lat' | 'lon' | 'accuracyM'>;

export const errorOf = ({ accuracyM }: Measured): number =>
  Math.max(BEST_ACCURACY_M, accuracyM ?? UNSTATED_ACCURACY_M);

export const speedOf = ({ eastMs, northMs }: Velocity): number => Math.hypot(eastMs, northMs);

export const headingOf = ({ eastMs, northMs }: Velocity): number => compassHeading(eastMs, northMs);

export function velocityOf(speedMs: number, headingDeg: number): Velocity {
  const angle = headingDeg * RADIANS;
  return { eastMs: speedMs * Math.sin(angle), northMs: speedMs * Math.cos(angle) };
}

export function moved({ lat, lon }: Position, eastM: number, northM: number): Position {
  const { kx, ky } = new CheapRuler(lat, 'meters');
  return { lat: lat + northM / ky, lon: wrapDegrees(lon + eastM / kx) };
}

function offsetTo(from: Position, to: Position): { eastM: number; northM: number } {
  const { kx, ky } = new CheapRuler(from.lat, 'meters');
  return { eastM: wrapDegrees(to.lon - from.lon) * kx, northM: (to.lat - from.lat) * ky };
}

export function firstEstimate(fix: Measured, velocity: Velocity | null): Estimate {
  return {
    lat: fix.lat,
    lon: fix.lon,
    eastMs: velocity?.eastMs ?? 0,
    northMs: velocity?.northMs ?? 0,
    positionVariance: errorOf(fix) ** 2,
    covariance: 0,
    velocityVariance: velocity ? VELOCITY_VARIANCE : UNKNOWN_VELOCITY_VARIANCE,
  };
}

export function predict(estimate: Estimate, stepS: number): Estimate {
  const { eastMs, northMs, positionVariance, covariance, velocityVariance } = estimate;
  const { lat, lon } = moved(estimate, eastMs * stepS, northMs * stepS);
  return {
    lat,
    lon,
    eastMs,
    northMs,
    positionVariance:
      positionVariance +
      2 * covariance * stepS +
      velocityVariance * stepS ** 2 +
      (PROCESS_NOISE * stepS ** 3) / 3,
    covariance: covariance + velocityVariance * stepS + (PROCESS_NOISE * stepS ** 2) / 2,
    velocityVariance: velocityVariance + PROCESS_NOISE * stepS,
  };
}

export function correctVelocity(estimate: Estimate, measured: Velocity): Estimate {
  const { eastMs, northMs, positionVariance, covariance, velocityVariance } = estimate;
  const positionGain = covariance / (velocityVariance + VELOCITY_VARIANCE);
  const velocityGain = velocityVariance / (velocityVariance + VELOCITY_VARIANCE);
  const east = measured.eastMs - eastMs;
  const north = measured.northMs - northMs;
  const { lat, lon } = moved(estimate, positionGain * east, positionGain * north);
  return {
    lat,
    lon,
    eastMs: eastMs + velocityGain * east,
    northMs: northMs + velocityGain * north,
    positionVariance: positionVariance - positionGain * covariance,
    covariance: covariance * (1 - velocityGain),
    velocityVariance: velocityVariance * (1 - velocityGain),
  };
}

/** Null where the fix is too far from the estimate to be believed. */
export function correctPosition(estimate: Estimate, fix: Measured): Estimate | null {
  const { eastMs, northMs, positionVariance, covariance, velocityVariance } = estimate;
  const { eastM, northM } = offsetTo(estimate, fix);
  const spread = positionVariance + errorOf(fix) ** 2;
  if ((eastM ** 2 + northM ** 2) / spread > WILD_INNOVATION) return null;
  const positionGain = positionVariance / spread;
  const velocityGain = covariance / spread;
  const { lat, lon } = moved(estimate, positionGain * eastM, positionGain * northM);
  return {
    lat,
    lon,
    eastMs: eastMs + velocityGain * eastM,
    northMs: northMs + velocityGain * northM,
    positionVariance: positionVariance * (1 - positionGain),
    covariance: covariance * (1 - positionGain),
    velocityVariance: velocityVariance - velocityGain * covariance,
  };
}
