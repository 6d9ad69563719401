import CheapRuler from 'cheap-ruler';
import { seededRandom } from '../../../dev/seededRandom';
import { indexCourse } from './courseIndex';
import { followCourse, startFollowing } from './follower';

const ruler = new CheapRuler(47, 'meters');

/** Places `stepM` apart along corners that are given in metres east and north. */
function along(corners, stepM) {
  const places = [corners[0]];
  corners.slice(1).forEach(([x, y], index) => {
    const [fromX, fromY] = corners[index];
    const steps = Math.ceil(Math.hypot(x - fromX, y - fromY) / stepM);
    for (let step = 1; step <= steps; step++)
      places.push([fromX + ((x - fromX) * step) / steps, fromY + ((y - fromY) * step) / steps]);
  });
  return places;
}

function onCourse(corners, { saved = undefined, originLon = 8, breakAt = -1 } = {}) {
  const positionOf = ([x, y]) => {
    const [lon, lat] = ruler.offset([originLon, 47], x, y);
    return { lat, lon: lon > 180 ? lon - 360 : lon };
  };
  const places = breakAt < 0 ? along(corners, 25) : corners;
  let totalM = 0;
  const index = indexCourse({
    lat: Float64Array.from(places, (place) => positionOf(place).lat),
    lon: Float64Array.from(places, (place) => positionOf(place).lon),
    distanceM: Float64Array.from(places, ([x, y], at) =>
      at === 0 || at === breakAt
        ? totalM
        : (totalM += Math.hypot(x - places[at - 1][0], y - places[at - 1][1])),
    ),
    trackBreak: Uint8Array.from(places, (_, at) => Number(at === breakAt)),
  });
  let timeS = 0;
  const rider = {
    now: startFollowing(saved),
    changes: [],
    progress: [],
    visit(places) {
      for (const place of places) {
        const next = followCourse(rider.now, index, { ...positionOf(place), timeS: timeS++ });
        if (next.status !== rider.now.status) rider.changes.push(next.status);
        rider.now = next;
        rider.progress.push(next.progressM);
      }
      return rider.now;
    },
    ride: (...path) => rider.visit(along(path, 8)),
  };
  return rider;
}

const km = ({ progressM }) => Math.round(progressM / 100) / 10;
// prettier-ignore
const square = (sideM, endGapM = 0) => [[0, 0], [sideM, 0], [sideM, sideM], [0, sideM], [0, endGapM]];
// prettier-ignore
const OUT_AND_BACK = [[0, 0], [10_000, 0], [10_000, 4], [0, 4]];
// prettier-ignore
const STRAIGHT = [[0, 0], [3000, 0]];

test('a loop starts at its start, though the rider stands nearer its end', () => {
  expect(onCourse(square(10_000, 15)).ride([0, 12])).toMatchObject({ status: 'on', progressM: 0 });
});

test('an out-and-back keeps to the outward leg, though the fixes lie nearer the other', () => {
  const rider = onCourse(OUT_AND_BACK);
  expect(km(rider.ride([0, 3.5], [3000, 3.5]))).toBe(3);
  expect(km(rider.ride([3000, 3.5], [10_000, 3.5], [10_000, 0.5], [3000, 0.5]))).toBe(17);
  expect(rider.changes).toEqual(['on']);
});

test('after a restart on the way home, saved progress picks the leg before the rider moves', () => {
  const rider = onCourse(OUT_AND_BACK, { saved: { status: 'on', progressM: 16_960 } });
  expect(km(rider.ride([3000, 0.5]))).toBe(17);
});

test('joining part-way with no saved progress, direction picks the leg', () => {
  expect(km(onCourse(OUT_AND_BACK).ride([2900, 3.5], [3000, 3.5]))).toBe(3);
  expect(km(onCourse(OUT_AND_BACK).ride([3100, 0.5], [3000, 0.5]))).toBe(17);
});

test('turning back early moves to the homeward leg, but fetching a dropped bottle does not', () => {
  const rider = onCourse(OUT_AND_BACK);
  rider.ride([0, 0], [2000, 0], [1970, 0], [3200, 0]);
  expect(Math.max(...rider.progress)).toBeLessThan(3210);
  expect(km(rider.ride([3200, 0], [3000, 0]))).toBe(17);
  expect(rider.changes).toEqual(['on']);
});

test('a detour is noticed 10 s after passing 50 m, and rejoining leaves the right distance to go', () => {
  const rider = onCourse(square(15_000));
  expect(rider.ride([0, 0], [12_000, 0], [12_000, -128]).status).toBe('on');
  expect(rider.ride([12_000, -136]).status).toBe('off');
  expect(km(rider.ride([12_000, -500], [15_000, -500]))).toBe(12);
  expect(km(rider.ride([15_000, -500], [15_000, 40]))).toBe(15);
  expect(rider.changes).toEqual(['on', 'off', 'on']);
});

test('crossing a later part of the course on a detour is not rejoining it', () => {
  const rider = onCourse(square(2000));
  expect(km(rider.ride([0, 0], [1000, 0], [1000, 2500]))).toBe(1);
  expect(rider.changes).toEqual(['on', 'off']);
});

test('a road that wanders either side of 50 m from the course gives one alert', () => {
  const rider = onCourse(STRAIGHT);
  rider.ride([0, 0], [200, 70], [600, 40], [1000, 70], [1400, 40], [1800, 70]);
  expect(rider.changes).toEqual(['on', 'off']);
});

test('riding to the start, and home from the finish, is never off course', () => {
  const rider = onCourse(STRAIGHT);
  rider.ride([1000, 900], [1000, -300], [0, -300], [0, 0], [3300, 0], [2000, 0], [2000, 900]);
  expect(rider.changes).toEqual(['on', 'finished']);
  expect(rider.now.progressM).toBeCloseTo(3000);
});

test('a second time round a loop counts from its start again', () => {
  const rider = onCourse(square(500));
  expect(km(rider.ride(...square(500), [300, 0]))).toBe(0.3);
  expect(rider.changes).toEqual(['on', 'finished', 'on']);
});

test('noisy fixes keep their place through tight switchbacks and a crossing', () => {
  const switchbacks = Array.from({ length: 12 }, (_, turn) => [(turn % 2) * 150, turn * 12]);
  const corners = [...switchbacks, [75, 300], [75, -300]];
  const { normal } = seededRandom(4);
  const places = along(corners, 4);
  const rider = onCourse(corners);
  rider.visit(places.map(([x, y]) => [x + normal(2), y + 5 + normal(2)]));
  const exact = onCourse(corners);
  exact.visit(places);
  const errors = rider.progress.map((progressM, second) => Math.abs(progressM - exact.progress[second]));
  expect(Math.max(...errors)).toBeLessThan(60);
  expect(rider.changes).toEqual(['on', 'finished']);
});

test('the jump between two parts of a route is not part of the course', () => {
  const rider = onCourse([...STRAIGHT, [5000, 0], [6000, 0]], { breakAt: 2 });
  expect(rider.ride([0, 0], [4000, 0]).status).toBe('off');
  expect(km(rider.ride([4000, 0], [5500, 0]))).toBe(3.5);
});

test('a course is followed across the date line', () => {
  const rider = onCourse(STRAIGHT, { originLon: 179.99 });
  expect(km(rider.ride([0, 0], [2000, 0]))).toBe(2);
  expect(rider.changes).toEqual(['on']);
});
