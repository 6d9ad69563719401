import { curveValueAt } from '../metrics/curve';
import type { Ride } from '../records/ride';
import { RIDER_LIMITS } from '../records/rider';
import type { WorkoutStep } from '../records/workout';

const RAMP_STEP_S = 60;
const EASY_S = 300;
const FTP_SHARE_OF_BEST_MINUTE = 0.75;
const GENTLE_BELOW_FTP_W = 150;

export const rampRiseW = (ftpW: number): number => (ftpW < GENTLE_BELOW_FTP_W ? 10 : 20);

function held(durationS: number, watts: number, type: WorkoutStep['type']): WorkoutStep {
  return { durationS, targetLowW: watts, targetHighW: watts, type, fixedWatts: true };
}

export const rampStep = (watts: number): WorkoutStep => held(RAMP_STEP_S, watts, 'work');

/** The steps up to where this FTP would end the test. The player adds more for as long as the rider lasts. */
export function rampTestSteps(ftpW: number): WorkoutStep[] {
  const riseW = rampRiseW(ftpW);
  const easyW = Math.round((0.45 * ftpW) / riseW) * riseW;
  const steps = [held(EASY_S, easyW, 'warmup')];
  for (let watts = easyW; watts < ftpW / FTP_SHARE_OF_BEST_MINUTE; watts += riseW) {
    steps.push(rampStep(watts + riseW));
  }
  return [...steps, held(EASY_S, easyW, 'cooldown')];
}

/** The FTP that a ramp test shows. Null without the rider's own power over a whole step of the ramp. */
export function rampTestFtp({
  workout,
  curve,
  isEbike,
}: Pick<Ride, 'workout' | 'curve' | 'isEbike'>): number | null {
  const rodeAStep = workout?.steps.some(
    ({ type, durationS, riddenS = durationS }) => type === 'work' && riddenS >= RAMP_STEP_S,
  );
  const ftpW = Math.round(FTP_SHARE_OF_BEST_MINUTE * (curveValueAt(curve, RAMP_STEP_S) ?? 0));
  const { min, max } = RIDER_LIMITS.ftpW;
  return rodeAStep && !isEbike && ftpW >= min && ftpW <= max ? ftpW : null;
}
