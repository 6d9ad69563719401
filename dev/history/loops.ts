import CheapRuler from 'cheap-ruler';
import type { Surface } from '../../src/domain/records/route';
import type { Course } from '../../src/domain/route/course';
import { sum } from '../../src/utils/numbers';
import { courseOf, ROAD_START } from '../routes/roads';
import type { SeededRandom } from '../seededRandom';

interface LoopShape {
  lengthM: number;
  surface?: Surface;
  spacingM?: number;
}

/** Waves that fit a whole number of times round a circle, so the end meets the start. */
function ripples(
  random: SeededRandom,
  counts: number[],
  sizeOf: (count: number) => number,
): (angle: number) => number {
  const waves = counts.map((count) => ({
    count,
    phase: random.uniform(0, 2 * Math.PI),
    size: sizeOf(count) * random.uniform(0.4, 1),
  }));
  return (angle) => sum(waves.map(({ count, phase, size }) => size * Math.sin(count * angle + phase)));
}

/** An invented loop of roughly that length, through rolling hills. */
export function inventLoop(random: SeededRandom, { lengthM, surface, spacingM = 40 }: LoopShape): Course {
  const radiusM = lengthM / 8;
  const bends = [2, 3, 5, 8, 14, 25, 47, 90, 170, 330, 650].filter((count) => lengthM / count > 300);
  const [east, north] = [0, 1].map(() => ripples(random, bends, (count) => (0.95 * radiusM) / count ** 1.2));
  const hills = ripples(random, [1, 3, 5, 9, 17], (count) => lengthM / 260 / count);
  const ruler = new CheapRuler(ROAD_START.lat, 'meters');
  const steps = Math.round(lengthM / spacingM);
  return courseOf(
    Array.from({ length: steps + 1 }, (_, step) => {
      const angle = (2 * Math.PI * step) / steps;
      const [lon, lat] = ruler.offset(
        [ROAD_START.lon, ROAD_START.lat],
        radiusM * Math.cos(angle) + east(angle),
        radiusM * Math.sin(angle) + north(angle),
      );
      return { lat, lon, surface, elevationM: ROAD_START.elevationM + lengthM / 200 + hills(angle) };
    }),
  );
}
