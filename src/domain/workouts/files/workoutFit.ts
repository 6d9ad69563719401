import { translate } from '../../../i18n/explain';
import { createFitWriter, fitNumber, fitText, type FitField } from '../../formats/fitWriter';
import type { WorkoutStep } from '../../records/workout';
import { stepSets } from '../structure';
import { effortOf, heartRateRange, powerRangeAt, type RiderPlan } from '../targets';

// Numbers from the FIT profile.
const MESSAGES = { workout: 26, workoutStep: 27 };
const WORKOUT = { sport: 4, stepCount: 6, name: 8 };
const STEP = {
  index: 254,
  durationType: 1,
  durationValue: 2,
  targetType: 3,
  targetValue: 4,
  low: 5,
  high: 6,
  intensity: 7,
  notes: 8,
};
const CYCLING = 2;
const DURATION_TYPES = { time: 0, repeatSteps: 6 };
const INTENSITIES = { work: 0, rest: 1, warmup: 2, cooldown: 3 };
/** A custom figure at or below its offset would be read as a percentage. */
const TARGETS = {
  power: { type: 4, offset: 1000 },
  heart_rate: { type: 1, offset: 100 },
  effort: { type: 2, offset: 0 },
};
const CUSTOM_TARGET = 0;

function timedStep(step: WorkoutStep, { guidance = 'power', ftpW }: RiderPlan, maxHr: number): FitField[] {
  const ranges = {
    // FIT has no ramps, so a ramp becomes the range that it crosses.
    power: powerRangeAt({ ...step, ramp: undefined }, 0),
    heart_rate: heartRateRange(step, ftpW, maxHr),
    effort: null,
  };
  const range = ranges[guidance];
  const { type, offset } = TARGETS[range ? guidance : 'effort'];
  return [
    fitNumber(STEP.durationType, 'enum', DURATION_TYPES.time),
    fitNumber(STEP.durationValue, 'uint32', step.durationS * 1000),
    fitNumber(STEP.targetType, 'enum', type),
    fitNumber(STEP.targetValue, 'uint32', CUSTOM_TARGET),
    fitNumber(STEP.low, 'uint32', range && offset + Math.max(1, range.low)),
    fitNumber(STEP.high, 'uint32', range && offset + Math.max(1, range.high)),
    fitNumber(STEP.intensity, 'enum', INTENSITIES[step.type]),
    fitText(STEP.notes, step.cues?.at(0)?.text ?? translate(`workouts.efforts.${effortOf(step, ftpW)}`)),
  ];
}

function repeatStep(fromIndex: number, times: number): FitField[] {
  return [
    fitNumber(STEP.durationType, 'enum', DURATION_TYPES.repeatSteps),
    fitNumber(STEP.durationValue, 'uint32', fromIndex),
    fitNumber(STEP.targetType, 'enum', TARGETS.effort.type),
    fitNumber(STEP.targetValue, 'uint32', times),
  ];
}

/** A FIT workout file. Sets are written as repeats, because head units hold only a few dozen steps. */
export function encodeWorkoutFit(plan: RiderPlan, maxHr: number, createdAt: number): Uint8Array {
  const messages: FitField[][] = [];
  for (const { steps, repeats, restsOnlyBetween } of stepSets(plan.steps)) {
    const pattern = steps.map((step) => timedStep(step, plan, maxHr));
    const wholeRepeats = restsOnlyBetween ? repeats - 1 : repeats;
    messages.push(...pattern);
    if (wholeRepeats > 1) messages.push(repeatStep(messages.length - pattern.length, wholeRepeats));
    if (restsOnlyBetween) messages.push(...pattern.slice(0, -1));
  }
  const writer = createFitWriter('workout', createdAt);
  writer.write(MESSAGES.workout, [
    fitNumber(WORKOUT.sport, 'enum', CYCLING),
    fitNumber(WORKOUT.stepCount, 'uint16', messages.length),
    fitText(WORKOUT.name, plan.name),
  ]);
  messages.forEach((fields, index) =>
    writer.write(MESSAGES.workoutStep, [fitNumber(STEP.index, 'uint16', index), ...fields]),
  );
  return writer.finish();
}
