import CheapRuler from 'cheap-ruler';
import type { Position } from '../../src/domain/geo';
import type { Surface } from '../../src/domain/records/route';
import type { PlottedPoint } from '../../src/domain/route/plotted';
import { lastIndexAtMost, sum } from '../../src/utils/numbers';
import { seededRandom, type SeededRandom } from '../seededRandom';

/** An invented route. `gpxOf(name, points())` makes its file. */
export interface SampleRoute {
  name: string;
  points(): PlottedPoint[];
}

interface Sketch {
  seed: number;
  start: Position;
  isLoop: boolean;
  /** The general direction in radians, at a share of the way. */
  bearing(share: number): number;
  /** Kilometre, height, and the surface from there on. */
  marks: [km: number, elevationM: number, surface?: Surface][];
}

const SPACING_M = 20;

/** Smooth noise along the way, from waves of those lengths and sizes. */
function wander(random: SeededRandom, waves: [lengthM: number, size: number][]): (atM: number) => number {
  const phases = waves.map(() => random.uniform(0, 2 * Math.PI));
  return (atM) =>
    sum(
      waves.map(([lengthM, size], index) => size * Math.sin((2 * Math.PI * atM) / lengthM + phases[index])),
    );
}

function draw({ seed, start, isLoop, bearing, marks }: Sketch): PlottedPoint[] {
  const random = seededRandom(seed);
  const bend = wander(random, [
    [5300, 0.55],
    [2100, 0.5],
    [870, 0.35],
    [310, 0.2],
  ]);
  const roll = wander(random, [
    [1700, 2],
    [640, 0.7],
  ]);
  const marksM = marks.map(([km]) => km * 1000);
  const steps = Math.round(marksM[marksM.length - 1] / SPACING_M);
  const offsets = [[0, 0]];
  for (let step = 0; step < steps; step++) {
    const heading = bearing(step / steps) + bend(step * SPACING_M) * (isLoop ? 1 : 0.3);
    const [east, north] = offsets[step];
    offsets.push([east + SPACING_M * Math.sin(heading), north + SPACING_M * Math.cos(heading)]);
  }
  const [missEast, missNorth] = isLoop ? offsets[steps] : [0, 0];
  const ruler = new CheapRuler(start.lat, 'meters');
  return offsets.map(([east, north], step) => {
    const [atM, share] = [step * SPACING_M, step / steps];
    const [lon, lat] = ruler.offset(
      [start.lon, start.lat],
      east - missEast * share,
      north - missNorth * share,
    );
    const index = Math.min(lastIndexAtMost(marksM, atM), marks.length - 2);
    const [[, fromHeightM, surface], [, toHeightM]] = marks.slice(index);
    const along = (atM - marksM[index]) / (marksM[index + 1] - marksM[index]);
    return { lat, lon, surface, elevationM: fromHeightM + (toHeightM - fromHeightM) * along + roll(atM) };
  });
}

const sample = (name: string, sketch: Sketch): SampleRoute => ({ name, points: () => draw(sketch) });

/** The first has all four surfaces within 3 km. The last has none, like most planners' files. */
export const SAMPLE_ROUTES: readonly SampleRoute[] = [
  sample('Millstone Loop', {
    seed: 4,
    start: { lat: 50.79, lon: 3.58 },
    isLoop: true,
    bearing: (share) => 2 * Math.PI * share,
    marks: [
      [0, 42, 'paved'],
      [0.5, 46, 'cobbles'],
      [1.2, 88, 'gravel'],
      [2.4, 112, 'dirt'],
      [3.6, 84, 'paved'],
      [6, 38, 'paved'],
      [7.4, 44, 'cobbles'],
      [8.2, 126, 'gravel'],
      [10.8, 148, 'dirt'],
      [11.8, 104, 'paved'],
      [14.6, 42],
    ],
  }),
  sample('Larch Pass', {
    seed: 11,
    start: { lat: 46.52, lon: 9.71 },
    isLoop: false,
    // Hairpins, once the road has left the valley.
    bearing: (share) => 0.9 + (share > 0.35 && share < 0.85 ? 1.15 * Math.tanh(6 * Math.sin(share * 44)) : 0),
    marks: [
      [0, 1120, 'paved'],
      [2.5, 1185, 'paved'],
      [5, 1330, 'paved'],
      [7.6, 1545, 'paved'],
      [8.4, 1565, 'paved'],
      [10.2, 1750, 'gravel'],
      [12.4, 1880],
    ],
  }),
  sample('Heron Lakes', {
    seed: 23,
    start: { lat: 53.32, lon: 12.86 },
    isLoop: true,
    bearing: (share) => 1 - 2 * Math.PI * share + 0.6 * Math.sin(6 * Math.PI * share),
    marks: [
      [0, 64],
      [7, 78],
      [11, 131],
      [15, 86],
      [23, 70],
      [26, 148],
      [31, 112],
      [34, 126],
      [42, 64],
    ],
  }),
];
