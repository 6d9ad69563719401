import fc from 'fast-check';
import { inventLoop } from '../../../dev/history/loops';
import { courseOf, road } from '../../../dev/routes/roads';
import { seededRandom } from '../../../dev/seededRandom';
import { metresBetween } from '../geo';
import { pointAt } from '../route/course';
import { samplesFrom, sliceSamples } from '../samples';
import { adjusted, followCamera, overviewCamera } from './camera';
import { markerBetween, surfaceRuns } from './content';
import { createLens, screenPointOf } from './lens';
import { linesInView } from './lines';
import { positionOf } from './mercator';
import { satelliteCamera } from './satellite';
import { scaleOf } from './scale';
import { drawScene, riderMark } from './scene';
import { courseTrail, createTrackReader, placeAt } from './trail';

const SIZE = { width: 360, height: 300 };
const NOTHING = { course: null, surfaces: surfaceRuns([]), progressM: null, track: null, marker: null };

const onCourse = ({ points, segments }, progressM = null) => ({
  ...NOTHING,
  course: courseTrail(points),
  surfaces: surfaceRuns(segments),
  progressM,
  marker: progressM === null ? null : pointAt(points, progressM),
});
const onTrack = (samples) => ({ ...NOTHING, track: createTrackReader()(samples) });
const overview = ({ course, track }, isTilted = false) =>
  createLens(overviewCamera([course ?? track], SIZE, isTilted), SIZE);
const northwards = (count, more = (_timeS) => ({})) =>
  samplesFrom(
    Array.from({ length: count }, (_, timeS) => ({ timeS, lat: 47 + timeS * 1e-4, lon: 8, ...more(timeS) })),
  );

function distanceToStep(point, from, to) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = Math.max(
    0,
    Math.min(1, ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy)),
  );
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

test('the course changes colour exactly where its surface does, and is dimmed up to the rider', () => {
  const content = onCourse(
    courseOf(
      road([
        { lengthM: 1200, surface: 'paved' },
        { lengthM: 800, surface: 'gravel' },
      ]),
    ),
    510,
  );
  const drawn = linesInView(content, overview(content), false).map(({ kind, isRidden, points }) => [
    kind,
    isRidden,
    Math.round(points[0].along),
    Math.round(points.at(-1).along),
  ]);
  expect(drawn).toEqual([
    ['paved', true, 0, 510],
    ['paved', false, 510, 1200],
    ['gravel', false, 1200, 2000],
  ]);
});

