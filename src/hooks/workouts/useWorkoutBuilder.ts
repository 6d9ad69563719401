import { useMemo, useState } from 'react';
import type { Guidance } from '../../domain/records/workout';
import {
  generateWorkout,
  variantCount,
  type GeneratedPurpose,
  type WorkoutRider,
} from '../../domain/workouts';
import type { RiderPlan } from '../../domain/workouts/targets';
import type { Action } from '../useAction';
import { useApp } from '../useApp';
import { useSaveWorkout } from './useWorkoutDetail';

export interface BuilderChoices {
  purpose: GeneratedPurpose;
  sizedBy: 'durationS' | 'tss';
  durationS: number;
  tss: number;
  variant: number;
  level: number;
  guidance: Guidance;
}

export interface WorkoutBuilder {
  choices: BuilderChoices;
  choose(changes: Partial<BuilderChoices>): void;
  plan: RiderPlan;
  /** The shapes that differ for these choices. */
  shapes: { variant: number; name: string }[];
  save: Action<[RiderPlan]>;
  rideOnce(): void;
}

/** `onDone` is given the id of the finished workout, saved or not. */
export function useWorkoutBuilder(
  rider: WorkoutRider,
  onDone: (id: string, isSaved: boolean) => void,
): WorkoutBuilder {
  const { workouts } = useApp();
  const [choices, setChoices] = useState<BuilderChoices>({
    purpose: 'threshold',
    sizedBy: 'durationS',
    durationS: 3600,
    tss: 60,
    variant: 0,
    level: 0,
    guidance: rider.guidance,
  });
  const plans = useMemo(() => {
    const { purpose, level, sizedBy, guidance } = choices;
    return Array.from({ length: variantCount(purpose) }, (_, variant) =>
      generateWorkout({ purpose, level, variant, [sizedBy]: choices[sizedBy] }, { ...rider, guidance }),
    );
  }, [choices, rider]);
  const plan = plans[choices.variant % plans.length];
  return {
    choices,
    plan,
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
    shapes: plans
      .map(({ name }, variant) => ({ name, variant }))
      .filter(({ name, variant }) => plans.findIndex((other) => other.name === name) === variant),
    save: useSaveWorkout((id) => onDone(id, true)),
    rideOnce: () => onDone(workouts.stage(plan), false),
  };
}
