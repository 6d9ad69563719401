import { coachRecords } from '../../../../dev/coach/simulation';
import { courseOf, road, type Leg } from '../../../../dev/routes/roads';
import { speedAfter, steadySpeed } from '../../physics';
import { segmentAt } from '../../route/course';
import { bestWattsFor, rehearse } from './rehearse';
import { meanGradePctOf } from './sectors';

const { rider } = coachRecords();
const segmentsOf = (...legs: Leg[]) =>
  courseOf(road(legs.map((leg) => ({ surface: 'paved', ...leg })))).segments;
const classic = segmentsOf(
  { lengthM: 20_000 },
  { lengthM: 2000, surface: 'cobbles' },
  { lengthM: 8000 },
  { lengthM: 600, gradePct: 11 },
  { lengthM: 2400, gradePct: -3 },
  { lengthM: 17_000 },
  { lengthM: 4000, gradePct: 7 },
  { lengthM: 400, gradePct: -1 },
  { lengthM: 3600, gradePct: 7 },
  { lengthM: 7000, gradePct: -7 },
);

test('it lists climbs and rough sectors in order, and a short let-up does not split a climb', () => {
  const { sectors } = rehearse(classic, rider);
  expect(
    sectors.map(({ kind, fromM, toM }) => [kind, Math.round(fromM / 1000), Math.round(toM / 1000)]),
  ).toEqual([
    ['rough', 20, 22],
    ['climb', 30, 31],
    ['climb', 50, 58],
  ]);
  expect(meanGradePctOf(sectors[2])).toBeCloseTo(6.5, 0);
});

test('a short climb gets more watts than a long one, and neither more than the rider can hold', () => {
  const { sectors, flatW, npW, finishS } = rehearse(classic, rider);
  const [, short, long] = sectors;
  expect(short.watts).toBeGreaterThan(long.watts);
  expect(long.watts).toBeGreaterThan(flatW);
  for (const { watts, durationS } of sectors) expect(watts).toBeLessThan(bestWattsFor(durationS, rider));
  expect(npW / bestWattsFor(finishS, rider)).toBeCloseTo(0.95, 1);
});

test('a climb’s predicted time is what its watts take on the trainer', () => {
  const { fromM, toM, watts, durationS } = rehearse(classic, rider).sectors[2];
  let seconds = 0;
  for (let atM = fromM, speedMs = 0; atM < toM; seconds++, atM += speedMs)
    speedMs = speedAfter(speedMs, watts, { ...segmentAt(classic, atM), massKg: 85 }, 1);
  expect(Math.abs(seconds / durationS - 1)).toBeLessThan(0.02);
});

test('a flat course is one steady effort', () => {
  const { finishS, flatW, sectors } = rehearse(segmentsOf({ lengthM: 40_000 }), rider);
  expect(sectors).toEqual([]);
  expect(40_000 / finishS).toBeCloseTo(steadySpeed(flatW, { massKg: 85, gradePct: 0, surface: 'paved' }), 1);
});

test('a better curve, less weight and a smoother road are each faster', () => {
  const finishS = (changes, segments = classic) => rehearse(segments, { ...rider, ...changes }).finishS;
  expect(finishS({ curve: new Array(46).fill(300) })).toBeLessThan(finishS({}));
  expect(finishS({ weightKg: 65 })).toBeLessThan(finishS({}));
  expect(finishS({}, segmentsOf({ lengthM: 9000 }))).toBeLessThan(
    finishS({}, segmentsOf({ lengthM: 9000, surface: 'gravel' })),
  );
});

test.each([
  { lengthM: 30 },
  { lengthM: 5000, gradePct: -9 },
  { lengthM: 900, gradePct: 30, surface: 'dirt' },
] as Leg[])('the odd course %j still gets finite figures', (leg) => {
  const { finishS, flatW, tss } = rehearse(segmentsOf(leg), rider);
  expect([finishS, flatW, tss].every(Number.isFinite) && finishS > 0).toBe(true);
});
