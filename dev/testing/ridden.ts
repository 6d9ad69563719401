import type { RideFacts } from '../../src/domain/records/ride';
import { createSampleBuilder, type Sample, type Samples } from '../../src/domain/samples';
import type { RideDraft } from '../../src/services/rider/rideService';

export type Stretch = readonly [seconds: number, readings: Omit<Sample, 'timeS'> | 'paused'];

/** Samples from steady stretches: `ridden([60, { powerW: 200 }], [30, 'paused'])`. */
export function ridden(...stretches: Stretch[]): Samples {
  const builder = createSampleBuilder();
  let startS = 0;
  for (const [seconds, readings] of stretches) {
    for (let second = 0; readings !== 'paused' && second < seconds; second++)
      builder.push({ ...readings, timeS: startS + second });
    startS += seconds;
  }
  return builder.samples();
}

/** A ride that starts at an ISO instant, which is also its id unless `facts` gives one. */
export function draftOf(start: string, samples: Samples, facts: Partial<RideFacts> = {}): RideDraft {
  return {
    samples,
    facts: {
      id: start,
      name: 'Test ride',
      startAt: Date.parse(start),
      utcOffsetMin: 0,
      kind: 'outdoor',
      type: 'road',
      origin: 'recorded',
      device: 'phone',
      bikeId: null,
      routeId: null,
      workoutId: null,
      workout: null,
      elapsedS: (samples.timeS.at(-1) ?? -1) + 1,
      distanceM: 0,
      gainM: 0,
      gainApproximate: false,
      laps: [],
      ...facts,
    },
  };
}
