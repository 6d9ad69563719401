import { clamp } from '../../utils/numbers';
import type { RoutePoints } from './points';

/** A figure at even steps along a route, from its start to its end. */
export interface Graph {
  stepM: number;
  values: Float64Array;
}

export type HeightLine = Pick<RoutePoints, 'length' | 'distanceM' | 'elevationM' | 'trackBreak'>;

const FINEST_STEP_M = 10;
// Past 1,000 km the steps grow, so the cost is bounded however far apart the points lie.
const MAX_STEPS = 100_000;
// One width cannot serve both: the wide one calms the trainer, and would lose real climbing.
const GRADE_SIGMA_M = 60;
const GAIN_SIGMA_M = 20;
const GAIN_HYSTERESIS_M = 3;

export function valueAt({ stepM, values }: Graph, atM: number): number {
  const position = clamp(atM / stepM, 0, values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

/** Heights with the jumps between parts taken out, since nobody rides those. */
export function riddenHeights({ length, distanceM, elevationM, trackBreak }: HeightLine): Graph {
  const totalM = distanceM[length - 1];
  const steps = clamp(Math.floor(totalM / FINEST_STEP_M), 1, MAX_STEPS);
  const stepM = totalM / steps;
  const values = new Float64Array(steps + 1);
  let next = 1;
  let jumpedM = 0;
  for (let step = 0; step <= steps; step++) {
    const atM = step * stepM;
    while (next < length - 1 && distanceM[next] <= atM) {
      if (trackBreak[next] === 1) jumpedM += elevationM[next] - elevationM[next - 1];
      next++;
    }
    const spanM = distanceM[next] - distanceM[next - 1];
    const share = spanM > 0 ? (atM - distanceM[next - 1]) / spanM : 0;
    values[step] = elevationM[next - 1] + (elevationM[next] - elevationM[next - 1]) * share - jumpedM;
  }
  return { stepM, values };
}

/** A Gaussian blur. Each end is mirrored through its last point, so a steady slope keeps its full height. */
function smoothed({ stepM, values }: Graph, sigmaM: number): Graph {
  const last = values.length - 1;
  const reach = Math.min(last, Math.floor((3 * sigmaM) / stepM + 0.5));
  const weights = Float64Array.from({ length: reach + 1 }, (_, offset) =>
    Math.exp(-(((offset * stepM) / sigmaM) ** 2) / 2),
  );
  const totalWeight = weights.reduce((total, weight) => total + 2 * weight, -1);
  const padded = new Float64Array(values.length + 2 * reach);
  padded.set(values, reach);
  for (let offset = 1; offset <= reach; offset++) {
    padded[reach - offset] = 2 * values[0] - values[offset];
    padded[reach + last + offset] = 2 * values[last] - values[last - offset];
  }
  const blurred = new Float64Array(values.length);
  for (let index = 0, centre = reach; index <= last; index++, centre++) {
    let total = padded[centre];
    for (let offset = 1; offset <= reach; offset++) {
      total += weights[offset] * (padded[centre - offset] + padded[centre + offset]);
    }
    blurred[index] = total / totalWeight;
  }
  return { stepM, values: blurred };
}

export const heightsForGrades = (heights: Graph): Graph => smoothed(heights, GRADE_SIGMA_M);

/** Metres climbed so far. A rise or dip smaller than the hysteresis neither starts nor ends a climb. */
export function climbOver(heights: Graph): Graph {
  const { stepM, values } = smoothed(heights, GAIN_SIGMA_M);
  const climbed = new Float64Array(values.length);
  let isClimbing = true;
  let turnM = values[0];
  let totalM = 0;
  for (let index = 1; index < values.length; index++) {
    const riseM: number = values[index] - turnM;
    if (riseM > 0 === isClimbing || Math.abs(riseM) >= GAIN_HYSTERESIS_M) {
      isClimbing = riseM > 0;
      if (isClimbing) totalM += riseM;
      turnM = values[index];
    }
    climbed[index] = totalM;
  }
  return { stepM, values: climbed };
}

export const gainAlong = (line: HeightLine): number => valueAt(climbOver(riddenHeights(line)), Infinity);