test('a track is drawn between exactly those fixes that no break parts', () => {
  const rows = fc.uniqueArray(fc.integer({ min: 1, max: 299 }), { maxLength: 12 });
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 300 }), rows, rows, (count, breaks, lost) => {
      const samples = northwards(count, (row) => ({
        trackBreak: breaks.includes(row),
        ...(lost.includes(row) && { lat: null, lon: null }),
      }));
      const content = onTrack(samples);
      const spans = linesInView(content, overview(content), false).map(({ points }) => [
        points[0].along,
        points.at(-1).along,
      ]);
      content.track.along.slice(1).forEach((to, index) => {
        const from = content.track.along[index];
        const isDrawn = spans.some(([start, end]) => start <= from && to <= end);
        expect(isDrawn).toBe(!breaks.some((row) => row > from && row <= to));
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the jump between two parts of a route is not drawn', () => {
  const second = road([{ lengthM: 500 }], { start: { lat: 47.02, lon: 8, elevationM: 400 } });
  const content = onCourse(courseOf(road([{ lengthM: 500 }]), second));
  const lengths = linesInView(content, overview(content), false).map(({ points }) =>
    metresBetween(positionOf(points[0]), positionOf(points.at(-1))),
  );
  expect(lengths).toEqual([expect.closeTo(500, 0), expect.closeTo(500, 0)]);
});

test('a track read as it grows equals one read at once, and another ride starts afresh', () => {
  const samples = northwards(200, (row) => ({
    lon: 8 + Math.sin(row / 9) / 1000,
    elevationM: row < 5 ? null : 900,
  }));
  const read = createTrackReader();
  for (let rows = 0; rows < 200; rows += 7) read(sliceSamples(samples, 0, rows));
  expect(read(samples)).toEqual(createTrackReader()(samples));
  expect(read(samples).low.z).toBe(900);
  expect(read(northwards(300))).toEqual(createTrackReader()(northwards(300)));
});

describe('a long, dense course', () => {
  const course = inventLoop(seededRandom(3), { lengthM: 60_000, spacingM: 3 });

  test('is drawn with few points, within a pixel of every one', () => {
    const content = onCourse(course);
    const lens = overview(content);
    const [{ points }] = linesInView(content, lens, false);
    let step = 1;
    const errors = content.course.along.map((along, index) => {
      while (step < points.length - 1 && points[step].along < along) step++;
      const point = screenPointOf(lens, placeAt(content.course, index));
      return distanceToStep(point, lens.project(points[step - 1]), lens.project(points[step]));
    });
    expect(points.length).toBeLessThan(600);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  test.each([false, true])('fills the frame without leaving it (3D: %s)', (isTilted) => {
    const content = onCourse(course);
    const lens = overview(content, isTilted);
    const shown = content.course.along.map((_, index) => screenPointOf(lens, placeAt(content.course, index)));
    const shares = [shown.map(({ x }) => x / SIZE.width), shown.map(({ y }) => y / SIZE.height)];
    expect(shares.flat().every((share) => share > 0 && share < 1)).toBe(true);
    expect(Math.max(...shares.map((axis) => Math.max(...axis) - Math.min(...axis)))).toBeGreaterThan(0.6);
  });

  test('gives well-formed paths from any place, at any zoom', () => {
    const content = onCourse(course);
    const pixels = fc.integer({ min: -2000, max: 2000 });
    fc.assert(
      fc.property(
        fc.nat(70_000),
        fc.boolean(),
        fc.integer({ min: -4, max: 3 }),
        pixels,
        pixels,
        (progressM, isTilted, level, x, y) => {
          const riding = { ...content, progressM, marker: pointAt(course.points, progressM) };
          const camera = adjusted(followCamera(riding, SIZE, isTilted), { x, y, zoom: 2 ** level });
          const scene = drawScene(riding, createLens(camera, SIZE), {
            isFollowing: true,
            gridM: scaleOf(camera, SIZE, 'metric').metres,
          });
          expect(scene.grid).not.toBe('');
          expect(JSON.stringify(scene)).not.toMatch(/NaN|Infinity/);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

test('the chase view looks along the road, which stands higher where it climbs', () => {
  const [descent, flat, climb] = [-8, 0, 8].map((gradePct) => {
    const content = onCourse(courseOf(road([{ lengthM: 600, gradePct, headingDeg: 130 }])), 200);
    const lens = createLens(followCamera(content, SIZE, true), SIZE);
    expect(riderMark(content, lens)).toMatchObject({ x: 180, turnDeg: 0 });
    return drawScene(content, lens, { isFollowing: true, gridM: 50 }).finish;
  });
  expect(flat.x).toBeCloseTo(180, -0.5);
  expect(flat.scale).toBeLessThan(0.6);
  expect(climb.y).toBeLessThan(flat.y - 15);
  expect(descent.y).toBeGreaterThan(flat.y + 15);
});

test('a track across the date line is drawn the short way', () => {
  const content = onTrack(northwards(2, (row) => ({ lon: row === 0 ? 179.999 : -179.999 })));
  const lens = overview(content);
  expect(scaleOf(lens.camera, SIZE, 'metric').metres).toBeLessThanOrEqual(100);
  expect(linesInView(content, lens, false)).toHaveLength(1);
});

test('the scale bar is a round length in the rider’s units, and true to the map', () => {
  const content = onCourse(courseOf(road([{ lengthM: 10_000, headingDeg: 90 }])));
  const lens = overview(content);
  const { start, finish } = drawScene(content, lens, { isFollowing: false, gridM: 2000 });
  expect(scaleOf(lens.camera, SIZE, 'metric')).toEqual({
    quantity: 'distance',
    metres: 2000,
    px: expect.closeTo((finish.x - start.x) / 5, 0),
  });
  expect(scaleOf(lens.camera, SIZE, 'imperial').metres).toBeCloseTo(2 * 1609.344);
  expect(scaleOf(adjusted(lens.camera, { x: 0, y: 0, zoom: 16 }), SIZE, 'imperial')).toMatchObject({
    quantity: 'height',
    metres: expect.closeTo(500 * 0.3048),
  });
});

test('the satellite camera has the grid’s centre and scale', () => {
  const marker = { lat: 60, lon: 10 };
  const { center, zoom } = satelliteCamera(followCamera({ ...NOTHING, marker }, SIZE, false), SIZE);
  expect(metresBetween(center, marker)).toBeLessThan(0.01);
  // A tile's pixel is 156,543 m × cos(latitude) / 2^zoom, and the grid shows 3 m in one.
  expect((156_543 * 0.5) / 2 ** zoom).toBeCloseTo(3);
});

test('a gliding marker turns the short way, and keeps its heading through a stop', () => {
  const from = { lat: 0, lon: 0, headingDeg: 350 };
  expect(markerBetween(from, { lat: 2, lon: 0, headingDeg: 30 }, 0.5)).toEqual({
    lat: 1,
    lon: 0,
    headingDeg: 370,
  });
  expect(markerBetween(from, { lat: 0, lon: 0, headingDeg: null }, 1).headingDeg).toBe(350);
});
