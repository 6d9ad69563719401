import { CURVE_DURATIONS_S } from './metrics/curve';
import { newBestsOf } from './newBests';

const curveOf = (wattsAt, longestS) => CURVE_DURATIONS_S.filter((each) => each <= longestS).map(wattsAt);
const SPRINT = curveOf((durationS) => (durationS <= 5 ? 900 : 250.4), 1200);
const EARLIER = curveOf(() => 250, 300);

test('a best is an earlier effort beaten by a whole watt', () => {
  expect(newBestsOf({ curve: SPRINT, isEbike: false }, EARLIER)).toEqual([
    { durationS: 5, watts: 900, previousW: 250 },
  ]);
});

test('an e-bike sets no bests', () => {
  expect(newBestsOf({ curve: SPRINT, isEbike: true }, EARLIER)).toEqual([]);
});
