import { clamp } from '../../../utils/numbers';
import { curveValueAt } from '../../metrics/curve';
import type { WorkoutStep } from '../../records/workout';
import type { WorkoutRider } from '../request';

/** Shares of FTP: the band's ends, and how far a target reaches to each side of its aim. */
export const FTP_BANDS = {
  recovery: { low: 0.4, high: 0.55, reach: 0.05 },
  endurance: { low: 0.56, high: 0.75, reach: 0.06 },
  tempo: { low: 0.76, high: 0.9, reach: 0.04 },
  threshold: { low: 0.91, high: 1.05, reach: 0.04 },
  vo2: { low: 1.06, high: 1.2, reach: 0.04 },
} as const;
export type FtpBand = keyof typeof FTP_BANDS;

/** Work this long or shorter takes its target from the rider's curve. */
export const SHORT_EFFORT_S = 120;
const CURVE_SHARES = { low: 0.95, high: 1.05 };
const WEAK_CURVE_SHARE_OF_FTP = 1.2;
const EASY_SHARE = 0.5;

export function bandStep(
  durationS: number,
  band: FtpBand,
  share: number,
  ftpW: number,
  type: WorkoutStep['type'] = 'work',
): WorkoutStep {
  const { low, high, reach } = FTP_BANDS[band];
  const aim = clamp(share, low, high);
  const targetLowW = Math.ceil(Math.max(low, aim - reach) * ftpW - 1e-9);
  const targetHighW = Math.floor(Math.min(high, aim + reach) * ftpW + 1e-9);
  return {
    durationS,
    targetLowW,
    targetHighW,
    type,
    aimW: clamp(Math.round(aim * ftpW), targetLowW, targetHighW),
  };
}

/** The rider's best for a short effort. Null if they have shown none worth building on. */
export function shortBestW({ curve, ftpW }: WorkoutRider, durationS: number): number | null {
  const bestW = curveValueAt(curve, durationS);
  return bestW !== null && bestW >= WEAK_CURVE_SHARE_OF_FTP * ftpW ? bestW : null;
}

/** A trainer holds the bottom of the range, since a best cannot be repeated. */
export function curveStep(durationS: number, bestW: number): WorkoutStep {
  const targetLowW = Math.round(CURVE_SHARES.low * bestW);
  const targetHighW = Math.round(CURVE_SHARES.high * bestW);
  return { durationS, targetLowW, targetHighW, type: 'work', aimW: targetLowW, fixedWatts: true };
}

export function easyStep(durationS: number, ftpW: number, type: WorkoutStep['type'] = 'rest'): WorkoutStep {
  return bandStep(durationS, 'recovery', EASY_SHARE, ftpW, type);
}

export function warmUp(durationS: number, toShare: number, ftpW: number): WorkoutStep {
  const targetLowW = Math.round(FTP_BANDS.recovery.low * ftpW);
  return { durationS, targetLowW, targetHighW: Math.round(toShare * ftpW), type: 'warmup', ramp: 'up' };
}

export function coolDown(durationS: number, fromShare: number, ftpW: number): WorkoutStep {
  return { ...warmUp(durationS, fromShare, ftpW), type: 'cooldown', ramp: 'down' };
}

export interface Frame {
  opening: WorkoutStep[];
  closing: WorkoutStep[];
}

/** What goes around hard work: 15 minutes with a primer, or 8 when time is short. */
export function hardFrame(brief: boolean, ftpW: number): Frame {
  if (brief) return { opening: [warmUp(300, 0.75, ftpW)], closing: [coolDown(180, 0.55, ftpW)] };
  return {
    opening: [
      warmUp(360, 0.75, ftpW),
      bandStep(120, 'tempo', 0.85, ftpW, 'warmup'),
      easyStep(120, ftpW, 'warmup'),
    ],
    closing: [coolDown(300, 0.55, ftpW)],
  };
}
