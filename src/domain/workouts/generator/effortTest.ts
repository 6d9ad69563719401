import { translate } from '../../../i18n/explain';
import { curveValueAt } from '../../metrics/curve';
import { CP_LONG_S, CP_SHORT_S, PEAK_DURATIONS_S } from '../../metrics/riderProfile';
import type { WorkoutPlan, WorkoutStep } from '../../records/workout';
import { plannedDurationS } from '../planLoad';
import type { WorkoutRider } from '../request';
import { reserveOf } from '../wPrimeBalance';
import { lengthInWords } from './names';
import { easyStep, hardFrame } from './steps';

export const EFFORT_TESTS = [
  { name: 'criticalPower', effortsS: [CP_SHORT_S, CP_LONG_S] },
  { name: 'profile', effortsS: PEAK_DURATIONS_S },
  { name: 'shortPower', effortsS: [15, 30, 60] },
] as const;

// A sprint needs a few seconds to wind up before its best five.
const SHORTEST_SPRINT_S = 10;
// Keeps the two-parameter model from promising unbounded watts for the shortest efforts.
const SPRINT_DAMPING_S = 20;

export function allOutStep(durationS: number, rider: WorkoutRider): WorkoutStep {
  const { cpW, wPrimeJ } = reserveOf(rider);
  const modelW = cpW + wPrimeJ / (durationS + SPRINT_DAMPING_S);
  const aimW = Math.round(Math.max(modelW, curveValueAt(rider.curve, durationS) ?? 0));
  return { durationS, targetLowW: null, targetHighW: null, type: 'work', allOut: true, aimW };
}

function testSteps(effortsS: readonly number[], brief: boolean, rider: WorkoutRider): WorkoutStep[] {
  const { opening, closing } = hardFrame(brief, rider.ftpW);
  const restAfterS = (effortS: number): number => (effortS <= 15 ? 300 : effortS <= 60 || brief ? 600 : 1200);
  const work = effortsS.flatMap((effortS, index) => [
    ...(index > 0 ? [easyStep(restAfterS(effortsS[index - 1]), rider.ftpW)] : []),
    allOutStep(Math.max(effortS, SHORTEST_SPRINT_S), rider),
  ]);
  const toWholeMinuteS = (60 - (plannedDurationS({ steps: work }) % 60)) % 60;
  return [
    ...opening,
    ...work,
    ...closing.map((step) => ({ ...step, durationS: step.durationS + toWholeMinuteS })),
  ];
}

function testName(effortsS: readonly number[]): string {
  const known = EFFORT_TESTS.find((test) => test.effortsS.join() === effortsS.join());
  return known
    ? translate(`workoutNames.tests.${known.name}`)
    : translate('workoutNames.tests.other', { efforts: effortsS.map(lengthInWords).join(' + ') });
}

/** All-out efforts, shortest first. Short of time, the longest are dropped; null if none fits. */
export function effortTest(
  wantedS: readonly number[],
  limitS: number,
  rider: WorkoutRider,
): Pick<WorkoutPlan, 'name' | 'steps'> | null {
  for (const effortsS = [...new Set(wantedS)].sort((a, b) => a - b); effortsS.length > 0; effortsS.pop()) {
    for (const brief of [false, true]) {
      const steps = testSteps(effortsS, brief, rider);
      if (plannedDurationS({ steps }) <= limitS) return { name: testName(effortsS), steps };
    }
  }
  return null;
}
