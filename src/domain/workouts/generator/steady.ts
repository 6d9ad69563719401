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
  partsS(bodyS: number): number[];
}

const SHORTEST_PART_S = 180;
const SHARE_PER_LEVEL = 0.01;

/** Parts of one round length. The last takes what is left over. */
function cutInto(count: number, partS: number, bodyS: number): number[] {
  return [...new Array<number>(count - 1).fill(partS), bodyS - (count - 1) * partS];
}

/** An odd count, so that the ride ends on the easier part, as it began. */
function alternating(bodyS: number, partS: number): number[] {
  return cutInto(Math.floor((bodyS - SHORTEST_PART_S) / partS / 2) * 2 + 1, partS, bodyS);
}

function thirds(bodyS: number): number[] {
  const roundS = bodyS >= 2700 ? 300 : 60;
  return cutInto(bodyS < 3 * SHORTEST_PART_S ? 1 : 3, Math.round(bodyS / 3 / roundS) * roundS, bodyS);
}

export const STEADY_SHAPES: Record<SteadyShape['band'], readonly SteadyShape[]> = {
  endurance: [
    { name: 'endurance', band: 'endurance', pattern: [{ share: 0.69 }], partsS: (bodyS) => [bodyS] },
    {
      name: 'rolling',
      band: 'endurance',
      pattern: [{ share: 0.65 }, { share: 0.73 }],
      partsS: (bodyS) => alternating(bodyS, bodyS > 7200 ? 1200 : bodyS > 1800 ? 600 : 300),
    },
    {
      name: 'progressive',
      band: 'endurance',
      pattern: [{ share: 0.63 }, { share: 0.68 }, { share: 0.73 }],
      partsS: thirds,
    },
  ],
  recovery: [
    { name: 'recovery', band: 'recovery', pattern: [{ share: 0.5 }], partsS: (bodyS) => [bodyS] },
    {
      name: 'lightLegs',
      band: 'recovery',
      pattern: [
        { share: 0.47, cadenceRpm: 85 },
        { share: 0.53, cadenceRpm: 100 },
      ],
      partsS: (bodyS) => alternating(bodyS, 300),
    },
    {
      name: 'windDown',
      band: 'recovery',
      pattern: [{ share: 0.53 }, { share: 0.49 }, { share: 0.45 }],
      partsS: thirds,
    },
  ],
};

function steadySteps(shape: SteadyShape, totalS: number, shift: number, ftpW: number): WorkoutStep[] {
  const { band, pattern } = shape;
  const closingS = totalS < 1800 ? 120 : 300;
  const openingS = totalS < 1800 ? 180 : totalS < 3600 || band === 'recovery' ? 300 : 600;
  const body = shape.partsS(totalS - openingS - closingS).map((partS, part) => {
    const { share, cadenceRpm } = pattern[part % pattern.length];
    const step = bandStep(partS, band, share + shift, ftpW);
    return cadenceRpm ? { ...step, cadenceRpm } : step;
  });
  const lastShare = pattern[(body.length - 1) % pattern.length].share;
  return [
    warmUp(openingS, pattern[0].share, ftpW),
    ...body,
    coolDown(closingS, Math.min(0.55, lastShare), ftpW),
  ];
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
    steps: sizeToBudget((totalS) => steadySteps(shape, totalS, shift, rider.ftpW), 0, budget, rider),
  };
}
