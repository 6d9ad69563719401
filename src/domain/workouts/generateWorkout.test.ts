import fc from 'fast-check';
import { modelRider } from '../../../dev/workouts/examples';
import { sum } from '../../utils/numbers';
import { curveValueAt } from '../metrics/curve';
import { criticalPowerOf } from '../metrics/riderProfile';
import { POWER_BANDS } from '../records/rider';
import { GUIDANCES } from '../records/workout';
import { generateWorkout, keySteps, plannedDurationS, plannedTss, targetWattsAt, variantCount } from '.';
import { readySessions } from './generateWorkout';
import { reserveOf } from './wPrimeBalance';

const BAND_SHARES = {
  endurance: [0.56, 0.75],
  tempo: [0.76, 0.9],
  threshold: [0.91, 1.05],
  vo2: [1.06, 1.2],
};
const rider = modelRider();
const newcomer = { ...rider, curve: [], criticalPower: criticalPowerOf([]) };

const anyRider = fc
  .record({
    ftpW: fc.integer({ min: 40, max: 600 }),
    cpPct: fc.integer({ min: 60, max: 120 }),
    wPrimeJ: fc.integer({ min: 1000, max: 45_000 }),
    dampingS: fc.integer({ min: 5, max: 60 }),
    weightKg: fc.integer({ min: 25, max: 150 }),
    guidance: fc.constantFrom('power', ...GUIDANCES),
    curveLength: fc.constantFrom(0, 17, 99, 99, 99),
  })
  .map(({ cpPct, weightKg, guidance, curveLength, ...model }) => {
    const whole = modelRider({ ...model, cpW: (model.ftpW * cpPct) / 100 });
    const curve = whole.curve.slice(0, curveLength);
    return { ...whole, weightKg, guidance, curve, criticalPower: criticalPowerOf(curve) };
  });

const anyRequest = fc.record(
  {
    purpose: fc.constantFrom(...POWER_BANDS, 'recovery', 'openers', 'effort_test'),
    durationS: fc.integer({ min: 600, max: 30_000 }),
    tss: fc.integer({ min: 0, max: 400 }),
    maxDurationS: fc.integer({ min: 600, max: 20_000 }),
    variant: fc.integer({ min: -9, max: 9 }),
    level: fc.integer({ min: -4, max: 8 }),
  },
  { requiredKeys: ['purpose'] },
);

const forAnyWorkout = (holds) =>
  fc.assert(
    fc.property(
      anyRequest,
      anyRider,
      (request, someone) => void holds(generateWorkout(request, someone), someone, request),
    ),
    { seed: 3, numRuns: 500 },
  );

test('every workout leaves a tenth of W′, followed second by second', () => {
  forAnyWorkout((plan, someone) => {
    const { cpW, wPrimeJ } = reserveOf(someone);
    let spentJ = 0;
    let mostJ = 0;
    for (const step of plan.steps) {
      for (let second = 0.5; second < step.durationS; second++) {
        const overW = (targetWattsAt(step, second) ?? cpW) - cpW;
        spentJ += overW > 0 ? overW : (spentJ * overW) / wPrimeJ;
        if (spentJ > mostJ) mostJ = spentJ;
      }
    }
    expect(mostJ).toBeLessThan(0.9 * wPrimeJ);
  });
});

