import { translate } from '../../i18n/explain';
import { clamp } from '../../utils/numbers';
import { POWER_BANDS } from '../records/rider';
import type { WorkoutPlan } from '../records/workout';
import { budgetOf } from './generator/budget';
import { EFFORT_TESTS, effortTest } from './generator/effortTest';
import { hasTargets, intervalSession, leastDoseFits } from './generator/intervals';
import { INTERVAL_SHAPES, type IntervalPurpose } from './generator/shapes';
import { STEADY_SHAPES, steadySession } from './generator/steady';
import { rampTestSteps } from './rampTest';
import { LEVELS, type GeneratedPurpose, type WorkoutRequest, type WorkoutRider } from './request';
import type { RiderPlan } from './targets';

type Session = Pick<WorkoutPlan, 'name' | 'purpose' | 'steps'>;
type LevelledRequest = WorkoutRequest & { level: number };

/** What is given instead, when nothing of a purpose fits the time or the rider. */
const NEXT_BEST = {
  anaerobic: 'vo2',
  vo2: 'threshold',
  threshold: 'tempo',
  tempo: 'endurance',
  openers: 'recovery',
  effort_test: 'endurance',
} as const;

/** How many different shapes `variant` picks among. */
export function variantCount(purpose: GeneratedPurpose): number {
  if (purpose === 'ramp_test') return 1;
  if (purpose === 'effort_test') return EFFORT_TESTS.length;
  return (
    purpose === 'endurance' || purpose === 'recovery' ? STEADY_SHAPES[purpose] : INTERVAL_SHAPES[purpose]
  ).length;
}

function pick<Item>(items: readonly Item[], variant = 0): Item {
  return items[((variant % items.length) + items.length) % items.length];
}

function intervals(purpose: IntervalPurpose, request: LevelledRequest, rider: WorkoutRider): Session | null {
  const { variant = 0 } = request;
  const level = purpose === 'openers' ? 0 : request.level;
  const budget = budgetOf(request);
  const shapes = INTERVAL_SHAPES[purpose];
  const inTurn = shapes.map((_, offset) => pick(shapes, variant + offset));
  const usable = inTurn.filter((shape) => hasTargets(shape, rider));
  if (purpose === 'anaerobic' && rider.guidance === 'power' && usable.at(0) !== inTurn[0]) {
    const test = effortTest(
      shapes.map(({ doses }) => doses[0][0]),
      budget.limitS,
      rider,
    );
    return test && { ...test, purpose: 'effort_test' };
  }
  const fitting = usable.find((shape) => leastDoseFits(shape, budget, rider));
  for (const shape of fitting ? [fitting, ...usable] : usable) {
    const session = intervalSession(shape, budget, level, rider);
    if (session) return { ...session, purpose };
  }
  return null;
}

function sessionFor(request: LevelledRequest, rider: WorkoutRider): Session {
  const { purpose, variant, level, effortsS, maxDurationS = Infinity } = request;
  if (purpose === 'ramp_test') {
    return { name: translate('workoutNames.tests.ramp'), purpose, steps: rampTestSteps(rider.ftpW) };
  }
  if (purpose === 'endurance' || purpose === 'recovery') {
    return {
      ...steadySession(pick(STEADY_SHAPES[purpose], variant), budgetOf(request), level, rider),
      purpose,
    };
  }
  const nextBest = (): Session => sessionFor({ ...request, purpose: NEXT_BEST[purpose] }, rider);
  if (purpose !== 'effort_test') return intervals(purpose, request, rider) ?? nextBest();
  const test = effortTest(effortsS ?? pick(EFFORT_TESTS, variant).effortsS, maxDurationS, rider);
  return test ? { ...test, purpose } : nextBest();
}

/**
 * A workout that the rider can finish. Read `purpose` from the result: anaerobic work becomes an effort test
 * while the curve is weak and VO2 work without a power meter, and any band gives way to an easier one
 * when none of its shapes fits.
 */
export function generateWorkout(request: WorkoutRequest, rider: WorkoutRider): RiderPlan {
  const level = clamp(Math.round(request.level ?? 0), LEVELS.min, LEVELS.max);
  // A ramp test means nothing without watts.
  const guidance = request.purpose === 'ramp_test' ? 'power' : rider.guidance;
  return { ...sessionFor({ ...request, level }, rider), guidance, ftpW: rider.ftpW, level };
}

/** The ramp test, and one session of each kind at its usual length. */
export function readySessions(rider: WorkoutRider): RiderPlan[] {
  const purposes = ['ramp_test', ...POWER_BANDS, 'recovery', 'openers', 'effort_test'] as const;
  return purposes
    .filter((purpose) => rider.guidance === 'power' || (purpose !== 'anaerobic' && purpose !== 'effort_test'))
    .map((purpose) => generateWorkout({ purpose }, rider))
    .filter((plan, index, plans) => plans.findIndex(({ name }) => name === plan.name) === index);
}
