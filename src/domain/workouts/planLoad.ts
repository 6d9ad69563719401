import { trainingStress } from '../metrics/power';
import { ESTIMATED_TSS_PER_HOUR, TSS_PER_HOUR_BY_HR_ZONE } from '../metrics/rideMetrics';
import { POWER_ZONE_TOPS } from '../metrics/zones';
import type { WorkoutPlan } from '../records/workout';
import { likelyWattsAt, stepHrZone, stepZone } from './targets';

type Steps = Pick<WorkoutPlan, 'steps' | 'guidance'>;

const NP_WINDOW_S = 30;

export function plannedDurationS({ steps }: Steps): number {
  let total = 0;
  for (let index = 0; index < steps.length; index++) total += steps[index].durationS;
  return total;
}

/**
 * Normalized Power, step by step. The rolling mean runs in a straight line until either end of its window
 * crosses into another step, and the fourth power of a straight line has a closed form.
 */
export function plannedNp({ steps }: Steps, ftpW: number): number {
  let head = 0;
  let headS = 0;
  let tail = 0;
  let tailS = 0;
  let elapsedS = 0;
  let mean = 0;
  let fourthPowers = 0;
  while (head < steps.length) {
    const full = elapsedS >= NP_WINDOW_S;
    const headLeftS = steps[head].durationS - headS;
    const tailLeftS = full ? steps[tail].durationS - tailS : NP_WINDOW_S - elapsedS;
    const spanS = headLeftS < tailLeftS ? headLeftS : tailLeftS;
    const from = mean;
    mean += (spanS * likelyWattsAt(steps[head], headS + spanS / 2, ftpW)) / NP_WINDOW_S;
    if (full) {
      mean -= (spanS * likelyWattsAt(steps[tail], tailS + spanS / 2, ftpW)) / NP_WINDOW_S;
      const squares = from * from + mean * mean;
      const product = from * mean;
      fourthPowers += (spanS * (squares * squares + product * (squares - product))) / 5;
      tailS = spanS === tailLeftS ? 0 : tailS + spanS;
      if (spanS === tailLeftS) tail++;
    }
    elapsedS += spanS;
    headS = spanS === headLeftS ? 0 : headS + spanS;
    if (spanS === headLeftS) head++;
  }
  return elapsedS > NP_WINDOW_S ? Math.sqrt(Math.sqrt(fourthPowers / (elapsedS - NP_WINDOW_S))) : mean;
}

/** What riding the plan as written will score, with the sensors that its guidance implies. */
export function plannedTss(plan: Steps, ftpW: number): number {
  if (plan.guidance === 'effort') return (plannedDurationS(plan) * ESTIMATED_TSS_PER_HOUR.bike) / 3600;
  if (plan.guidance === 'heart_rate') {
    return plan.steps.reduce(
      (total, step) => total + (step.durationS * TSS_PER_HOUR_BY_HR_ZONE[stepHrZone(step, ftpW)]) / 3600,
      0,
    );
  }
  return trainingStress(plannedDurationS(plan), plannedNp(plan, ftpW), ftpW);
}

/** Seconds in each of the seven power zones. A ramp is shared among those that it crosses. */
export function plannedZoneS({ steps }: Steps, ftpW: number): number[] {
  const seconds = new Array<number>(POWER_ZONE_TOPS.length + 1).fill(0);
  for (const step of steps) {
    const { targetLowW: low, targetHighW: high } = step;
    if (step.ramp === undefined || low === null || high === null || high <= low) {
      seconds[stepZone(step, ftpW)] += step.durationS;
      continue;
    }
    for (let zone = 0, reached = low; reached < high; zone++) {
      const top = Math.min(high, (POWER_ZONE_TOPS[zone] ?? Infinity) * ftpW);
      if (top <= reached) continue;
      seconds[zone] += (step.durationS * (top - reached)) / (high - low);
      reached = top;
    }
  }
  return seconds;
}