test('every workout warms up, cools down, lasts whole minutes and keeps to its cap', () => {
  forAnyWorkout((plan, _, { maxDurationS = Infinity }) => {
    expect([plan.steps[0].type, plan.steps.at(-1).type]).toEqual(['warmup', 'cooldown']);
    expect(
      plan.steps.filter(
        (step) => !(step.durationS > 0 && step.durationS % 5 === 0 && step.targetLowW <= step.targetHighW),
      ),
    ).toEqual([]);
    expect(plannedDurationS(plan) % 60).toBe(0);
    expect(plannedDurationS(plan)).toBeLessThanOrEqual(maxDurationS);
    expect(plan.name).not.toMatch(/workoutNames|\{|NaN/);
  });
});

test('work of two minutes or less takes 95–105% of the curve after a long rest, and longer work a share of FTP', () => {
  forAnyWorkout((plan, { curve, ftpW, guidance }) => {
    plan.steps.forEach((step, index) => {
      if (step.type !== 'work' || step.allOut || step.durationS > 120) return;
      const bestW = curveValueAt(curve, step.durationS);
      expect(guidance).toBe('power');
      expect(bestW).toBeGreaterThanOrEqual(1.2 * ftpW);
      expect([step.targetLowW, targetWattsAt(step, 0), step.targetHighW]).toEqual(
        [0.95, 0.95, 1.05].map((share) => Math.round(share * bestW)),
      );
      if (plan.steps[index - 1].type === 'rest')
        expect(plan.steps[index - 1].durationS).toBeGreaterThanOrEqual(300);
    });
    const [low, high] = BAND_SHARES[plan.purpose] ?? [0, Infinity];
    const outside = (step) => step.targetLowW < low * ftpW - 1e-6 || step.targetHighW > high * ftpW + 1e-6;
    expect(keySteps(plan, ftpW).filter(outside)).toEqual([]);
  });
});

describe.each(POWER_BANDS)('%s', (purpose) => {
  const variants = Array.from({ length: variantCount(purpose) }, (_, variant) => variant);

  test('has three shapes, each as long as asked', () => {
    const plans = variants.map((variant) => generateWorkout({ purpose, variant, durationS: 4500 }, rider));
    expect(new Set(plans.map(({ name }) => name)).size).toBe(3);
    for (const plan of plans) expect([plan.purpose, plannedDurationS(plan)]).toEqual([purpose, 4500]);
  });

  test.each(GUIDANCES)('lands within 5 of the TSS asked for, guided by %s', (guidance) => {
    for (let tss = 45; tss <= 250; tss += 7) {
      const plan = generateWorkout({ purpose, tss, variant: tss }, { ...rider, guidance });
      expect(Math.abs(plannedTss(plan, 250) - tss)).toBeLessThan(5);
    }
  });

  test('asks for more work at each level', () => {
    for (const variant of variants) {
      const joules = [-2, -1, 0, 1, 2, 3, 4].map((level) =>
        sum(
          keySteps(generateWorkout({ purpose, variant, level, durationS: 7200 }, rider), 250).map(
            (step) => step.durationS * step.aimW,
          ),
        ),
      );
      expect(joules.filter((work, index) => work <= joules[index - 1])).toEqual([]);
    }
  });
});

test('a weak or missing curve gets a test instead of short intervals', () => {
  const easyOnly = { ...newcomer, curve: rider.curve.map(() => 280) };
  for (const someone of [newcomer, easyOnly]) {
    const plan = generateWorkout({ purpose: 'anaerobic' }, someone);
    expect(plan.purpose).toBe('effort_test');
    expect(plan.steps.filter(({ allOut }) => allOut).map(({ durationS }) => durationS)).toEqual([15, 30, 60]);
  }
});

test('a rider without power gets VO2 work instead of anaerobic', () => {
  expect(generateWorkout({ purpose: 'anaerobic' }, { ...rider, guidance: 'heart_rate' }).purpose).toBe('vo2');
});

test('the tests cover Critical Power and the four peaks, and drop the longest effort when time is short', () => {
  const efforts = (request) =>
    keySteps(generateWorkout({ purpose: 'effort_test', ...request }, rider), 250).map(
      ({ durationS }) => durationS,
    );
  expect(efforts({ variant: 0 })).toEqual([180, 720]);
  expect(efforts({ variant: 1 })).toEqual([10, 60, 300, 1200]);
  expect(efforts({ variant: 1, maxDurationS: 2700 })).toEqual([10, 60, 300]);
});

test.each([
  [250, 20],
  [149, 10],
])('at FTP %d the ramp test rises %d W each minute', (ftpW, riseW) => {
  const ramp = generateWorkout({ purpose: 'ramp_test' }, { ...newcomer, ftpW }).steps.filter(
    ({ type }) => type === 'work',
  );
  expect(
    new Set(
      ramp.slice(1).map((step, index) => `${step.durationS} s +${step.targetLowW - ramp[index].targetLowW}`),
    ),
  ).toEqual(new Set([`60 s +${riseW}`]));
});

test('a new rider has the ramp test and a session of each kind ready', () => {
  expect(readySessions(newcomer).map(({ purpose }) => purpose)).toEqual([
    'ramp_test',
    'endurance',
    'tempo',
    'threshold',
    'vo2',
    'effort_test',
    'recovery',
    'openers',
    'effort_test',
  ]);
});
