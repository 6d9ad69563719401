import { createReceiver } from '../../../dev/recording/receiver';
import { measureLegs, recordLive, TERRAINS } from '../../../dev/recording/syntheticRides';
import { seededRandom } from '../../../dev/seededRandom';
import { sum } from '../../utils/numbers';

test.each([
  ['flatRoad', 'open', 3, 0],
  ['flatRoad', 'poor', 7, 0],
  ['rollingRoad', 'open', 3, 0],
  ['rollingRoad', 'poor', 7, 0],
  ['town', 'open', 3, 15],
  ['town', 'poor', 7, 16],
  ['switchbacks', 'open', 7, 0],
  ['switchbacks', 'poor', 7, 1],
  ['slowClimb', 'open', 7, 2],
  ['slowClimb', 'poor', 7, 10],
])(
  '%s under %s sky: distance within %i%%, gain within 5%% or 10 m, at most %i pauses',
  (terrain, sky, pct, pauses) => {
    const legs = TERRAINS[terrain];
    const distanceM = sum(legs.map(({ forS, speedMs }) => forS * speedMs));
    const gainM = sum(legs.map(({ riseM = 0 }) => Math.max(0, riseM)));
    for (const seed of [101, 102]) {
      const { ride, cues } = recordLive(measureLegs(legs, createReceiver(sky, seededRandom(seed))));
      expect(Math.abs(ride.distanceM / distanceM - 1) * 100).toBeLessThan(pct);
      expect(Math.abs(ride.gainM - gainM)).toBeLessThan(Math.max(0.05 * gainM, 10));
      expect(cues.filter((cue) => cue === 'pause').length).toBeLessThanOrEqual(pauses);
    }
  },
);
