import type { workoutNames } from '../../../i18n/en/workouts';
import { translate } from '../../../i18n/explain';
import type { WorkoutPlan, WorkoutStep } from '../../records/workout';
import type { WorkoutRider } from '../request';
import { sizeToBudget, type Budget } from './budget';
import { bandStep, coolDown, warmUp } from './steps';

export interface SteadyShape {
  name: keyof typeof workoutNames.steady;
  band: 'recovery' | 'endurance';
  /** The parts take these in turn. */
  pattern: readonly { share: number; cadenceRpm?: number }[];
  partCount(bodyS: number): number;
}

const SHORTEST_S = 1200;
const SHORTEST_PART_S = 180;
const SHARE_PER_LEVEL = 0.01;

/** An odd count, so that the ride ends on the easier part, as it began. */
const alternating = (bodyS: number, partS: number): number => Math.floor(bodyS / partS / 2) * 2 + 1;

export const STEADY_SHAPES: Record<SteadyShape['band'], readonly SteadyShape[]> = {
  endurance: [
    { name: 'endurance', band: 'endurance', pattern: [{ share: 0.69 }], partCount: () => 1 },
    {
      name: 'rolling',
      band: 'endurance',
      pattern: [{ share: 0.65 }, { share: 0.73 }],
      partCount: (bodyS) => alternating(bodyS, bodyS > 7200 ? 1200 : 600),
    },
    {
      name: 'progressive',
      band: 'endurance',
      pattern: [{ share: 0.63 }, { share: 0.68 }, { share: 0.73 }],
      partCount: () => 3,
    },
  ],
  recovery: [
    { name: 'recovery', band: 'recovery', pattern: [{ share: 0.5 }], partCount: () => 1 },
    {
      name: 'lightLegs',
      band: 'recovery',
      pattern: [
        { share: 0.47, cadenceRpm: 85 },
        { share: 0.53, cadenceRpm: 100 },
      ],
      partCount: (bodyS) => alternating(bodyS, 300),
    },
    {
      name: 'windDown',
      band: 'recovery',
      pattern: [{ share: 0.53 }, { share: 0.49 }, { share: 0.45 }],
      partCount: () => 3,
    },
  ],
};

function steadySteps(shape: SteadyShape, totalS: number, shift: number, ftpW: number): WorkoutStep[] {
  const { band, pattern } = shape;
  const closingS = totalS < 1800 ? 120 : 300;
  const openingS = totalS < 1800 ? 180 : totalS < 3600 || band === 'recovery' ? 300 : 600;
  const bodyS = totalS - openingS - closingS;
  const count = Math.min(shape.partCount(bodyS), Math.floor(bodyS / SHORTEST_PART_S));
  const roundS = bodyS / count >= 900 ? 300 : 60;
  const partS = Math.floor(bodyS / count / roundS) * roundS;

  const steps = [warmUp(openingS, pattern[0].share, ftpW)];
  for (let part = 0, spareS = bodyS - partS * count; part < count; part++) {
    const { share, cadenceRpm } = pattern[part % pattern.length];
    const extraS = Math.min(spareS, roundS);
    spareS -= extraS;
    const step = bandStep(partS + extraS, band, share + shift, ftpW);
    steps.push(cadenceRpm ? { ...step, cadenceRpm } : step);
  }
  steps.push(coolDown(closingS, Math.min(0.55, pattern[(count - 1) % pattern.length].share), ftpW));
  return steps;
}

export function steadySession(
  shape: SteadyShape,
  budget: Budget,
  level: number,
  rider: WorkoutRider,
): Pick<WorkoutPlan, 'name' | 'steps'> {
  const shift = shape.band === 'endurance' ? level * SHARE_PER_LEVEL : 0;
  return {
    name: translate(`workoutNames.steady.${shape.name}`),
    steps: sizeToBudget((totalS) => steadySteps(shape, totalS, shift, rider.ftpW), SHORTEST_S, budget, rider),
  };
}
