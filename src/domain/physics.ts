import type { Surface } from './records/route';

export const ROLLING_RESISTANCE: Record<Surface, number> = {
  paved: 0.004,
  gravel: 0.008,
  dirt: 0.01,
  cobbles: 0.012,
  unknown: 0.005,
};

/** Air density times drag area, in kg/m. */
export const WIND_RESISTANCE = 0.51;
export const BIKE_MASS_KG = 10;
const GRAVITY = 9.80665;
const CHAIN_EFFICIENCY = 0.976;
const UNREACHABLE_SPEED_MS = 100;

export interface Road {
  /** Rider and bike. */
  massKg: number;
  gradePct: number;
  surface: Surface;
}

/** Martin et al. (1998), in still air. */
function resistanceN(speedMs: number, { massKg, gradePct, surface }: Road): number {
  const angle = Math.atan(gradePct / 100);
  const slopeAndRolling =
    massKg * GRAVITY * (Math.sin(angle) + ROLLING_RESISTANCE[surface] * Math.cos(angle));
  return slopeAndRolling + (WIND_RESISTANCE / 2) * speedMs ** 2;
}

/** One step of at most a second, with inertia. It never divides by speed, so it starts from rest. */
export function speedAfter(speedMs: number, powerW: number, road: Road, stepS: number): number {
  const coasting = speedMs - (stepS * resistanceN(speedMs, road)) / road.massKg;
  return (coasting + Math.sqrt(coasting ** 2 + (4 * CHAIN_EFFICIENCY * powerW * stepS) / road.massKg)) / 2;
}

export function steadySpeed(powerW: number, road: Road): number {
  let slower = 0;
  let faster = UNREACHABLE_SPEED_MS;
  while (faster - slower > 1e-4) {
    const speedMs = (slower + faster) / 2;
    if (resistanceN(speedMs, road) * speedMs > CHAIN_EFFICIENCY * powerW) faster = speedMs;
    else slower = speedMs;
  }
  return slower;
}
