import { sum } from '../../utils/numbers';
import type { RideBasis, RideMetrics } from '../records/ride';
import type { Samples } from '../samples';
import { bestPowers } from './curve';
import { normalizedPower, trainingStress } from './power';
import { spreadOf, tallySamples, type Histogram, type Spread } from './tally';
import { HR_ZONE_FLOORS, hrZoneOf, POWER_ZONE_TOPS, powerZoneOf } from './zones';

/** Raise this with any change to a formula: stored rides are then scored again. */
export const METRICS_VERSION = 1;

export const TSS_PER_HOUR_BY_HR_ZONE = [20, 35, 55, 80, 105] as const;
export const ESTIMATED_TSS_PER_HOUR = { bike: 40, ebike: 25 } as const;
const MIN_POWER_COVERAGE = 0.8;

export type ScoringBasis = Pick<RideBasis, 'ftpW' | 'riderMaxHr' | 'isEbike'>;

function secondsByZone(
  histogram: Histogram,
  spread: Spread | null,
  zoneCount: number,
  zoneOf: (value: number) => number,
): number[] {
  if (!spread) return [];
  const seconds = new Array<number>(zoneCount).fill(0);
  for (let value = spread.lowest; value <= spread.highest; value++) {
    if (histogram[value] > 0) seconds[zoneOf(value)] += histogram[value];
  }
  return seconds;
}

interface LoadEvidence {
  powerTss: number | null;
  hrZoneS: number[];
  movingS: number;
  movingWithPowerS: number;
  isEbike: boolean;
}

/** Load from power, else from heart rate. Moving time that the chosen sensor missed is estimated. */
function loadOf(evidence: LoadEvidence): Pick<RideMetrics, 'tss' | 'tssSource'> {
  const { hrZoneS, movingS, isEbike } = evidence;
  // An e-bike's watts may include its motor.
  const powerTss = isEbike ? null : evidence.powerTss;
  const poweredS = powerTss === null ? 0 : evidence.movingWithPowerS;
  if (powerTss !== null && poweredS >= MIN_POWER_COVERAGE * movingS)
    return { tss: powerTss, tssSource: 'power' };

  const estimateBeyond = (coveredS: number): number =>
    (Math.max(0, movingS - coveredS) / 3600) * ESTIMATED_TSS_PER_HOUR[isEbike ? 'ebike' : 'bike'];
  const hrS = sum(hrZoneS);
  // A strap that died early knows less of the ride than the power meter does.
  if (hrS > poweredS) {
    const hrTss = sum(hrZoneS.map((seconds, zone) => (seconds / 3600) * TSS_PER_HOUR_BY_HR_ZONE[zone]));
    return { tss: hrTss + estimateBeyond(hrS), tssSource: 'hr' };
  }
  return { tss: (powerTss ?? 0) + estimateBeyond(poweredS), tssSource: 'estimate' };
}

/** Every figure of a ride, or of a slice of one. Recorded and imported rides both come through here. */
export function measureRide(samples: Samples, { ftpW, riderMaxHr, isEbike }: ScoringBasis): RideMetrics {
  const tally = tallySamples(samples);
  const power = spreadOf(tally.power);
  const heartRate = spreadOf(tally.heartRate);
  const cadence = spreadOf(tally.cadence);
  // With nothing that senses motion, the running timer is the only witness.
  const movingS = tally.maxSpeedMs === null && !power && !cadence ? samples.length : tally.movingS;
  const npW = power && normalizedPower(tally.watts);
  const hrZoneS = secondsByZone(tally.heartRate, heartRate, HR_ZONE_FLOORS.length + 1, (bpm) =>
    hrZoneOf(bpm, riderMaxHr),
  );
  const powerTss = npW === null ? null : trainingStress(tally.watts.length, npW, ftpW);
  return {
    durationS: samples.length,
    movingS,
    breaksS: tally.breaksS,
    avgPowerW: power?.mean ?? null,
    maxPowerW: power?.highest ?? null,
    workKj: power && tally.work[tally.work.length - 1] / 1000,
    powerSpikeCount: tally.spikeCount,
    avgHr: heartRate?.mean ?? null,
    peakHr: heartRate?.highest ?? null,
    avgCadence: cadence?.mean ?? null,
    maxSpeedMs: tally.maxSpeedMs,
    npW,
    intensityFactor: npW === null ? null : npW / ftpW,
    ...loadOf({ powerTss, hrZoneS, movingS, movingWithPowerS: tally.movingWithPowerS, isEbike }),
    curve: power ? bestPowers(tally.work, clockSpreadW(power, tally.work.length - 1)) : [],
    powerZoneS: secondsByZone(tally.power, power, POWER_ZONE_TOPS.length + 1, (watts) =>
      powerZoneOf(watts, ftpW),
    ),
    hrZoneS,
    metricsVersion: METRICS_VERSION,
  };
}

/** Any second on the clock without a reading counts as 0 W. */
function clockSpreadW(power: Spread, clockS: number): number {
  return power.highest - (power.seconds === clockS ? power.lowest : 0);
}
