import { unbrokenStretches } from '../activity/stretches';
import { MAX_REAL_POWER_W } from '../metrics/power';
import type { Ride } from '../records/ride';
import { readingAt, type Channel, type Samples } from '../samples';

/** Both stores demand an accuracy, which samples do not keep. This is typical of the filtered track. */
export const ROUTE_ACCURACY_M = 10;

const AVERAGE_OVER_S = 5;
const MAX_ROUTE_POINTS = 10_000;
// Muscles turn about 24% of what they burn into work, so a kilojoule at the pedals costs about a kilocalorie.
const KCAL_PER_KJ = 1 / (4.184 * 0.24);

/** Times are epoch milliseconds. */
export interface HealthReading {
  startAt: number;
  endAt: number;
  value: number;
}

export interface HealthRoutePoint {
  at: number;
  lat: number;
  lon: number;
  elevationM: number | null;
  speedMs: number | null;
}

/** A ride as either health store takes it. Everything in it lies from `startAt` up to `endAt`. */
export interface HealthEntry {
  rideId: string;
  name: string;
  startAt: number;
  endAt: number;
  isIndoor: boolean;
  /** Zero where unknown. */
  distanceM: number;
  energyKcal: number;
  heartRate: HealthReading[];
  powerW: HealthReading[];
  cadence: HealthReading[];
  route: HealthRoutePoint[];
}

/** No average spans a pause, and a stretch without readings gives none. */
function averagesOf(
  { startAt }: Ride,
  samples: Samples,
  channel: Channel,
  isReal: (value: number) => boolean = () => true,
): HealthReading[] {
  const readings: HealthReading[] = [];
  for (const [first, last] of unbrokenStretches(samples)) {
    for (let from = first; from < last; from += AVERAGE_OVER_S) {
      const to = Math.min(from + AVERAGE_OVER_S, last);
      let total = 0;
      let count = 0;
      for (let row = from; row < to; row++) {
        const value = readingAt(samples, channel, row);
        if (value === null || !isReal(value)) continue;
        total += value;
        count++;
      }
      const at = startAt + samples.timeS[from] * 1000;
      if (count > 0)
        readings.push({ startAt: at, endAt: at + (to - from) * 1000, value: Math.round(total / count) });
    }
  }
  return readings;
}

function routeOf({ startAt }: Ride, samples: Samples): HealthRoutePoint[] {
  const points: HealthRoutePoint[] = [];
  const stride = Math.ceil(samples.length / MAX_ROUTE_POINTS);
  for (let row = 0; row < samples.length; row += stride) {
    const lat = readingAt(samples, 'lat', row);
    const lon = readingAt(samples, 'lon', row);
    if (lat === null || lon === null) continue;
    points.push({
      at: startAt + samples.timeS[row] * 1000,
      lat,
      lon,
      elevationM: readingAt(samples, 'elevationM', row),
      speedMs: readingAt(samples, 'speedMs', row),
    });
  }
  return points;
}

/** Measured work, else the work of a steady ride with the load that heart rate showed. */
function riderWorkKj({ tssSource, workKj, isEbike, tss, durationS, ftpW }: Ride): number {
  if (tssSource !== 'hr') return isEbike ? 0 : (workKj ?? 0);
  const intensity = Math.sqrt((tss / 100) * (3600 / Math.max(1, durationS)));
  return (intensity * ftpW * durationS) / 1000;
}

export function healthEntryOf(ride: Ride, samples: Samples): HealthEntry {
  const isIndoor = ride.kind === 'indoor';
  const elapsedS = Math.max(ride.elapsedS, (samples.timeS[samples.length - 1] ?? 0) + 1);
  return {
    rideId: ride.id,
    name: ride.name,
    startAt: ride.startAt,
    endAt: ride.startAt + elapsedS * 1000,
    isIndoor,
    distanceM: ride.distanceM,
    energyKcal: Math.round(riderWorkKj(ride) * KCAL_PER_KJ),
    heartRate: averagesOf(ride, samples, 'heartRate', (bpm) => bpm > 0),
    // An e-bike's power may include its motor's.
    powerW:
      ride.isEbike || ride.avgPowerW === null
        ? []
        : averagesOf(ride, samples, 'powerW', (watts) => watts <= MAX_REAL_POWER_W),
    cadence: averagesOf(ride, samples, 'cadence'),
    // A trainer ride's positions are of a place where the rider never was.
    route: isIndoor ? [] : routeOf(ride, samples),
  };
}
