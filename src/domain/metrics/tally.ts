import { CHANNELS, type Samples } from '../samples';
import { MAX_REAL_POWER_W } from './power';

const MOVING_SPEED = 1 * CHANNELS.speedMs.scale;
const SHORTEST_BREAK_S = 600;

/** Seconds spent at each whole value. Means, peaks and zones come from this, not from another pass. */
export type Histogram = Uint32Array;

export interface Tally {
  /** Power readings with pauses, gaps and spikes spliced out. */
  watts: Uint16Array;
  /** Joules before each second on the clock: pauses and missing readings add none. */
  work: Float64Array;
  power: Histogram;
  heartRate: Histogram;
  cadence: Histogram;
  spikeCount: number;
  maxSpeedMs: number | null;
  movingS: number;
  movingWithPowerS: number;
  breaksS: [from: number, to: number][];
}

function topSpeed({ speedMs, length }: Samples): number {
  const { missing } = CHANNELS.speedMs;
  let top = 0;
  for (let index = 0; index < length; index++) {
    const speed = speedMs[index];
    if (speed > top && speed !== missing) top = speed;
  }
  return top;
}

/** Rows in a GPS gap have no speed, but were ridden if the distance across the gap says so. */
function riddenGapRows({ trackBreak, speedMs, distanceM }: Samples): number[] {
  const rows: number[] = [];
  const { scale, missing } = CHANNELS.distanceM;
  for (
    let previous = 0, end = trackBreak.indexOf(1);
    end >= 0;
    previous = end, end = trackBreak.indexOf(1, end + 1)
  ) {
    let start = end;
    while (start > previous && speedMs[start - 1] === CHANNELS.speedMs.missing) start--;
    if (distanceM[end] === missing || distanceM[end] - distanceM[start] < (end - start) * scale) continue;
    for (let row = start; row < end; row++) rows.push(row);
  }
  return rows;
}

/** Reads a ride in one loop, because phones run without a JIT and every pass costs. */
export function tallySamples(samples: Samples): Tally {
  const { length, timeS, powerW, speedMs, heartRate: bpm, cadence: rpm } = samples;
  const noSpeed = CHANNELS.speedMs.missing;
  const noCadence = CHANNELS.cadence.missing;
  const top = topSpeed(samples);
  const firstS = timeS[0];
  const watts = new Uint16Array(length);
  const work = new Float64Array(length === 0 ? 1 : timeS[length - 1] - firstS + 2);
  const power = new Uint32Array(MAX_REAL_POWER_W + 1);
  const heartRate = new Uint32Array(256);
  const cadence = new Uint32Array(256);
  const breaksS: Tally['breaksS'] = [];
  let readings = 0;
  let joules = 0;
  let workedS = 0;
  let spikeCount = 0;
  let movingWithPowerS = 0;
  let movingWithoutPowerS = 0;

  for (let index = 0; index < length; index++) {
    const reading = powerW[index];
    const isReal = reading <= MAX_REAL_POWER_W;
    const speed = speedMs[index];
    const turns = rpm[index];
    // A ride with no speed moves while the rider pedals.
    const isMoving =
      top > 0
        ? speed >= MOVING_SPEED && speed !== noSpeed
        : (isReal && reading > 0) || (turns > 0 && turns !== noCadence);
    const clockS = timeS[index] - firstS;
    if (clockS > workedS) {
      work.fill(joules, workedS, clockS + 1);
      if (clockS - workedS >= SHORTEST_BREAK_S) breaksS.push([firstS + workedS, firstS + clockS]);
    }
    if (isReal) {
      watts[readings++] = reading;
      power[reading]++;
      joules += reading;
      if (isMoving) movingWithPowerS++;
    } else {
      if (reading !== CHANNELS.powerW.missing) spikeCount++;
      if (isMoving) movingWithoutPowerS++;
    }
    workedS = clockS + 1;
    work[workedS] = joules;
    heartRate[bpm[index]]++;
    cadence[turns]++;
  }

  for (const row of top > 0 ? riddenGapRows(samples) : []) {
    if (powerW[row] <= MAX_REAL_POWER_W) movingWithPowerS++;
    else movingWithoutPowerS++;
  }

  // 0 bpm is a strap without contact, and head units leave coasting out of mean cadence.
  heartRate[0] = heartRate[CHANNELS.heartRate.missing] = cadence[0] = cadence[noCadence] = 0;
  return {
    watts: watts.subarray(0, readings),
    work,
    power,
    heartRate,
    cadence,
    spikeCount,
    maxSpeedMs: top > 0 ? top / CHANNELS.speedMs.scale : null,
    movingS: movingWithPowerS + movingWithoutPowerS,
    movingWithPowerS,
    breaksS,
  };
}

export interface Spread {
  seconds: number;
  mean: number;
  lowest: number;
  highest: number;
}

/** Null where nothing above zero was read: a channel that is 0 throughout had no sensor. */
export function spreadOf(histogram: Histogram): Spread | null {
  let seconds = 0;
  let total = 0;
  let lowest = 0;
  let highest = 0;
  for (let value = 0, end = histogram.length; value < end; value++) {
    if (histogram[value] === 0) continue;
    if (seconds === 0) lowest = value;
    highest = value;
    seconds += histogram[value];
    total += histogram[value] * value;
  }
  return highest > 0 ? { seconds, mean: total / seconds, lowest, highest } : null;
}
