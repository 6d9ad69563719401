import { clamp } from '../../utils/numbers';

const ROUND_S = 10;
const GAIN = 0.5;
const MAX_CORRECTION = 0.2;
const MIN_POWER_W = 50;
/** Beyond this factor the two are not measuring the same effort: one lags a change, or is faulty. */
const MAX_DISAGREEMENT = 1.5;

/**
 * What to multiply an ERG target by, so that the power meter reads the target. It compares the two
 * devices with each other and never with the target, so a fading rider cannot wind it up.
 */
export interface PowerMatch {
  factor: number;
  seconds: number;
  trainerSum: number;
  sourceSum: number;
}

export const UNMATCHED: PowerMatch = { factor: 1, seconds: 0, trainerSum: 0, sourceSum: 0 };

/** Takes one second. While the trainer is itself the source, the factor eases back to 1. */
export function matchAfter(match: PowerMatch, trainerW: number | null, sourceW: number | null): PowerMatch {
  if (trainerW === null || sourceW === null) return match;
  const lowerW = Math.min(trainerW, sourceW);
  if (lowerW < MIN_POWER_W || Math.max(trainerW, sourceW) > lowerW * MAX_DISAGREEMENT) return match;
  const trainerSum = match.trainerSum + trainerW;
  const sourceSum = match.sourceSum + sourceW;
  if (match.seconds + 1 < ROUND_S) return { ...match, seconds: match.seconds + 1, trainerSum, sourceSum };
  const measured = clamp(trainerSum / sourceSum, 1 - MAX_CORRECTION, 1 + MAX_CORRECTION);
  return { ...UNMATCHED, factor: match.factor + (measured - match.factor) * GAIN };
}
