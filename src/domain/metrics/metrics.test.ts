import fc from 'fast-check';
import { ridden } from '../../../dev/testing/ridden';
import { samplesFrom } from '../samples';
import { CURVE_DURATIONS_S, curveValueAt } from './curve';
import { findCopies } from './overlap';
import { measureRide } from './rideMetrics';
import { criticalPowerOf, peakProfileOf } from './riderProfile';
import { formOf, loadAfterDay, loadByDay } from './trainingLoad';

const BASIS = { ftpW: 250, riderMaxHr: 200, isEbike: false };
const measure = (...stretches) => measureRide(ridden(...stretches), BASIS);
const repeat = (times, ...stretches) => Array(times).fill(stretches).flat();
const curveWith = (watts) =>
  CURVE_DURATIONS_S.filter((s) => s <= Math.max(...Object.keys(watts).map(Number))).map((s) => watts[s] ?? 1);

describe('NP and TSS', () => {
  test('an hour at 200 W with FTP 250 is NP 200, IF 0.80, TSS 64', () => {
    const { npW, intensityFactor, tss, tssSource } = measure([3600, { powerW: 200 }]);
    expect([npW, intensityFactor, tss]).toEqual([200, 0.8, 64].map((value) => expect.closeTo(value, 6)));
    expect(tssSource).toBe('power');
  });

  test('only full windows count', () => {
    expect(measure([60, { powerW: 200 }]).npW).toBeCloseTo(200, 6);
    expect(measure([29, { powerW: 200 }]).npW).toBeNull();
  });

  test('alternating minutes at 300 and 100 W', () => {
    const { npW, tss } = measure(...repeat(30, [60, { powerW: 300 }], [60, { powerW: 100 }]));
    expect([npW, tss]).toEqual([expect.closeTo(239.1, 1), expect.closeTo(91.5, 1)]);
  });

  test('a break does not inflate TSS', () => {
    const { npW, tss } = measure([3600, { powerW: 200 }], [3600, 'paused'], [3600, { powerW: 200 }]);
    expect([npW, tss]).toEqual([expect.closeTo(200), expect.closeTo(128)]);
  });

  test('measured zeros count, and missing readings do not', () => {
    expect(measure(...repeat(120, [4, { powerW: 400 }], [1, { powerW: 0 }])).npW).toBeCloseTo(320);
    expect(measure(...repeat(120, [4, { powerW: 400 }], [1, {}])).npW).toBeCloseTo(400);
  });

  test('a spike is flagged and ignored, and a real sprint survives', () => {
    const spiked = measure([1800, { powerW: 200 }], [1, { powerW: 16_499 }], [1799, { powerW: 200 }]);
    expect(spiked).toMatchObject({ powerSpikeCount: 1, maxPowerW: 200, tss: expect.closeTo(64, 1) });
    expect(curveValueAt(spiked.curve, 5)).toBe(200);
    expect(curveValueAt(measure([600, { powerW: 200 }], [10, { powerW: 1200 }]).curve, 10)).toBe(1200);
  });
});

describe('load without enough power', () => {
  test.each([
    ['heart rate alone', [[3600, { heartRate: 150, speedMs: 8 }]], 55, 'hr'],
    ['power that is 0 throughout', [[3600, { heartRate: 120, powerW: 0, speedMs: 8 }]], 35, 'hr'],
    ['no sensor at all', [[1800, {}]], 20, 'estimate'],
    [
      'a meter that dies',
      [
        [1800, { powerW: 250, speedMs: 8 }],
        [1800, { speedMs: 8 }],
      ],
      70,
      'estimate',
    ],
    [
      'a strap that dies',
      [
        [1800, { heartRate: 170, speedMs: 8 }],
        [1800, { speedMs: 8 }],
      ],
      60,
      'hr',
    ],
  ])('%s', (_, stretches, tss, tssSource) => {
    expect(measure(...stretches)).toMatchObject({ tss: expect.closeTo(tss), tssSource });
  });

  test('an e-bike shows its power and is never scored by it', () => {
    const samples = ridden([3600, { powerW: 380, speedMs: 7 }]);
    expect(measureRide(samples, { ...BASIS, isEbike: true })).toMatchObject({ avgPowerW: 380, tss: 25 });
  });
});

test('a GPS gap is moving time only if the rider came out somewhere else', () => {
  const movingS = (distanceM) =>
    measure(
      [10, { speedMs: 8, distanceM: 80 }],
      [75, { distanceM: 80 }],
      [1, { speedMs: 8, distanceM, trackBreak: true }],
    ).movingS;
  expect([movingS(680), movingS(85)]).toEqual([86, 11]);
});

