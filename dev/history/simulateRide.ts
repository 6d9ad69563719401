import { BIKE_MASS_KG, speedAfter } from '../../src/domain/physics';
import { gainBetween, pointAt, segmentAt, type Course } from '../../src/domain/route/course';
import { createSampleBuilder, type Samples } from '../../src/domain/samples';
import { clamp } from '../../src/utils/numbers';
import type { SeededRandom } from '../seededRandom';

const SPEED_RANGE_MS = { min: 1.5, max: 17 };
const COASTS_BELOW_PCT = -4.5;
const FLAT_ROAD = { gradePct: 0, surface: 'paved' } as const;

export interface Body {
  ftpW: number;
  weightKg: number;
  maxHr: number;
}

export interface Outing {
  /** Ridden to its end. Without one, the ride lasts `durationS` on a flat virtual road. */
  course: Course | null;
  durationS: number;
  /** The watts of an interval or an all-out effort, or null while cruising. */
  effortAt(timeS: number): number | null;
  cruiseW: number;
  motorW: number;
  hasPowerMeter: boolean;
  /** A café stop, as seconds on the timer before it and its length. */
  stop?: { atS: number; forS: number };
}

export interface SimulatedRide {
  samples: Samples;
  distanceM: number;
  gainM: number;
}

/** A rider who pushes on climbs, coasts down steep hills, and whose heart follows the effort. */
export function simulateRide(outing: Outing, body: Body, random: SeededRandom): SimulatedRide {
  const { course, stop, hasPowerMeter } = outing;
  const builder = createSampleBuilder();
  const massKg = body.weightKg + BIKE_MASS_KG;
  let [distanceM, speedMs, surge, heartRate] = [0, 0, 0, 0.48 * body.maxHr];
  for (let second = 0; course ? distanceM < course.route.distanceM : second < outing.durationS; second++) {
    const { gradePct, surface } = course ? segmentAt(course.segments, distanceM) : FLAT_ROAD;
    surge = 0.9 * surge + random.uniform(-0.08, 0.08);
    const effortW = outing.effortAt(second);
    const cruiseW =
      gradePct < COASTS_BELOW_PCT ? 0 : outing.cruiseW * (1 + Math.min(gradePct, 6) * 0.045 + surge);
    const riderW = Math.max(0, effortW === null ? cruiseW : effortW * (1 + surge / 5));
    const powerW = riderW > 0 ? riderW + outing.motorW : 0;
    const settledHr = body.maxHr * Math.min(0.98, 0.46 + (0.42 * riderW) / body.ftpW + second / 400_000);
    heartRate += (settledHr - heartRate) / 30;
    speedMs = speedAfter(speedMs, powerW, { massKg, gradePct, surface }, 1);
    speedMs = clamp(speedMs, SPEED_RANGE_MS.min, SPEED_RANGE_MS.max);
    distanceM += speedMs;
    const place = course && pointAt(course.points, distanceM);
    builder.push({
      timeS: second + (stop && second >= stop.atS ? stop.forS : 0),
      powerW: hasPowerMeter ? powerW : null,
      cadence: hasPowerMeter
        ? riderW > 0
          ? 76 + (14 * riderW) / body.ftpW - gradePct + 12 * surge
          : 0
        : null,
      heartRate,
      speedMs,
      distanceM,
      lat: place?.lat,
      lon: place?.lon,
      elevationM: place?.elevationM,
    });
  }
  return { samples: builder.samples(), distanceM, gainM: course ? gainBetween(course, 0, distanceM) : 0 };
}
