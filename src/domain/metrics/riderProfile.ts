import type { PowerBand } from '../records/rider';
import { curveValueAt } from './curve';
import { THRESHOLD_SHARE_OF_20_MIN } from './ftp';

export const CP_SHORT_S = 180;
export const CP_LONG_S = 720;
const W_PRIME_RANGE_J = { min: 3000, max: 50_000 };

export type CriticalPower =
  | { known: true; cpW: number; wPrimeJ: number }
  /** The all-out efforts, by length, that would give a believable fit. */
  | { known: false; missingEffortsS: number[] };

/** The two-parameter model. Hand it a curve without ramp tests: their steps are not all-out efforts. */
export function criticalPowerOf(curve: readonly number[]): CriticalPower {
  const shortW = curveValueAt(curve, CP_SHORT_S);
  const longW = curveValueAt(curve, CP_LONG_S);
  if (!shortW) return { known: false, missingEffortsS: [CP_SHORT_S, CP_LONG_S] };
  if (!longW) return { known: false, missingEffortsS: [CP_LONG_S] };
  const cpW = (longW * CP_LONG_S - shortW * CP_SHORT_S) / (CP_LONG_S - CP_SHORT_S);
  const wPrimeJ = (shortW - cpW) * CP_SHORT_S;
  if (wPrimeJ < W_PRIME_RANGE_J.min) return { known: false, missingEffortsS: [CP_SHORT_S] };
  if (wPrimeJ > W_PRIME_RANGE_J.max || cpW <= 0) return { known: false, missingEffortsS: [CP_LONG_S] };
  return { known: true, cpW, wPrimeJ };
}

export type Phenotype = 'sprinter' | 'pursuiter' | 'time_trialist' | 'climber' | 'all_rounder';

/** Bottom and top of Coggan's power-profile chart in W/kg, as the mean of its men's and women's bands. */
const PEAK_BANDS = [
  { durationS: 5, share: 1, low: 9.3, high: 21.73, trains: 'anaerobic' },
  { durationS: 60, share: 1, low: 5.155, high: 10.395, trains: 'anaerobic' },
  { durationS: 300, share: 1, low: 2.11, high: 7.105, trains: 'vo2' },
  { durationS: 1200, share: THRESHOLD_SHARE_OF_20_MIN, low: 1.68, high: 6.045, trains: 'threshold' },
] as const;
export const PEAK_DURATIONS_S: readonly number[] = PEAK_BANDS.map((band) => band.durationS);

const ALL_ROUNDER_SPREAD = 0.15;
const CLIMBER_W_PER_KG = 4;

export interface PeakProfile {
  phenotype: Phenotype;
  /** One for each of `PEAK_DURATIONS_S`: 0 is untrained and 1 is world class. */
  scores: number[];
  weakness: PowerBand;
}

/** Null until the curve holds all four peaks. */
export function peakProfileOf(curve: readonly number[], weightKg: number): PeakProfile | null {
  const perKg = PEAK_BANDS.map(
    (band) => ((curveValueAt(curve, band.durationS) ?? 0) * band.share) / weightKg,
  );
  if (perKg.includes(0)) return null;
  const scores = PEAK_BANDS.map(({ low, high }, index) => (perKg[index] - low) / (high - low));
  const weakness = PEAK_BANDS[scores.lastIndexOf(Math.min(...scores))].trains;
  return { phenotype: phenotypeOf(scores, perKg[3]), scores, weakness };
}

function phenotypeOf(scores: number[], thresholdPerKg: number): Phenotype {
  const [, minute, fiveMinutes, twentyMinutes] = scores;
  const best = Math.max(...scores);
  if (best - Math.min(...scores) < ALL_ROUNDER_SPREAD) return 'all_rounder';
  if (best === twentyMinutes) return thresholdPerKg >= CLIMBER_W_PER_KG ? 'climber' : 'time_trialist';
  if (best === fiveMinutes) return minute > twentyMinutes ? 'pursuiter' : 'climber';
  return best === minute ? 'pursuiter' : 'sprinter';
}
