import fc from 'fast-check';
import { courseOf, road } from '../../../dev/routes/roads';
import { seededRandom } from '../../../dev/seededRandom';
import { SURFACES } from '../records/route';
import { gainBetween, pointAt, segmentAt } from './course';
import { packPoints, unpackPoints } from './points';
import { profileRuns } from './profile';
import { coverWith, withMark } from './surfaces';

const spansOf = ({ route }) => route.surfaces.map(({ endM, surface }) => [surface, Math.round(endM)]);
const gradesOf = ({ segments }) => segments.map(({ gradePct }) => gradePct);

describe('grades and gain', () => {
  test.each([1, 2, 3, 4, 5])('noisy heights on a flat road leave the trainer calm (seed %i)', (seed) => {
    const random = seededRandom(seed);
    const points = road([{ lengthM: 10_000 }], { spacingM: 10 }).map((point) => ({
      ...point,
      elevationM: point.elevationM + random.normal(1.5),
    }));
    points.splice(500, 0, points[500]);
    const { route, segments } = courseOf(points);
    const inner = segments.filter(({ startM, endM }) => startM >= 200 && endM <= 9800);
    expect(Math.max(...gradesOf({ segments: inner }).map(Math.abs))).toBeLessThan(2);
    expect(route.gainM).toBeLessThan(30);
  });

  test('a clean climb keeps its full grade and gain, even from two points', () => {
    for (const spacingM of [10, 1000]) {
      const course = courseOf(road([{ lengthM: 1000, gradePct: 10 }], { spacingM }));
      expect(gradesOf(course)).toEqual([10]);
      expect(course.route.gainM).toBeCloseTo(100);
    }
  });

  test('a missing height is bridged, never read as sea level', () => {
    const heights = [800, NaN, 810];
    const points = road([{ lengthM: 200 }], { spacingM: 100 });
    expect(
      gradesOf(courseOf(points.map((point, index) => ({ ...point, elevationM: heights[index] })))),
    ).toEqual([5]);
  });

  test('heights that drop out to 0 are bridged, and a real coast is kept', () => {
    const points = road([{ lengthM: 1000, gradePct: 4 }]);
    for (const index of [0, 1, 20, 21, 22, 50]) points[index].elevationM = 0;
    expect(courseOf(points).route.gainM).toBeCloseTo(38, -0.5);
    const coast = road([{ lengthM: 500 }, { lengthM: 500, gradePct: 8 }], {
      start: { lat: 43, lon: 7, elevationM: 0 },
    });
    expect(courseOf(coast).route.gainM).toBeCloseTo(40);
  });

  test('a route without heights is flat, and says so', () => {
    const course = courseOf(road([{ lengthM: 2000 }]).map((point) => ({ ...point, elevationM: NaN })));
    expect(course.route).toMatchObject({ hasElevation: false, gainM: 0 });
    expect(gradesOf(course)).toEqual([0]);
  });

  test('a jump between parts adds no distance and no climbing', () => {
    const course = courseOf(
      road([{ lengthM: 500 }]),
      road([{ lengthM: 500 }], { start: { lat: 48, lon: 9, elevationM: 900 } }),
    );
    expect(course.route.distanceM).toBeCloseTo(1000, 1);
    expect(course.route.gainM).toBe(0);
    expect(gradesOf(course)).toEqual([0]);
    expect(pointAt(course.points, 499).lat).toBeLessThan(47.1);
    expect(pointAt(course.points, 501).lat).toBeGreaterThan(48);
  });

  test('a change of grade under half a point starts no segment', () => {
    const twoGrades = (gradePct) =>
      courseOf(
        road([
          { lengthM: 1000, gradePct: 2 },
          { lengthM: 1000, gradePct },
        ]),
      );
    expect(twoGrades(2.4).segments).toHaveLength(1);
    expect(twoGrades(2.7).segments).toHaveLength(2);
  });

  test('points a continent apart cost a bounded number of steps', () => {
    const course = courseOf([
      { lat: 0, lon: 10, elevationM: 10 },
      { lat: 0, lon: 170, elevationM: 510 },
    ]);
    expect(course.climb.values.length).toBeLessThanOrEqual(100_001);
    expect(course.route.gainM).toBeCloseTo(500);
  });
});

describe('surfaces', () => {
  test('a segment starts exactly where the surface changes', () => {
    const { segments } = courseOf(
      road([
        { lengthM: 1234, surface: 'paved' },
        { lengthM: 800, surface: 'gravel' },
      ]),
    );
    expect(segments.map(({ surface }) => surface)).toEqual(['paved', 'gravel']);
    expect(segments[1].startM).toBeCloseTo(1234, 1);
    expect(segmentAt(segments, segments[1].startM).surface).toBe('gravel');
  });

  test('a run under 50 m joins its longer neighbour', () => {
    const legs = [
      { lengthM: 100, surface: 'paved' },
      { lengthM: 30, surface: 'cobbles' },
      { lengthM: 400, surface: 'dirt' },
    ];
    expect(spansOf(courseOf(road(legs)))).toEqual([
      ['paved', 100],
      ['dirt', 530],
    ]);
  });

  test('a mark replaces what it covers and nothing else', () => {
    const before = coverWith([{ startM: 200, endM: 5000, surface: 'paved' }], 1000);
    const surfaces = withMark(before, { startM: 100, endM: 600, surface: 'gravel' });
    expect(spansOf({ route: { surfaces } })).toEqual([
      ['unknown', 100],
      ['gravel', 600],
      ['paved', 1000],
    ]);
  });
});

test('the position follows a route across the date line', () => {
  const { points, route } = courseOf([
    { lat: -16.8, lon: 179.99, elevationM: 5 },
    { lat: -16.8, lon: -179.99, elevationM: 5 },
  ]);
  expect(route.distanceM).toBeCloseTo(2132, -1);
  expect(pointAt(points, route.distanceM * 0.75)).toMatchObject({
    lon: expect.closeTo(-179.995, 5),
    headingDeg: 90,
  });
});

test('segments of any route run end to end and keep 50 m, and its sections add up', () => {
  const leg = fc.record({
    lengthM: fc.integer({ min: 3, max: 600 }),
    gradePct: fc.integer({ min: -15, max: 15 }),
    headingDeg: fc.integer({ min: 0, max: 359 }),
    surface: fc.constantFrom(...SURFACES),
  });
  const holds = (legs) => {
    const course = courseOf(road(legs));
    const { distanceM, gainM } = course.route;
    expect([0, ...course.segments.map(({ endM }) => endM)]).toEqual([
      ...course.segments.map(({ startM }) => startM),
      distanceM,
    ]);
    const shortestM = Math.min(...course.segments.map(({ startM, endM }) => endM - startM));
    expect(shortestM).toBeGreaterThan(Math.min(50, distanceM) - 1e-6);
    expect(gainBetween(course, 0, distanceM / 3) + gainBetween(course, distanceM / 3, distanceM)).toBeCloseTo(
      gainM,
      1,
    );
    expect(unpackPoints(packPoints(course.points)).distanceM).toEqual(course.points.distanceM);
    expect(profileRuns(course, { fromM: 0, toM: distanceM }).at(-1).points.at(-1)[0]).toBe(distanceM);
  };
  fc.assert(fc.property(fc.array(leg, { minLength: 1, maxLength: 12 }), holds), { seed: 1, numRuns: 100 });
});
