import { clamp } from '../../../utils/numbers';
import type { WorkoutStep } from '../../records/workout';
import { plannedDurationS, plannedTss } from '../planLoad';
import { GENERATED_DURATION_S, type WorkoutRequest, type WorkoutRider } from '../request';

/** Fill `limitS`, unless `tss` is reached sooner. */
export interface Budget {
  limitS: number;
  tss: number | null;
}

const ROUND_S = 300;
const WORTHWHILE_S = 1200;
const SIZING_PASSES = 3;
const LIGHT_SESSION_S = { usual: 2400, max: 3600 };

export function budgetOf({ purpose, durationS, tss, maxDurationS = Infinity }: WorkoutRequest): Budget {
  const { usual, max } =
    purpose === 'recovery' || purpose === 'openers' ? LIGHT_SESSION_S : GENERATED_DURATION_S;
  const wantedS = Math.min(durationS ?? (tss === undefined ? usual : max), maxDurationS);
  return {
    limitS: clamp(Math.floor(wantedS / 60) * 60, GENERATED_DURATION_S.min, GENERATED_DURATION_S.max),
    tss: durationS === undefined ? (tss ?? null) : null,
  };
}

const loadOf = (steps: WorkoutStep[], { guidance, ftpW }: WorkoutRider): number =>
  plannedTss({ steps, guidance }, ftpW);

/** How much of the budget the steps take: above 1, they do not fit. */
export function shareOfBudget(steps: WorkoutStep[], { limitS, tss }: Budget, rider: WorkoutRider): number {
  const timeShare = plannedDurationS({ steps }) / limitS;
  return tss === null ? timeShare : Math.max(timeShare, loadOf(steps, rider) / Math.max(1, tss));
}

/** Builds at the length that spends the budget. Load is nearly linear in length, so a few secants find it. */
export function sizeToBudget(
  build: (totalS: number) => WorkoutStep[],
  shortestS: number,
  { limitS, tss }: Budget,
  rider: WorkoutRider,
): WorkoutStep[] {
  if (tss === null) return build(limitS);
  const floorS = Math.min(limitS, Math.max(WORTHWHILE_S, Math.ceil(shortestS / ROUND_S) * ROUND_S));
  let previous = { totalS: 0, load: 0 };
  let totalS = clamp(GENERATED_DURATION_S.usual, floorS, limitS);
  let steps = build(totalS);
  for (let pass = 0; pass < SIZING_PASSES; pass++) {
    const load = loadOf(steps, rider);
    const wantedS = totalS + ((tss - load) * (totalS - previous.totalS)) / (load - previous.load);
    const nextS = clamp(Math.round(wantedS / ROUND_S) * ROUND_S, floorS, limitS);
    if (nextS === totalS) break;
    previous = { totalS, load };
    totalS = nextS;
    steps = build(totalS);
  }
  return steps;
}
