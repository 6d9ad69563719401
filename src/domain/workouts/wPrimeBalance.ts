import type { WorkoutPlan } from '../records/workout';
import type { WorkoutRider } from './request';
import { targetWattsAt } from './targets';

type Physiology = Pick<WorkoutRider, 'ftpW' | 'weightKg' | 'criticalPower'>;

const ASSUMED_J_PER_KG = 200;
// CP lies at or above FTP. A fit far below it comes from rides that held no all-out effort.
const BELIEVABLE_CP_SHARE_OF_FTP = 0.9;
const RAMP_SLICES = 4;
export const MIN_W_PRIME_SHARE = 0.1;

export function reserveOf({ ftpW, weightKg, criticalPower }: Physiology): { cpW: number; wPrimeJ: number } {
  return criticalPower.known && criticalPower.cpW >= BELIEVABLE_CP_SHARE_OF_FTP * ftpW
    ? criticalPower
    : { cpW: ftpW, wPrimeJ: ASSUMED_J_PER_KG * weightKg };
}

/** The least share of W′ that is left at any moment. Free steps are left out: the rider paces those. */
export function lowestWPrimeShare({ steps }: Pick<WorkoutPlan, 'steps'>, rider: Physiology): number {
  const { cpW, wPrimeJ } = reserveOf(rider);
  let spentJ = 0;
  let mostSpentJ = 0;
  for (const step of steps) {
    const slices = step.ramp ? RAMP_SLICES : 1;
    const sliceS = step.durationS / slices;
    for (let slice = 0; slice < slices; slice++) {
      const watts = targetWattsAt(step, (slice + 0.5) * sliceS) ?? cpW;
      if (watts > cpW) spentJ += (watts - cpW) * sliceS;
      else if (spentJ > 0) spentJ *= Math.exp(((watts - cpW) * sliceS) / wPrimeJ);
      if (spentJ > mostSpentJ) mostSpentJ = spentJ;
    }
  }
  return 1 - mostSpentJ / wPrimeJ;
}

/** The ramp test always passes, since it is finished when the rider is. */
export function isFinishable(plan: Pick<WorkoutPlan, 'steps' | 'purpose'>, rider: Physiology): boolean {
  return plan.purpose === 'ramp_test' || lowestWPrimeShare(plan, rider) > MIN_W_PRIME_SHARE;
}
