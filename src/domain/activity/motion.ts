import { metresBetween, type Position } from '../geo';
import { mendHeights } from '../route/heights';
import { isOnEarth, isRealHeight } from '../route/plotted';
import { gainAlong } from '../route/relief';
import type { Reading } from './activity';

const RIDING_MS = { slowest: 2, fastest: 50 };
const LONGEST_TUNNEL_S = 300;
const LOST_FIX_S = 5;
const VISIBLE_JUMP_M = 25;
const ODOMETER_RESET_M = 100;
const SPEED_REACH_S = 2;
const NO_BYTE_READING = 255;

const isLocated = (reading: Reading): reading is Reading & Position =>
  reading.lat !== undefined && reading.lon !== undefined;

/** A receiver without a fix writes 0, 0. */
export function forgetImpossible(readings: readonly Reading[]): void {
  for (const reading of readings) {
    const isReal = isLocated(reading) && isOnEarth(reading) && (reading.lat !== 0 || reading.lon !== 0);
    if (!isReal) reading.lat = reading.lon = undefined;
    // Converters copy FIT's "no reading" into GPX and TCX as it stands.
    if (reading.heartRate === NO_BYTE_READING) reading.heartRate = undefined;
    if (reading.cadence === NO_BYTE_READING) reading.cadence = undefined;
    if (!isRealHeight(reading.elevationM ?? 0)) reading.elevationM = undefined;
  }
}

/** Most files mark a pause only by a gap. A short gap that the rider crossed at speed is a tunnel. */
export function markPauses(readings: readonly Reading[], bridgeS: number): void {
  for (let index = 1; index < readings.length; index++) {
    const before = readings[index - 1];
    const after = readings[index];
    const gapS = after.timeS - before.timeS;
    if (gapS <= bridgeS) continue;
    const movedM =
      isLocated(before) && isLocated(after)
        ? metresBetween(before, after)
        : (after.distanceM ?? NaN) - (before.distanceM ?? NaN);
    const wasRiding = movedM >= RIDING_MS.slowest * gapS && movedM <= RIDING_MS.fastest * gapS;
    if (gapS > LONGEST_TUNNEL_S || !wasRiding) after.resumes = true;
  }
}

/** Marks where no line may be drawn, and measures the track where the device kept no distance. */
export function traceTrack(readings: readonly Reading[], bridgeS: number): void {
  const hasOdometer = readings.some(({ distanceM }) => distanceM);
  const lostS = Math.max(LOST_FIX_S, bridgeS);
  let last: (Reading & Position) | undefined;
  let wasPaused = false;
  let totalM = 0;
  for (const reading of readings) {
    wasPaused ||= reading.resumes;
    if (!isLocated(reading)) continue;
    const gapS = reading.timeS - (last ?? reading).timeS;
    const wasLost = wasPaused || gapS > lostS;
    if (last && (wasLost || !hasOdometer)) {
      const movedM = metresBetween(last, reading);
      const isRidden = movedM <= RIDING_MS.fastest * gapS;
      reading.trackBreak = !isRidden || (wasLost && movedM > VISIBLE_JUMP_M);
      if (isRidden && !wasPaused) totalM += movedM;
    }
    if (!hasOdometer) reading.distanceM = totalM;
    last = reading;
    wasPaused = false;
  }
}

/** Makes distance run from the start and neither fall nor leap, though the file was cropped or each lap starts at 0. */
export function settleOdometer(seconds: readonly Reading[]): void {
  const hasOdometer = seconds.some(({ distanceM }) => distanceM);
  if (!hasOdometer && !seconds.some(({ speedMs }) => speedMs)) return;
  const headStartM = (firstM = 0): number => (firstM > ODOMETER_RESET_M ? firstM : 0);
  let offsetM = -headStartM(seconds[0].distanceM);
  let reachedM = 0;
  let reachedAtS = seconds[0].timeS;
  for (const reading of seconds) {
    const { timeS, distanceM, speedMs = 0 } = reading;
    if (!hasOdometer) reachedM += Math.max(0, speedMs);
    else if (distanceM) {
      const stepM = distanceM + offsetM - reachedM;
      if (stepM < -ODOMETER_RESET_M) offsetM = reachedM - headStartM(distanceM);
      else if (stepM > ODOMETER_RESET_M + RIDING_MS.fastest * (timeS - reachedAtS)) offsetM -= stepM;
      if (distanceM + offsetM > reachedM) {
        reachedM = distanceM + offsetM;
        reachedAtS = timeS;
      }
    }
    reading.distanceM = reachedM;
  }
}

/** Takes speed from distance in each second that lacks it. */
export function fillSpeeds(seconds: readonly Reading[]): void {
  for (let index = 0; index < seconds.length; index++) {
    const reading = seconds[index];
    if (reading.speedMs !== undefined || reading.distanceM === undefined) continue;
    const from = Math.max(0, index - SPEED_REACH_S);
    const to = Math.min(seconds.length - 1, index + SPEED_REACH_S);
    let totalM = 0;
    let count = 0;
    for (let step = from + 1; step <= to; step++) {
      // Distance that was credited at once, after a lost signal, is no sprint.
      if (seconds[step].trackBreak || seconds[step].resumes) continue;
      totalM += (seconds[step].distanceM ?? 0) - (seconds[step - 1].distanceM ?? 0);
      count++;
    }
    if (totalM < RIDING_MS.fastest * count) reading.speedMs = totalM / count;
  }
}

/** For a file that states no ascent: counted as a route's is. */
export function gainOver(seconds: readonly Reading[]): number {
  if (!seconds[seconds.length - 1].distanceM) return 0;
  const line = {
    length: seconds.length,
    distanceM: new Float64Array(seconds.map(({ distanceM = 0 }) => distanceM)),
    elevationM: new Float64Array(seconds.map(({ elevationM = NaN }) => elevationM)),
    trackBreak: new Uint8Array(seconds.map(({ resumes }) => Number(resumes))),
  };
  return mendHeights(line) ? gainAlong(line) : 0;
}
