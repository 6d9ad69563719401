import { POWER_BANDS, type PowerBand } from '../records/rider';
import type { SeasonEvent } from '../records/season';
import type { WorkoutPlan, WorkoutPurpose } from '../records/workout';
import { generateWorkout, plannedDurationS, plannedTss, type WorkoutRequest } from '../workouts';
import type { Reason } from './reason';
import { MOST_OF_BASE_IN_A_RIDE } from './shares';
import type { Situation } from './situation';

export type SessionKind = 'rest' | 'recovery' | 'test' | 'race' | PowerBand;

/** What the coach suggests for one day. */
export interface Session {
  kind: SessionKind;
  /** Null for a day off the bike, and for a race. */
  workout: WorkoutPlan | null;
  tss: number;
  durationS: number;
  reason: Reason;
  isLong?: boolean;
  /** The race or trip that the day belongs to. */
  event?: SeasonEvent;
}

const KINDS: Partial<Record<WorkoutPurpose, SessionKind>> = {
  recovery: 'recovery',
  effort_test: 'test',
  ramp_test: 'test',
};
const ROUND_S = 300;
const BRISKER_LEVEL = 2;

export const isTest = (purpose: WorkoutPurpose | null): boolean =>
  purpose !== null && KINDS[purpose] === 'test';

export const isHardPurpose = (purpose: WorkoutPurpose | null): boolean =>
  isTest(purpose) || (purpose !== 'endurance' && POWER_BANDS.some((band) => band === purpose));

export const isHardSession = ({ kind, workout }: Session): boolean =>
  kind === 'race' || isHardPurpose(workout?.purpose ?? null);

export const restDay = (reason: Reason): Session => ({
  kind: 'rest',
  workout: null,
  tss: 0,
  durationS: 0,
  reason,
});

export function sessionOf(situation: Situation, request: WorkoutRequest, reason: Reason): Session {
  const { rider, week, day } = situation;
  const workout = generateWorkout({ variant: day, ...request }, rider);
  const tss = Math.round(plannedTss(workout, rider.ftpW));
  const durationS = plannedDurationS(workout);
  // Lengths are rounded, which can tip a ride over its cap.
  if (tss > MOST_OF_BASE_IN_A_RIDE * week.base && durationS > 4 * ROUND_S && workout.purpose !== 'ramp_test')
    return sessionOf(situation, { ...request, maxDurationS: durationS - ROUND_S }, reason);
  const kind = KINDS[workout.purpose] ?? POWER_BANDS.find((band) => band === workout.purpose) ?? 'endurance';
  return { kind, workout, tss, durationS, reason };
}

/** Short of time, it moves up within the endurance band, and never beyond it. */
export function enduranceRide(situation: Situation, tss: number, limitS: number, reason: Reason): Session {
  const request = { purpose: 'endurance', tss, maxDurationS: limitS } as const;
  const usual = sessionOf(situation, request, reason);
  const fallsShort = usual.durationS >= limitS && usual.tss < 0.97 * tss && situation.week.type === 'build';
  return fallsShort ? sessionOf(situation, { ...request, level: BRISKER_LEVEL }, reason) : usual;
}

export function recoverySpin(situation: Situation, limitS: number, reason: Reason): Session {
  const usualS = situation.week.base < 300 ? 1800 : 2700;
  return sessionOf(
    situation,
    { purpose: 'recovery', durationS: usualS, maxDurationS: limitS, variant: 0 },
    reason,
  );
}
