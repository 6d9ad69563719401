import { CURVE_DURATIONS_S } from '../../src/domain/metrics/curve';
import { criticalPowerOf } from '../../src/domain/metrics/riderProfile';
import type { WorkoutStep } from '../../src/domain/records/workout';
import type { WorkoutRider } from '../../src/domain/workouts';
import type { RiderPlan } from '../../src/domain/workouts/targets';

/** A rider whose bests follow the three-parameter Critical Power model. */
export function modelRider({
  ftpW = 250,
  cpW = ftpW,
  wPrimeJ = 22_000,
  dampingS = 21,
}: Record<string, number> = {}): WorkoutRider {
  const curve = CURVE_DURATIONS_S.map((seconds) => cpW + wPrimeJ / (seconds + dampingS));
  return { ftpW, weightKg: 75, maxHr: 190, curve, criticalPower: criticalPowerOf(curve), guidance: 'power' };
}

export function stepAt(
  durationS: number,
  watts: number | null,
  extras: Partial<WorkoutStep> = {},
): WorkoutStep {
  return { durationS, targetLowW: watts, targetHighW: watts, type: 'work', ...extras };
}

export const planOf = (...steps: WorkoutStep[]): RiderPlan => ({
  name: 'Test workout',
  purpose: 'custom',
  ftpW: 250,
  steps,
});

export const zwoOf = (blocks: string, header = '<name>Hill repeats</name>'): string =>
  `<workout_file>${header}<workout>${blocks}</workout></workout_file>`;

export const ergOf = (columns: string, rows: string, after = ''): string =>
  `[COURSE HEADER]\nVERSION = 2\n${columns}\n[END COURSE HEADER]\n[COURSE DATA]\n${rows}\n[END COURSE DATA]\n${after}`;
