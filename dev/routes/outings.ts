import { inventLoop } from '../history/loops';
import { simulateRide, type SimulatedRide } from '../history/simulateRide';
import { seededRandom } from '../seededRandom';

/** A ride round an invented loop, with every sensor, a sprint now and then, and a stop after two minutes. */
export function outingOf(seed: number, lengthM: number): SimulatedRide {
  const random = seededRandom(seed);
  return simulateRide(
    {
      course: inventLoop(random, { lengthM, surface: 'paved' }),
      durationS: 0,
      effortAt: (timeS) => (timeS % 1500 > 60 && timeS % 1500 < 72 ? random.uniform(650, 900) : null),
      cruiseW: 185,
      motorW: 0,
      hasPowerMeter: true,
      stop: { atS: 120, forS: 400 },
    },
    { ftpW: 250, weightKg: 75, maxHr: 190 },
    random,
  );
}
