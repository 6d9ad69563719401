import type { CoursePoint } from '../../src/domain/route/course';
import type { Fix } from '../../src/domain/track/fix';
import { headingOf, moved, speedOf, velocityOf, type Velocity } from '../../src/domain/track/kalman';
import type { SeededRandom } from '../seededRandom';

export const SKIES = ['perfect', 'open', 'poor'] as const;
export type Sky = (typeof SKIES)[number];

/** Standard deviations, and the share of fixes that are wild. */
const NOISE = {
  open: { accuracyM: 5, wanderM: 3, scatterM: 1, wildShare: 0.005, velocityMs: 0.2, altitudeM: 6 },
  poor: { accuracyM: 14, wanderM: 6, scatterM: 2, wildShare: 0.02, velocityMs: 0.5, altitudeM: 12 },
};
const WEATHER_M_PER_S = 8 / 3600;
/** How much of the wind's full dynamic pressure reaches a phone's barometer, as metres per (m/s)². */
const AIRSPEED_M = 0.3 / (2 * 9.81);

/** Where the rider really is. */
export interface Truth extends CoursePoint {
  speedMs: number;
}

export interface Measurement {
  fix: Fix;
  pressureHpa: number;
}

/** Call it once a second. */
export type Receiver = (truth: Truth, at: number) => Measurement;

export const pressureAt = (elevationM: number): number => 1013.25 * (1 - elevationM / 44330) ** 5.255;

export const perfectReceiver: Receiver = ({ lat, lon, elevationM, speedMs, headingDeg }, at) => ({
  fix: { at, lat, lon, accuracyM: 4, altitudeM: elevationM, speedMs, headingDeg },
  pressureHpa: pressureAt(elevationM),
});

/** Noise that takes about `overS` to forget itself. */
function wandering(random: SeededRandom, deviation: number, overS: number): () => number {
  const kept = Math.exp(-1 / overS);
  let value = random.normal(deviation);
  return () => (value = value * kept + random.normal(deviation * Math.sqrt(1 - kept ** 2)));
}

export function createReceiver(sky: Sky, random: SeededRandom): Receiver {
  if (sky === 'perfect') return perfectReceiver;
  const noise = NOISE[sky];
  const [eastM, northM] = [0, 1].map(() => wandering(random, noise.wanderM, sky === 'open' ? 30 : 15));
  const [eastMs, northMs] = [0, 1].map(() => wandering(random, noise.velocityMs, 3));
  const altitudeM = wandering(random, noise.altitudeM, 120);
  const pressureM = wandering(random, 0.3, 10);
  const speedScale = random.uniform(0.98, 1.02);
  const pressureScale = random.uniform(0.97, 1.03);
  const weatherStepM = random.uniform() < 0.5 ? WEATHER_M_PER_S : -WEATHER_M_PER_S;
  let weatherM = 0;
  let lagging: Velocity | undefined;

  return (truth, at) => {
    const actual = velocityOf(truth.speedMs * speedScale, truth.headingDeg);
    const late = lagging ?? actual;
    const velocity = { eastMs: late.eastMs + eastMs(), northMs: late.northMs + northMs() };
    lagging = actual;
    weatherM += weatherStepM;
    const wildM = random.uniform() < noise.wildShare ? random.uniform(20, 80) : 0;
    const wild = velocityOf(wildM, random.uniform(0, 360));
    return {
      fix: {
        at,
        ...moved(
          truth,
          eastM() + random.normal(noise.scatterM) + wild.eastMs,
          northM() + random.normal(noise.scatterM) + wild.northMs,
        ),
        // Half of the wild fixes admit it.
        accuracyM: wildM > 0 && random.uniform() < 0.5 ? wildM : noise.accuracyM,
        altitudeM: truth.elevationM + altitudeM() + random.normal(1.5),
        speedMs: speedOf(velocity),
        headingDeg: headingOf(velocity),
      },
      pressureHpa: pressureAt(
        truth.elevationM * pressureScale +
          weatherM +
          pressureM() +
          random.normal(0.15) +
          AIRSPEED_M * truth.speedMs ** 2,
      ),
    };
  };
}
