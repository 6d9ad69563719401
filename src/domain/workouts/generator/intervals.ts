import { translate } from '../../../i18n/explain';
import { clamp } from '../../../utils/numbers';
import type { WorkoutPlan, WorkoutStep } from '../../records/workout';
import { plannedDurationS } from '../planLoad';
import type { WorkoutRider } from '../request';
import { lowestWPrimeShare, MIN_W_PRIME_SHARE } from '../wPrimeBalance';
import { shareOfBudget, sizeToBudget, type Budget } from './budget';
import { doseInWords } from './names';
import type { Dose, IntervalShape } from './shapes';
import { bandStep, curveStep, easyStep, hardFrame, SHORT_EFFORT_S, shortBestW, type Frame } from './steps';

const SHARE_PER_LEVEL = 0.01;
// Level 0 leaves some of the budget to easy riding, so that later levels have room to grow.
const USUAL_SHARE_OF_BUDGET = 0.86;
const MOST_SHARE_OF_BUDGET = 1.05;
const FULL_FRAME_FROM = { limitS: 2400, tss: 35 };
const FILLER_SHARE = 0.65;
const SHORTEST_FILLER_S = 300;
const SPLIT_FILLER_FROM_S = 1800;
const SETTLE_S = 180;

interface Easing {
  extraRestS: number;
  shareCut: number;
}

/** What is tried, in order, before a repeat is cut. */
const EASINGS: readonly Easing[] = [
  { extraRestS: 0, shareCut: 0 },
  { extraRestS: 60, shareCut: 0.03 },
  { extraRestS: 180, shareCut: 0.15 },
];

function mainSet(
  shape: IntervalShape,
  dose: Dose,
  level: number,
  easing: Easing,
  rider: WorkoutRider,
): WorkoutStep[] {
  const shift = level * SHARE_PER_LEVEL - easing.shareCut;
  const steps: WorkoutStep[] = [];
  dose.forEach((effortS, index) => {
    if (index > 0) steps.push(easyStep(shape.restS(dose[index - 1]) + easing.extraRestS, rider.ftpW));
    if (effortS <= SHORT_EFFORT_S) {
      steps.push(curveStep(effortS, shortBestW(rider, effortS) ?? 0));
      return;
    }
    const shares = shape.shares(effortS);
    for (const share of shares)
      steps.push(bandStep(effortS / shares.length, shape.band, share + shift, rider.ftpW));
  });
  return steps;
}

/** Spare time becomes endurance riding, most of it after the work, so that the work is done fresh. */
function padded(
  { opening, closing }: Frame,
  work: WorkoutStep[],
  spareS: number,
  ftpW: number,
): WorkoutStep[] {
  const endurance = (durationS: number): WorkoutStep[] =>
    durationS > 0 ? [bandStep(durationS, 'endurance', FILLER_SHARE, ftpW)] : [];
  const fillerS = spareS < SETTLE_S + SHORTEST_FILLER_S ? 0 : Math.floor((spareS - SETTLE_S) / 60) * 60;
  const beforeS =
    fillerS < SPLIT_FILLER_FROM_S ? 0 : Math.floor(fillerS / 3 / SHORTEST_FILLER_S) * SHORTEST_FILLER_S;
  const settle = spareS > 0 ? [easyStep(spareS - fillerS, ftpW, fillerS > 0 ? 'rest' : 'cooldown')] : [];
  return opening.concat(endurance(beforeS), work, settle, endurance(fillerS - beforeS), closing);
}

/** Short efforts need a power meter, and a best to take their target from. */
export function hasTargets(shape: IntervalShape, rider: WorkoutRider): boolean {
  return shape.doses[0].every(
    (effortS) =>
      effortS > SHORT_EFFORT_S || (rider.guidance === 'power' && shortBestW(rider, effortS) !== null),
  );
}

function frameFor({ limitS, tss }: Budget, ftpW: number): Frame {
  return hardFrame(limitS < FULL_FRAME_FROM.limitS || (tss ?? Infinity) < FULL_FRAME_FROM.tss, ftpW);
}

export function leastDoseFits(shape: IntervalShape, budget: Budget, rider: WorkoutRider): boolean {
  const { opening, closing } = frameFor(budget, rider.ftpW);
  const steps = opening.concat(mainSet(shape, shape.doses[0], 0, EASINGS[0], rider), closing);
  return shareOfBudget(steps, budget, rider) <= MOST_SHARE_OF_BUDGET;
}

/** Null if even the shape's least dose is too long for the budget, or too hard for the rider's W′. */
export function intervalSession(
  shape: IntervalShape,
  budget: Budget,
  level: number,
  rider: WorkoutRider,
): Pick<WorkoutPlan, 'name' | 'steps'> | null {
  const frame = frameFor(budget, rider.ftpW);
  const framed = (work: WorkoutStep[]): WorkoutStep[] => frame.opening.concat(work, frame.closing);
  const largestWithin = (share: number, from: number): number => {
    let dose = from;
    while (
      dose > 0 &&
      shareOfBudget(framed(mainSet(shape, shape.doses[dose], 0, EASINGS[0], rider)), budget, rider) > share
    )
      dose--;
    return dose;
  };
  const usual = largestWithin(USUAL_SHARE_OF_BUDGET, shape.usualDose);
  const wanted = clamp(usual + level, 0, shape.doses.length - 1);

  for (let dose = level > 0 ? largestWithin(MOST_SHARE_OF_BUDGET, wanted) : wanted; dose >= 0; dose--) {
    for (const easing of EASINGS) {
      const work = mainSet(shape, shape.doses[dose], level, easing, rider);
      const bare = { steps: framed(work) };
      const bareS = plannedDurationS(bare);
      if (bareS > budget.limitS || lowestWPrimeShare(bare, rider) <= MIN_W_PRIME_SHARE) continue;
      return {
        name: translate(`workoutNames.intervals.${shape.name}`, { dose: doseInWords(shape.doses[dose]) }),
        steps: sizeToBudget(
          (totalS) => padded(frame, work, totalS - bareS, rider.ftpW),
          bareS,
          budget,
          rider,
        ),
      };
    }
  }
  return null;
}
