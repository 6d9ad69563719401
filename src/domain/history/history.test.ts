import { ridden } from '../../../dev/testing/ridden';
import { openingLoad } from '../metrics/trainingLoad';
import { samplesFrom } from '../samples';
import { fitnessTrend } from './fitnessTrend';
import { chartedSteps, periodBefore } from './periods';
import { markerAt } from './replay';
import { tracedReadingAt, tracesOf } from './traces';

test.each([
  ['week', '2027-01-03', 0, '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', 1, '2026-12-28', '2027-01-03'],
  ['month', '2028-03-31', 1, '2028-02-01', '2028-02-29'],
  ['year', '2027-01-01', 2, '2025-01-01', '2025-12-31'],
])('the %s that lies before %s by %i runs from %s to %s', (period, today, stepsBack, from, to) => {
  expect(periodBefore(period, today, stepsBack)).toEqual({ from, to });
});

test('the totals chart turns a page only when the choice leaves it', () => {
  expect(chartedSteps('year', 5)).toEqual([5, 4, 3, 2, 1, 0]);
  expect(chartedSteps('year', 6)).toEqual([11, 10, 9, 8, 7, 6]);
});

test('a 24-hour ride is charted with 300 points, and only for sensors that were there', () => {
  const traces = tracesOf(
    ridden([43_200, { powerW: 100, cadence: 0 }], [43_200, { powerW: 300, cadence: 0 }]),
  );
  expect(traces).toMatchObject([{ channel: 'powerW', lowest: 100, highest: 300 }]);
  expect(traces[0].points).toHaveLength(300);
});

test('dropouts, power spikes and a strap without contact are gaps, while coasting is zero', () => {
  const samples = ridden(
    [1, { powerW: 200, heartRate: 140 }],
    [1, { powerW: 9000, heartRate: 0 }],
    [600, 'paused'],
    [1, {}],
    [1, { powerW: 0, heartRate: 120 }],
  );
  expect(tracesOf(samples).map(({ points }) => points.map(([, mean]) => mean))).toEqual([
    [200, null, null, 0],
    [140, null, null, 120],
  ]);
  expect(tracedReadingAt(samples, 'powerW', 1)).toBeNull();
});

test('the replay marker waits at the last fix through a GPS gap, and never points across it', () => {
  const samples = samplesFrom(
    [
      {},
      { lat: 47, lon: 8 },
      { lat: 47.0001, lon: 8 },
      {},
      {},
      { lat: 47, lon: 8.1, trackBreak: true },
      { lat: 46.9999, lon: 8.1 },
    ].map((row, timeS) => ({ ...row, timeS })),
  );
  expect(markerAt(samples, 0)).toMatchObject({ lat: 47, lon: 8 });
  expect(markerAt(samples, 4)).toMatchObject({ lat: 47.0001, lon: 8, headingDeg: 0 });
  expect(markerAt(samples, 5)).toMatchObject({ lon: 8.1, headingDeg: 180 });
  expect(markerAt(ridden([5, { powerW: 100 }]), 2)).toBeNull();
});

test.each([1, 30, 2000])(
  'the fitness trend of %i days ends on the load that the coach uses today',
  (days) => {
    const tss = Array.from({ length: days }, (_, day) => 40 + ((day * 37) % 90));
    const trend = fitnessTrend(tss, Infinity);
    expect(trend.at(-1)).toEqual({ ...openingLoad(tss), daysAgo: 0 });
    expect(trend.length).toBeLessThanOrEqual(201);
  },
);
