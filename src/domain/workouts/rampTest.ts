import { curveValueAt } from '../metrics/curve';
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

/** The FTP that a ramp test's power curve shows. */
export function rampTestFtp(curve: readonly number[]): number | null {
  const bestMinuteW = curveValueAt(curve, RAMP_STEP_S);
  return bestMinuteW ? Math.round(FTP_SHARE_OF_BEST_MINUTE * bestMinuteW) : null;
}