describe('the power curve', () => {
  test('a peak never spans a pause', () => {
    const { curve } = measure([60, { powerW: 400 }], [300, 'paused'], [60, { powerW: 400 }]);
    expect([curveValueAt(curve, 60), curveValueAt(curve, 120)]).toEqual([400, 200]);
  });

  test('skipping finds what trying every window finds', () => {
    const reading = fc.option(fc.integer({ min: 1, max: 1500 }), { freq: 12 });
    fc.assert(
      fc.property(fc.array(reading, { maxLength: 300, size: 'max' }), (rest) => {
        const watts = [100, ...rest];
        const { curve } = measureRide(samplesFrom(watts.map((powerW, timeS) => ({ timeS, powerW }))), BASIS);
        const expected = CURVE_DURATIONS_S.filter((s) => s <= watts.length).map((s) => {
          const sums = watts
            .slice(s - 1)
            .map((_, i) => watts.slice(i, i + s).reduce((a, b) => a + (b ?? 0), 0));
          return expect.closeTo(Math.max(...sums) / s, 1);
        });
        expect(curve).toEqual(expected);
      }),
      { seed: 23, numRuns: 40 },
    );
  });
});

describe('the rider profile', () => {
  test.each([
    [
      { 180: 360, 720: 277.5 },
      { known: true, cpW: 250, wPrimeJ: 19_800 },
    ],
    [
      { 180: 340, 720: 280 },
      { known: true, cpW: 260, wPrimeJ: 14_400 },
    ],
    [
      { 180: 200, 720: 200 },
      { known: false, missingEffortsS: [180] },
    ],
    [
      { 180: 420, 720: 150 },
      { known: false, missingEffortsS: [720] },
    ],
    [{ 180: 340 }, { known: false, missingEffortsS: [720] }],
  ])('Critical Power from %j', (watts, expected) => {
    expect(criticalPowerOf(curveWith(watts))).toEqual(expected);
  });

  test.each([
    [[1300, 600, 320, 270], 'sprinter', 'threshold'],
    [[1000, 680, 340, 270], 'pursuiter', 'anaerobic'],
    [[950, 520, 370, 350], 'climber', 'anaerobic'],
    [[1000, 520, 250, 290], 'time_trialist', 'vo2'],
    [[1100, 560, 320, 275], 'all_rounder', 'threshold'],
  ])('peaks of %j W at 75 kg make a %s', ([a, b, c, d], phenotype, weakness) => {
    expect(peakProfileOf(curveWith({ 5: a, 60: b, 300: c, 1200: d }), 75)).toMatchObject({
      phenotype,
      weakness,
    });
  });

  test('a phenotype needs all four peaks', () => {
    expect(peakProfileOf(curveWith({ 300: 300 }), 75)).toBeNull();
  });
});

describe('training load', () => {
  test('a 250 day from a steady 50 gives Form −23.8', () => {
    expect(formOf(loadAfterDay({ ctl: 50, atl: 50 }, 250))).toBeCloseTo(-23.8, 1);
  });

  test('a steady rider does not begin in deep fatigue', () => {
    const forms = loadByDay(repeat(12, 100, 0, 100, 75, 0, 150, 75)).map(formOf);
    expect(Math.min(...forms)).toBeGreaterThan(-30);
  });
});

test('of two recordings of one outing, the whole one with the better sensor counts, in any order', () => {
  const ride = (id, startS, durationS, tssSource) => ({
    id,
    startAt: startS * 1000,
    elapsedS: durationS,
    durationS,
    tssSource,
  });
  const rides = [
    ride('watch', 40, 3620, 'hr'),
    ride('headUnit', 0, 3600, 'power'),
    ride('flatBattery', 3900, 600, 'power'),
    ride('second', 3900, 3600, 'hr'),
  ];
  const expected = new Map([
    ['watch', 'headUnit'],
    ['flatBattery', 'second'],
  ]);
  expect(findCopies(rides)).toEqual(expected);
  expect(findCopies(rides.reverse())).toEqual(expected);
});

test('one old ride does not force a month of recovery', () => {
  const season = Array.from({ length: 84 }, (_, day) => [90, 70, 90, 0, 160, 90, 0][day % 7]);
  const forced = (tss) => loadByDay(tss).filter((load) => formOf(load) < -30).length;
  expect([forced(season), forced([50, ...Array(1000).fill(0), ...season])]).toEqual([0, 0]);
});
