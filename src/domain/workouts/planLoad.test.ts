import fc from 'fast-check';
import { modelRider, planOf, stepAt } from '../../../dev/workouts/examples';
import { sum } from '../../utils/numbers';
import { normalizedPower } from '../metrics/power';
import { lowestWPrimeShare, plannedDurationS, plannedNp, plannedTss, plannedZoneS, targetWattsAt } from '.';
import { stepSets } from './structure';

const anyStep = fc
  .record({
    seconds: fc.integer({ min: 5, max: 600 }),
    watts: fc.integer({ min: 80, max: 900 }),
    ramp: fc.constantFrom(undefined, 'up', 'down'),
  })
  .map(({ seconds, watts, ramp }) => stepAt(seconds, watts, ramp && { ramp, targetHighW: watts + 100 }));

test('an hour at 200 W with FTP 250 plans 64 TSS', () => {
  expect(plannedTss(planOf(stepAt(3600, 200)), 250)).toBeCloseTo(64);
});

test('load is planned as the ride will be scored without a power meter', () => {
  const hour = planOf(stepAt(3600, 165));
  expect(plannedTss({ ...hour, guidance: 'heart_rate' }, 250)).toBe(35);
  expect(plannedTss({ ...hour, guidance: 'effort' }, 250)).toBe(40);
});

test('Normalized Power by steps agrees with the second-by-second figure, and zone times add up', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 20 }), (steps) => {
      const plan = planOf(stepAt(120, 120), ...steps, stepAt(60, 100));
      const watts = plan.steps.flatMap((step) =>
        Array.from({ length: step.durationS }, (_, second) => targetWattsAt(step, second + 0.5)),
      );
      expect(plannedNp(plan, 250) / normalizedPower(watts)).toBeCloseTo(1, 1.7);
      expect(sum(plannedZoneS(plan, 250))).toBeCloseTo(plannedDurationS(plan));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a ramp is shared among the zones that it crosses', () => {
  const plan = planOf(stepAt(400, 35, { targetHighW: 75, ramp: 'up' }));
  expect(plannedZoneS(plan, 100).map(Math.round)).toEqual([200, 200, 0, 0, 0, 0, 0]);
});

describe('W′ balance', () => {
  const rider = { ...modelRider(), criticalPower: { known: true, cpW: 250, wPrimeJ: 19_800 } };
  const repeats = (count, restS) =>
    planOf(...Array.from({ length: count }, () => [stepAt(60, 494), stepAt(restS, 125)]).flat());

  test('five one-minute efforts at 494 W leave 13% with long rests, and fail on the second with short ones', () => {
    expect(lowestWPrimeShare(repeats(5, 300), rider)).toBeCloseTo(0.13, 2);
    expect(lowestWPrimeShare(repeats(2, 60), rider)).toBeLessThan(0);
  });

  test.each([
    ['no fit', { known: false, missingEffortsS: [180] }],
    ['a fit far below FTP', { known: true, cpW: 170, wPrimeJ: 5000 }],
  ])('with %s it assumes FTP and 200 J/kg', (_, criticalPower) => {
    expect(lowestWPrimeShare(planOf(stepAt(150, 300)), { ...rider, criticalPower })).toBe(0.5);
  });
});

test('folding steps into sets loses none and keeps their order', () => {
  const kinds = [stepAt(60, 300), stepAt(30, 400), stepAt(60, 120, { type: 'rest' })];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...kinds), { maxLength: 40, size: 'max' }), (steps) => {
      const unfolded = stepSets(steps).flatMap((set) =>
        new Array(set.repeats)
          .fill(set.steps)
          .flat()
          .slice(0, set.restsOnlyBetween ? -1 : undefined),
      );
      expect(unfolded).toEqual(steps);
    }),
    { seed: 1 },
  );
});
